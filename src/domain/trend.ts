import type {Reading, Technique, VibrationMetrics} from './records';

type TrendReading = Pick<Reading, 'overall' | 'metrics' | 'fields'>;
type ValueGetter = (reading: TrendReading) => number | null;

const createMetricGetter =
  (name: Exclude<keyof VibrationMetrics, 'rpmSource'>): ValueGetter =>
  ({metrics}) =>
    metrics?.[name] ?? null;

/** An ISO 4406 code counts the particles above 4, 6 and 14 µm, in that order. */
const createIsoCodeGetter =
  (index: number): ValueGetter =>
  ({fields: {isoCode}}) =>
    isoCode ? Number(isoCode.split('/')[index]) : null;

const VALUE_GETTERS = {
  overall: ({overall}) => overall,
  isoBandVelocity: createMetricGetter('isoBandVelocity'),
  firstOrderVelocity: createMetricGetter('firstOrderVelocity'),
  accelerationRms: createMetricGetter('accelerationRms'),
  accelerationPeak: createMetricGetter('accelerationPeak'),
  crestFactor: createMetricGetter('crestFactor'),
  envelopeRms: createMetricGetter('envelopeRms'),
  noiseFloor: createMetricGetter('noiseFloor'),
  rpm: createMetricGetter('rpm'),
  temperatureDifference: ({overall, fields: {referenceTemperature}}) =>
    overall === null || typeof referenceTemperature !== 'number'
      ? null
      : overall - referenceTemperature,
  viscosity: ({fields}) => fields.viscosityCst ?? null,
  isoCode4: createIsoCodeGetter(0),
  isoCode6: createIsoCodeGetter(1),
  isoCode14: createIsoCodeGetter(2),
} satisfies Record<string, ValueGetter>;

/** A stored value that can be trended. */
export type TrendMetric = keyof typeof VALUE_GETTERS;

const TECHNIQUE_METRICS: Record<Technique, TrendMetric[]> = {
  vibration: [
    'overall',
    'isoBandVelocity',
    'firstOrderVelocity',
    'accelerationRms',
    'accelerationPeak',
    'crestFactor',
    'envelopeRms',
    'noiseFloor',
    'rpm',
  ],
  temperature: ['overall', 'temperatureDifference'],
  visual: ['overall'],
  process: ['overall'],
  lubrication: ['overall'],
  oil: ['overall', 'viscosity', 'isoCode4', 'isoCode6', 'isoCode14'],
};

/** Returns the value in its stored unit, or null if the reading has none. */
export function getMetricValue(
  reading: TrendReading,
  metric: TrendMetric,
): number | null {
  return VALUE_GETTERS[metric](reading);
}

/** Returns the metrics of `technique` for which at least one of `readings` has a value. */
export function listTrendMetrics(
  technique: Technique,
  readings: TrendReading[],
): TrendMetric[] {
  return TECHNIQUE_METRICS[technique].filter(metric =>
    readings.some(reading => getMetricValue(reading, metric) !== null),
  );
}

/** Returns the readings whose Fmax differs from the one before. `readings` is oldest first. */
export function listFmaxChanges<T extends Pick<Reading, 'fmax'>>(
  readings: T[],
): T[] {
  return readings.filter(
    (reading, index) => index > 0 && reading.fmax !== readings[index - 1].fmax,
  );
}
