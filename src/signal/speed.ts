import maxBy from 'lodash/maxBy';
import {isInRange, RPM_RANGE} from '../domain/fieldLimits';
import type {VibrationMetrics} from '../domain/records';
import {findPeakNear, findPeaks, type Peak} from './peaks';
import type {Spectra} from './spectrum';

const SPEED_TOLERANCE = 0.05;
const FIRST_ORDER_TOLERANCE = 0.02;

/** The relative error of a speed that is measured from one interpolated peak. */
export const SPEED_UNCERTAINTY = 0.006;

/** In the first lines, a tone cannot be told from the leakage of slow drift. */
export const MIN_RESOLVED_LINE = 5;

export interface SpeedInput {
  /** The point's or its asset's speed. Null for a static asset. */
  nominalRpm: number | null;
  /** The speed that the user typed for this capture. */
  typedRpm: number | null;
}

export type Speed = Pick<VibrationMetrics, 'rpm' | 'rpmSource'>;

/** Returns the largest velocity peak within 2 % of `speedHz`. */
export function findFirstOrderPeak(
  spectra: Spectra,
  speedHz: number,
): Peak | undefined {
  return findPeakNear(spectra, speedHz, FIRST_ORDER_TOLERANCE);
}

function measureRpm(spectra: Spectra, nominalRpm: number): number | null {
  const nominalHz = nominalRpm / 60;
  if (nominalHz <= MIN_RESOLVED_LINE * spectra.resolutionHz) {
    return null;
  }
  const peaks = findPeaks(
    spectra,
    'velocity',
    nominalHz * (1 - SPEED_TOLERANCE),
    nominalHz * (1 + SPEED_TOLERANCE),
  );
  const peak = maxBy(peaks, 'amplitude');
  return peak && isInRange(peak.frequencyHz * 60, RPM_RANGE)
    ? peak.frequencyHz * 60
    : null;
}

/** Prefers the typed speed, then a clear 1× peak near the nominal speed, then the nominal speed. */
export function resolveSpeed(
  spectra: Spectra,
  {nominalRpm, typedRpm}: SpeedInput,
): Speed {
  if (typedRpm !== null) {
    return {rpm: typedRpm, rpmSource: 'typed'};
  }
  if (nominalRpm === null) {
    return {rpm: null, rpmSource: null};
  }
  const measuredRpm = measureRpm(spectra, nominalRpm);
  return measuredRpm === null
    ? {rpm: nominalRpm, rpmSource: 'nominal'}
    : {rpm: measuredRpm, rpmSource: 'measured'};
}
