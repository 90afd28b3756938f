import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChartLegend} from '../../../components/charts/ChartLegend';
import type {ChartMarker} from '../../../components/charts/ChartMarkers';
import type {SymbolShape} from '../../../components/charts/paths';
import {TrendChart} from '../../../components/charts/TrendChart';
import type {Point, Reading} from '../../../domain/records';
import {getReadingStatus, mapLimits} from '../../../domain/status';
import {
  getMetricValue,
  listFmaxChanges,
  type TrendMetric,
} from '../../../domain/trend';
import {useMeasurementFormat} from '../../../hooks/useMeasurementFormat';
import {useMetricFormat} from '../useMetricFormat';

interface Props {
  point: Point;
  metric: TrendMetric;
  /** At least one, oldest first, each with a value for `metric`. */
  readings: Reading[];
  repairTimes: string[];
}

function getSymbolShape({qualityFlags, offRoute}: Reading): SymbolShape {
  if (qualityFlags.length > 0) {
    return 'triangle';
  }
  return offRoute ? 'diamond' : 'circle';
}

/** The chart of one metric, with its legend and its text summary. */
export function MetricTrend({
  point,
  metric,
  readings,
  repairTimes,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatReading} = useMeasurementFormat();
  const {toDisplay, formatValue, includesZero} = useMetricFormat(point)(metric);
  const isOverall = metric === 'overall';
  const getValue = (reading: Reading) => getMetricValue(reading, metric) ?? 0;
  const latest = readings[readings.length - 1];

  const repairMarkers = repairTimes
    .map((closedAt): ChartMarker => ({
      value: Date.parse(closedAt),
      label: t('point.repairMarker'),
      color: 'orderMarker',
    }))
    .filter(marker => marker.value >= Date.parse(readings[0].takenAt));
  const fmaxMarkers = listFmaxChanges(readings).map(
    ({takenAt, fmax}): ChartMarker => ({
      value: Date.parse(takenAt),
      label: t('capture.kilohertz', {value: (fmax ?? 0) / 1000}),
      color: 'textSecondary',
    }),
  );
  const counts = {
    offRoute: readings.filter(reading => reading.offRoute).length,
    flagged: readings.filter(reading => reading.qualityFlags.length > 0).length,
    fmaxChanges: fmaxMarkers.length,
    closedActions: repairMarkers.length,
  };
  const summary = [
    t('point.trendSummary', {
      count: readings.length,
      latest: isOverall
        ? formatReading(latest, point)
        : formatValue(getValue(latest)),
    }),
    ...(Object.keys(counts) as (keyof typeof counts)[])
      .filter(name => counts[name] > 0)
      .map(name => t(`point.trendCount.${name}`, {count: counts[name]})),
  ].join(' ');

  return (
    <>
      <TrendChart
        summary={summary}
        samples={readings.map(reading => ({
          id: reading.id,
          timeMs: Date.parse(reading.takenAt),
          value: toDisplay(getValue(reading)),
          status: isOverall ? getReadingStatus(reading.overall, point) : 'ok',
          shape: getSymbolShape(reading),
        }))}
        limits={isOverall ? mapLimits(point, toDisplay) : null}
        markers={[...repairMarkers, ...fmaxMarkers]}
        includesZero={includesZero}
        onPressSample={readingId =>
          navigation.navigate('ReadingDetail', {readingId})
        }
      />
      <ChartLegend
        entries={[
          counts.offRoute > 0 && {
            shape: 'diamond',
            color: 'brand',
            label: t('point.legend.offRoute'),
          },
          counts.flagged > 0 && {
            shape: 'triangle',
            color: 'brand',
            label: t('point.legend.flagged'),
          },
          counts.fmaxChanges > 0 && {
            shape: 'marker',
            color: 'textSecondary',
            label: t('point.legend.fmaxChange'),
          },
          counts.closedActions > 0 && {
            shape: 'marker',
            color: 'orderMarker',
            label: t('point.legend.closedAction'),
          },
        ]}
      />
    </>
  );
}
