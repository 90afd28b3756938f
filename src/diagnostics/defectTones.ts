/** Defect tones in the velocity spectrum. */
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import {findPeaks} from '../signal/peaks';
import {getConfidence} from './confidence';
import {
  DEFECT_TOLERANCE,
  getHarmonicDistanceHz,
  isShaftHarmonic,
  type Defect,
  type DefectMatch,
} from './defectFrequencies';
import type {DiagnosticInput} from './types';

const HARMONIC_COUNT = 4;
const MAINS_FREQUENCIES_HZ = [50, 60];

// In mm/s. Healthy bearings emit their own frequencies too, at up to half of this.
const MIN_TONE_VELOCITY = 0.2;
const OVERALL_SHARE_SCALE = {threshold: 0.2, conclusive: 0.7};

// A tone with this weight stays below the threshold even if it makes up all of overall.
const COINCIDENT_WEIGHT = 0.18;
const NEAR_SHAFT_WEIGHT = 0.3;
const MAX_SINGLE_TONE_CONFIDENCE = 0.7;

function getToneWeight(
  frequencyHz: number,
  expectedHz: number,
  {speedHz, spectra}: DiagnosticInput,
): number {
  const marginHz = spectra.resolutionHz / 2;
  const isMainsHarmonic = MAINS_FREQUENCIES_HZ.some(
    mainsHz => getHarmonicDistanceHz(frequencyHz, mainsHz) < marginHz / 2,
  );
  if (isMainsHarmonic || isShaftHarmonic(frequencyHz, speedHz, marginHz)) {
    return COINCIDENT_WEIGHT;
  }
  // Slip or a belt puts the harmonics of a second shaft this near.
  const isNearShaftHarmonic = [frequencyHz, expectedHz].some(
    value => getHarmonicDistanceHz(value, speedHz) < DEFECT_TOLERANCE * value,
  );
  return isNearShaftHarmonic ? NEAR_SHAFT_WEIGHT : 1;
}

export function matchDefectTones(
  input: DiagnosticInput,
  defect: Defect,
): DefectMatch {
  const tones = range(1, HARMONIC_COUNT + 1).flatMap(harmonic => {
    const expectedHz = harmonic * defect.frequencyHz;
    const peaks = findPeaks(
      input.spectra,
      'velocity',
      expectedHz * (1 - DEFECT_TOLERANCE),
      expectedHz * (1 + DEFECT_TOLERANCE),
    )
      .filter(peak => peak.amplitude >= MIN_TONE_VELOCITY)
      .map(peak => ({
        ...peak,
        weightedVelocity:
          peak.amplitude * getToneWeight(peak.frequencyHz, expectedHz, input),
      }));
    return maxBy(peaks, 'weightedVelocity') ?? [];
  });
  // Tones below 10 Hz are not part of overall, so together they can exceed it.
  const totalVelocity = Math.max(
    input.overall,
    Math.hypot(MIN_TONE_VELOCITY, ...tones.map(tone => tone.amplitude)),
  );
  const confidence = getConfidence(
    Math.hypot(...tones.map(tone => tone.weightedVelocity)) / totalVelocity,
    OVERALL_SHARE_SCALE,
  );
  return {
    ...defect,
    confidence:
      tones.length > 1
        ? confidence
        : Math.min(confidence, MAX_SINGLE_TONE_CONFIDENCE),
    peaks: tones.map(({frequencyHz, amplitude}) => ({
      spectrum: 'velocity',
      frequencyHz,
      amplitude,
    })),
  };
}
