import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Column,
  ListGroupSegment,
  SectionHeader,
  useContentStyle,
} from '../../../components/ui';
import type {Schemas} from '../../../domain/records';
import {SPACING} from '../../../theme';
import {countChanges, type ImportSummary} from '../importSummary';
import {ImportCounts} from './ImportCounts';
import {ChangeRow, ProblemRow} from './ImportRows';

type Item = Schemas['RegisterProblem'] | Schemas['RecordChange'];

interface Props {
  summary: ImportSummary;
  /** Banners above the summary. */
  children: ReactNode;
}

/** Lists the file's problems if it has any, and otherwise its changes. */
export function ImportSummaryList({summary, children}: Props): ReactElement {
  const {t} = useTranslation();
  const hasProblems = summary.problemCount > 0;
  const items: Item[] = hasProblems ? summary.problems : summary.changes;
  const total = hasProblems ? summary.problemCount : countChanges(summary);
  return (
    <FlashList
      data={items}
      contentContainerStyle={useContentStyle()}
      ListHeaderComponent={
        <Column style={styles.header}>
          {children}
          {summary.ignoredColumns.length > 0 && (
            <Banner
              tone="neutral"
              title={t('transfer.import.ignoredColumns')}
              message={summary.ignoredColumns.join(', ')}
            />
          )}
          {!hasProblems && <ImportCounts counts={summary.counts} />}
          {total > 0 && (
            <SectionHeader
              title={t(
                hasProblems
                  ? 'transfer.import.problems'
                  : 'transfer.import.changes',
              )}
              detail={
                total > items.length
                  ? t('transfer.import.firstOf', {shown: items.length, total})
                  : undefined
              }
            />
          )}
        </Column>
      }
      renderItem={({item, index}) => (
        <ListGroupSegment
          isFirst={index === 0}
          isLast={index === items.length - 1}>
          {'code' in item ? (
            <ProblemRow problem={item} />
          ) : (
            <ChangeRow change={item} />
          )}
        </ListGroupSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: SPACING.xs, paddingBottom: SPACING.md},
});
