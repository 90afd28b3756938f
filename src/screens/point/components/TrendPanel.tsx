import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TrendChart} from '../../../components/charts/TrendChart';
import {Surface} from '../../../components/ui';
import type {Point, Reading} from '../../../domain/records';
import {mapLimits} from '../../../domain/status';
import {useMeasurementFormat} from '../../../hooks/useMeasurementFormat';

interface Props {
  point: Point;
  /** Counted readings, newest first. */
  readings: Reading[];
}

export function TrendPanel({point, readings}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {getUnit, getUnitLabel, formatReading} = useMeasurementFormat();
  const {toDisplay} = getUnit(point);
  const samples = readings
    .flatMap(({takenAt, overall}) =>
      overall === null
        ? []
        : [{timeMs: Date.parse(takenAt), value: toDisplay(overall)}],
    )
    .reverse();
  if (samples.length === 0) {
    return null;
  }
  return (
    <Surface title={t('point.trend')} detail={getUnitLabel(point)}>
      <TrendChart
        summary={t('point.trendSummary', {
          count: samples.length,
          latest: formatReading(readings[0], point),
        })}
        samples={samples}
        limits={mapLimits(point, toDisplay)}
      />
    </Surface>
  );
}
