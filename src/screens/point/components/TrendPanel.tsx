import {subMonths} from 'date-fns/subMonths';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Row, SegmentedControl, Surface} from '../../../components/ui';
import type {Point, Reading} from '../../../domain/records';
import {
  getMetricValue,
  listTrendMetrics,
  type TrendMetric,
} from '../../../domain/trend';
import {useSession} from '../../../hooks/useSession';
import type {OlderReadings} from '../useOlderReadings';
import {MetricSelector} from './MetricSelector';
import {MetricTrend} from './MetricTrend';

const RANGE_MONTHS = {month: 1, halfYear: 6, year: 12, all: null};

type TimeRange = keyof typeof RANGE_MONTHS;

interface Props {
  point: Point;
  /** Counted readings, newest first. */
  readings: Reading[];
  repairTimes: string[];
  olderReadings: OlderReadings;
}

export function TrendPanel({
  point,
  readings,
  repairTimes,
  olderReadings,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {clock} = useSession();
  const [chosenMetric, setMetric] = useState<TrendMetric | null>(null);
  const [chosenRange, setRange] = useState<TimeRange | null>(null);
  const metrics = listTrendMetrics(point.technique, readings);
  if (metrics.length === 0) {
    return null;
  }
  const metric =
    chosenMetric && metrics.includes(chosenMetric) ? chosenMetric : metrics[0];

  function listReadingsIn(timeRange: TimeRange) {
    const monthCount = RANGE_MONTHS[timeRange];
    const startMs =
      monthCount === null
        ? -Infinity
        : subMonths(clock.getTime(), monthCount).getTime();
    return readings.filter(
      reading =>
        Date.parse(reading.takenAt) >= startMs &&
        getMetricValue(reading, metric) !== null,
    );
  }

  function selectRange(timeRange: TimeRange) {
    setRange(timeRange);
    if (timeRange !== 'month') {
      olderReadings.loadHistory();
    }
  }

  const range =
    chosenRange ?? (listReadingsIn('halfYear').length > 0 ? 'halfYear' : 'all');
  const shownReadings = listReadingsIn(range).reverse();
  return (
    <Surface>
      <Row>
        <AppText variant="rowTitle" role="heading">
          {t('point.trend')}
        </AppText>
        <MetricSelector
          point={point}
          metrics={metrics}
          value={metric}
          onChange={setMetric}
        />
      </Row>
      {shownReadings.length > 0 ? (
        <MetricTrend
          point={point}
          metric={metric}
          readings={shownReadings}
          repairTimes={repairTimes}
        />
      ) : (
        <AppText variant="secondary" align="center" style={styles.empty}>
          {t('point.noReadingsInRange')}
        </AppText>
      )}
      <SegmentedControl
        label={t('point.timeRange')}
        options={(Object.keys(RANGE_MONTHS) as TimeRange[]).map(value => ({
          value,
          label: t(`point.range.${value}`),
        }))}
        value={range}
        onChange={selectRange}
      />
      {olderReadings.errorMessage !== null && range !== 'month' && (
        <AppText variant="secondary">{t('point.trendIncomplete')}</AppText>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({empty: {paddingVertical: 86}});
