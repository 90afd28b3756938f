import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';
import type {Point, Reading, Technique} from './records';

const DAY_MS = 86_400_000;
const MIN_READING_COUNT = 5;
const MAX_READING_COUNT = 10;
const MIN_HISTORY_MS = DAY_MS;
const MAX_SPEED_DIFFERENCE = 0.1;
/** The fitted rise must cover this share of the distance from its start to the alarm limit. */
const MIN_RISE_SHARE = 0.1;
const MIN_SLOPE_UNCERTAINTY = 0.2;
const RECENT_READING_COUNT = 3;
const MAX_HORIZON_MS = 730 * DAY_MS;

/** Student's t for a two-sided 95 % interval, by degrees of freedom. */
const T_QUANTILES: Record<number, number> = {
  3: 3.182,
  4: 2.776,
  5: 2.571,
  6: 2.447,
  7: 2.365,
  8: 2.306,
};

/** A condition grade and an amount of grease do not grow towards a limit. */
const FORECAST_TECHNIQUES: Technique[] = [
  'vibration',
  'temperature',
  'process',
  'oil',
];

/** When the overall value is likely to reach the alarm limit, in epoch milliseconds. */
export interface AlarmForecast {
  earliestMs: number;
  latestMs: number;
  readingCount: number;
}

type ForecastReading = Pick<
  Reading,
  | 'takenAt'
  | 'overall'
  | 'fmax'
  | 'metrics'
  | 'qualityFlags'
  | 'exclusionReason'
>;

interface ForecastInput {
  point: Pick<Point, 'technique' | 'alarm'>;
  /** Newest first. */
  readings: ForecastReading[];
  lastRepairAt: string | null;
  nowMs: number;
}

interface Sample {
  timeMs: number;
  value: number;
}

function isComparable(
  reading: ForecastReading,
  latest: ForecastReading,
): boolean {
  const [rpm, latestRpm] = [reading.metrics?.rpm, latest.metrics?.rpm];
  const hasSameSpeed =
    !rpm || !latestRpm || Math.abs(rpm / latestRpm - 1) <= MAX_SPEED_DIFFERENCE;
  return reading.fmax === latest.fmax && hasSameSpeed;
}

/** Returns the latest usable readings that compare with the newest of them, newest first. */
function listComparableSamples({
  readings,
  lastRepairAt,
}: ForecastInput): Sample[] {
  const repairMs = lastRepairAt === null ? -Infinity : Date.parse(lastRepairAt);
  return readings
    .filter(
      reading =>
        reading.exclusionReason === null && reading.qualityFlags.length === 0,
    )
    .filter((reading, _, usable) => isComparable(reading, usable[0]))
    .flatMap(({takenAt, overall}) =>
      overall === null ? [] : {timeMs: Date.parse(takenAt), value: overall},
    )
    .filter(({timeMs}) => timeMs > repairMs)
    .slice(0, MAX_READING_COUNT);
}

/** Least squares. `slope` and its `standardError` are per millisecond. */
function fitLine(samples: Sample[]) {
  const meanTimeMs = meanBy(samples, 'timeMs');
  const meanValue = meanBy(samples, 'value');
  const timeVariation = sumBy(
    samples,
    ({timeMs}) => (timeMs - meanTimeMs) ** 2,
  );
  const slope =
    sumBy(
      samples,
      ({timeMs, value}) => (timeMs - meanTimeMs) * (value - meanValue),
    ) / timeVariation;
  const getValueAt = (timeMs: number) =>
    meanValue + slope * (timeMs - meanTimeMs);
  const residual = sumBy(
    samples,
    ({timeMs, value}) => (value - getValueAt(timeMs)) ** 2,
  );
  return {
    slope,
    standardError: Math.sqrt(residual / (samples.length - 2) / timeVariation),
    getValueAt,
  };
}

/** Faults accelerate, so the latest readings can rise faster than the whole fit allows. */
function getRecentSlope(samples: Sample[]): number {
  const recent = samples.slice(0, RECENT_READING_COUNT);
  const spanMs = recent[0].timeMs - recent[recent.length - 1].timeMs;
  return spanMs < MIN_HISTORY_MS ? 0 : fitLine(recent).slope;
}

/** Returns null unless five comparable readings since the last repair rise significantly. */
export function forecastAlarm(input: ForecastInput): AlarmForecast | null {
  const {
    point: {technique, alarm},
    nowMs,
  } = input;
  const samples = listComparableSamples(input);
  if (
    alarm === null ||
    !FORECAST_TECHNIQUES.includes(technique) ||
    samples.length < MIN_READING_COUNT
  ) {
    return null;
  }
  const [latest, oldest] = [samples[0], samples[samples.length - 1]];
  const historyMs = latest.timeMs - oldest.timeMs;
  const currentValue = input.readings.find(
    reading => reading.exclusionReason === null,
  )?.overall;
  if (
    historyMs < MIN_HISTORY_MS ||
    Math.max(latest.value, currentValue ?? -Infinity) >= alarm
  ) {
    return null;
  }

  const {slope, standardError, getValueAt} = fitLine(samples);
  const slopeMargin = Math.max(
    T_QUANTILES[samples.length - 2] * standardError,
    MIN_SLOPE_UNCERTAINTY * slope,
  );
  const isSignificant =
    slope > slopeMargin &&
    slope * historyMs >= MIN_RISE_SHARE * (alarm - getValueAt(oldest.timeMs));
  if (!isSignificant) {
    return null;
  }

  const getCrossingMs = (risePerMs: number) =>
    latest.timeMs + (alarm - latest.value) / risePerMs;
  const earliestMs = Math.max(
    nowMs,
    getCrossingMs(Math.max(slope + slopeMargin, getRecentSlope(samples))),
  );
  const latestMs = getCrossingMs(slope - slopeMargin);
  return latestMs > nowMs && latestMs <= nowMs + MAX_HORIZON_MS
    ? {
        earliestMs,
        latestMs: Math.max(latestMs, earliestMs + DAY_MS),
        readingCount: samples.length,
      }
    : null;
}
