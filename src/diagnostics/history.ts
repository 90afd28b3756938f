/** Compares a reading with its point's baseline or earlier readings. */
import {isActiveFinding} from '../domain/findings';
import type {VibrationMetrics} from '../domain/records';
import {getFmax} from '../signal/spectrum';
import {computeQuantile} from '../signal/statistics';
import type {DiagnosticInput, EarlierReading} from './types';

/** A fault that has lasted for most of these readings becomes the normal level. */
export const MAX_HISTORY_READING_COUNT = 100;

const MAX_SPEED_DEVIATION = 0.1;

// A slowly growing fault would pull the median up with it.
const NORMAL_QUANTILE = 0.25;

// Below these levels, a ratio measures the sensor's own noise.
const MIN_LEVELS: Levels = {envelope: 0.002, floor: 0.00001, firstOrder: 0.1};

/** `envelope` in g, `floor` in g/√Hz and `firstOrder` in mm/s, or ratios of those. */
export interface Levels {
  envelope: number;
  floor: number;
  firstOrder: number;
}

/** Dividing by √resolution makes noise floors of different line counts comparable. */
function getLevels(metrics: VibrationMetrics, resolutionHz: number): Levels {
  return {
    envelope: metrics.envelopeRms,
    floor: metrics.noiseFloor / Math.sqrt(resolutionHz),
    firstOrder: metrics.firstOrderVelocity ?? 0,
  };
}

/** Returns the levels of the unflagged `readings` that have the input's Fmax and speed. */
function listComparableLevels(
  {spectra, speedHz}: DiagnosticInput,
  readings: EarlierReading[],
): Levels[] {
  return readings.flatMap(({fmax, lines, metrics, qualityFlags}) =>
    fmax === getFmax(spectra) &&
    lines !== null &&
    metrics?.rpm &&
    Math.abs(metrics.rpm / 60 / speedHz - 1) <= MAX_SPEED_DEVIATION &&
    qualityFlags.every(flag => flag === 'low_resolution')
      ? [getLevels(metrics, fmax / lines)]
      : [],
  );
}

/** Returns the input's levels as multiples of those of `readings`, or null if none compares. */
export function getLevelRatios(
  input: DiagnosticInput,
  readings: EarlierReading[],
): Levels | null {
  const references = listComparableLevels(input, readings);
  if (references.length === 0) {
    return null;
  }
  const levels = getLevels(input.metrics, input.spectra.resolutionHz);
  function getRatio(name: keyof Levels) {
    const values = Float64Array.from(references, reference => reference[name]);
    const normal = computeQuantile(values, NORMAL_QUANTILE);
    return levels[name] / Math.max(normal, MIN_LEVELS[name]);
  }
  return {
    envelope: getRatio('envelope'),
    floor: getRatio('floor'),
    firstOrder: getRatio('firstOrder'),
  };
}

/** Compares with the baseline if it is comparable, and otherwise with the earlier readings. */
export function getRatiosToNormal(input: DiagnosticInput): Levels | null {
  const {baseline, readings} = input.history;
  return (
    (baseline && getLevelRatios(input, [baseline])) ??
    getLevelRatios(input, readings)
  );
}

export interface EarlierDefect {
  reading: EarlierReading;
  finding: EarlierReading['findings'][number];
}

/** Returns the stage 3 or 4 finding of the latest reading whose bearing check was not skipped. */
export function findEarlierDefect({
  history,
}: DiagnosticInput): EarlierDefect | null {
  const reading = history.readings.find(({skippedChecks}) =>
    skippedChecks.every(check => check.fault !== 'bearing'),
  );
  const finding = reading?.findings.find(
    candidate => isActiveFinding(candidate) && (candidate.stage ?? 0) >= 3,
  );
  return reading && finding ? {reading, finding} : null;
}
