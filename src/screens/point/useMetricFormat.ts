import {useTranslation} from 'react-i18next';
import type {Point} from '../../domain/records';
import type {TrendMetric} from '../../domain/trend';
import {useMeasurementFormat} from '../../hooks/useMeasurementFormat';
import {useFormat} from '../../i18n/format';

export interface MetricFormat {
  name: string;
  /** Empty for a ratio or a code. */
  unitLabel: string;
  toDisplay: (storedValue: number) => number;
  formatValue: (storedValue: number) => string;
  /** False where zero is arbitrary or far from the values, so that an axis need not show it. */
  includesZero: boolean;
}

interface MetricUnit {
  unitLabel: string;
  toDisplay?: (storedValue: number) => number;
  /** Without it, a value has three significant digits. */
  decimals?: number | null;
  includesZero?: boolean;
}

/** Returns a function that gives a metric's name and unit for `point`, in the user's units. */
export function useMetricFormat(
  point: Point,
): (metric: TrendMetric) => MetricFormat {
  const {t} = useTranslation();
  const {formatNumber, formatSignificant} = useFormat();
  const {getUnit, getUnitLabel} = useMeasurementFormat();
  const unit = getUnit(point);
  const pointUnit = {
    unitLabel: getUnitLabel(point),
    toDisplay: unit.toDisplay,
    decimals: unit.decimals,
  };
  const rmsAcceleration = {unitLabel: t('common.rms', {unit: 'g'})};
  const isoCode = {unitLabel: '', decimals: 0, includesZero: false};
  const units: Record<TrendMetric, MetricUnit> = {
    overall: {
      ...pointUnit,
      includesZero:
        point.technique !== 'temperature' && point.technique !== 'process',
    },
    isoBandVelocity: pointUnit,
    firstOrderVelocity: pointUnit,
    accelerationRms: rmsAcceleration,
    accelerationPeak: {unitLabel: 'g'},
    crestFactor: {unitLabel: '', decimals: 1},
    envelopeRms: rmsAcceleration,
    noiseFloor: rmsAcceleration,
    rpm: {unitLabel: t('capture.rpmUnit'), decimals: 0, includesZero: false},
    // A difference has the scale of °F but not its offset.
    temperatureDifference: {
      ...pointUnit,
      toDisplay: value => unit.toDisplay(value) - unit.toDisplay(0),
    },
    viscosity: {unitLabel: 'cSt', decimals: null, includesZero: false},
    isoCode4: isoCode,
    isoCode6: isoCode,
    isoCode14: isoCode,
  };

  return metric => {
    const {
      unitLabel,
      decimals,
      toDisplay = (value: number) => value,
      includesZero = true,
    } = units[metric];
    return {
      name:
        metric === 'overall'
          ? t(`point.overallName.${point.technique}`)
          : t(`point.metric.${metric}`),
      unitLabel,
      toDisplay,
      includesZero,
      formatValue(storedValue) {
        const value = toDisplay(storedValue);
        return `${decimals === undefined ? formatSignificant(value, 3) : formatNumber(value, decimals)} ${unitLabel}`.trim();
      },
    };
  };
}
