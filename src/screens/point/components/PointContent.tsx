import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Column,
  ListGroupSegment,
  SectionHeader,
} from '../../../components/ui';
import type {
  HistoryReading,
  PointHistory,
} from '../../../database/pointHistory';
import type {PointContext} from '../../../database/tree';
import {SPACING} from '../../../theme';
import {WaterfallPanel} from '../../analysis/components/WaterfallPanel';
import {useSyncRefresh} from '../../shared/useSyncRefresh';
import {useOlderReadings} from '../useOlderReadings';
import {ForecastBanner} from './ForecastBanner';
import {HistoryFooter} from './HistoryFooter';
import {HistoryRow} from './HistoryRow';
import {ReadingView} from './ReadingView';
import {TrendPanel} from './TrendPanel';
import {VibrationDetails} from './VibrationDetails';

interface Props {
  pointContext: PointContext;
  /** Has at least one reading. */
  history: PointHistory;
}

/** The latest reading and the trend, as the header of the list of all readings. */
export function PointContent({pointContext, history}: Props): ReactElement {
  const {t} = useTranslation();
  const list = useRef<FlashListRef<HistoryReading>>(null);
  const {isRefreshing, onRefresh} = useSyncRefresh();
  const {point} = pointContext;
  const olderReadings = useOlderReadings(point.id);
  const {readings, repairTimes} = history;
  const countedReadings = readings.filter(
    reading => reading.exclusionReason === null,
  );
  const latestReading = countedReadings.at(0);
  return (
    <FlashList
      ref={list}
      data={readings}
      keyExtractor={reading => reading.id}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <Column style={styles.header}>
          {latestReading ? (
            <>
              <ReadingView
                pointContext={pointContext}
                reading={latestReading}
                onScrollTo={offset =>
                  list.current?.scrollToOffset({offset, animated: true})
                }
              />
              <TrendPanel
                point={point}
                readings={countedReadings}
                repairTimes={repairTimes}
                olderReadings={olderReadings}
              />
              <ForecastBanner point={point} history={history} />
              <WaterfallPanel readings={countedReadings} />
              <VibrationDetails point={point} reading={latestReading} />
            </>
          ) : (
            <Banner
              title={t('point.allExcluded')}
              message={t('point.allExcludedHint')}
            />
          )}
          <SectionHeader
            title={t('point.history')}
            detail={t('point.readingCount', {count: readings.length})}
          />
        </Column>
      }
      renderItem={({item, index}) => (
        <ListGroupSegment
          isFirst={index === 0}
          isLast={index === readings.length - 1}>
          <HistoryRow point={point} reading={item} />
        </ListGroupSegment>
      )}
      ListFooterComponent={<HistoryFooter {...olderReadings} />}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxl},
  header: {paddingTop: SPACING.xs, paddingBottom: SPACING.md},
});
