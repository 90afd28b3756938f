import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Divider, Row, Surface} from '../../../components/ui';
import type {ImportSummary} from '../importSummary';

const OUTCOMES = ['created', 'updated', 'unchanged'] as const;

export function ImportCounts({
  counts,
}: Pick<ImportSummary, 'counts'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Surface>
      <Row gap="xs" aria-hidden>
        <AppText style={styles.name} />
        {OUTCOMES.map(outcome => (
          <AppText
            key={outcome}
            variant="label"
            color="textSecondary"
            align="right"
            style={styles.count}>
            {t(`transfer.import.${outcome}`)}
          </AppText>
        ))}
      </Row>
      <Divider />
      {counts.map(row => {
        const name = t(`transfer.import.entities.${row.entity}`);
        const values = OUTCOMES.map(
          outcome => `${t(`transfer.import.${outcome}`)} ${row[outcome]}`,
        );
        return (
          <Row
            key={row.entity}
            gap="xs"
            accessible
            aria-label={[name, ...values].join(', ')}>
            <AppText variant="rowTitle" style={styles.name}>
              {name}
            </AppText>
            {OUTCOMES.map(outcome => (
              <AppText
                key={outcome}
                variant="rowTitle"
                color={
                  outcome !== 'unchanged' && row[outcome] > 0
                    ? 'brand'
                    : 'textSecondary'
                }
                align="right"
                style={styles.count}>
                {row[outcome]}
              </AppText>
            ))}
          </Row>
        );
      })}
    </Surface>
  );
}

const styles = StyleSheet.create({name: {flex: 5}, count: {flex: 3}});
