import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Column, IconTile, Row, Surface} from '../../../components/ui';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useSyncStatus} from '../../../hooks/useSyncStatus';
import {SPACING} from '../../../theme';
import {CONDITION_STYLES, type SyncSummary} from '../useSyncSummary';

export function SyncStatusCard({
  summary,
}: {
  summary: SyncSummary;
}): ReactElement {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {error} = useSyncStatus();
  const {condition, title, lastSyncText} = summary;
  return (
    <Surface style={styles.card}>
      <Row>
        <IconTile {...CONDITION_STYLES[condition]} size={52} />
        <Column gap="none" grow>
          <AppText variant="section">{title}</AppText>
          <AppText variant="secondary">
            {lastSyncText ?? t('sync.neverSynced')}
          </AppText>
        </Column>
      </Row>
      <AppText color="textSecondary">
        {condition === 'error'
          ? getErrorMessage(error)
          : t(`sync.hint.${condition}`)}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: SPACING.xs, marginBottom: SPACING.md},
});
