/** Impacts that repeat at a defect frequency, found as a harmonic series in the envelope. */
import range from 'lodash/range';
import {getFmax} from '../signal/spectrum';
import {getConfidence} from './confidence';
import {
  DEFECT_TOLERANCE,
  isShaftHarmonic,
  type Defect,
  type DefectMatch,
} from './defectFrequencies';
import {VALUES_PER_LINE} from './modulation';
import type {DiagnosticInput} from './types';

const HARMONIC_COUNT = 8;
const DEVIATION_STEP_COUNT = 20;
const SHAFT_HARMONIC_WEIGHT = 0.4;
const SIDEBAND_WEIGHT = 0.5;
const MIN_PEAK_LEVEL = 3;
const SCORE_SCALE = {threshold: 5, conclusive: 20};

// Below this Fmax a capture holds many shaft harmonics and little of the ringing of impacts.
const MIN_FULL_WEIGHT_FMAX_HZ = 2000;
const LOW_FMAX_WEIGHT = 0.6;

function getLevelIndex(frequencyHz: number, resolutionHz: number): number {
  return Math.round((VALUES_PER_LINE * frequencyHz) / resolutionHz);
}

/**
 * Returns the weighted sum of the levels at the harmonics of `rateHz`, and at `sidebandsHz`
 * around each. It is divided by the weights' norm, so noise scores alike for any series.
 */
function scoreSeries(
  levels: Float64Array,
  {speedHz, spectra: {resolutionHz}}: DiagnosticInput,
  rateHz: number,
  sidebandsHz: number[],
): number {
  let levelSum = 0;
  let squaredWeightSum = 0;
  function addLevel(frequencyHz: number, weight: number) {
    const index = getLevelIndex(frequencyHz, resolutionHz);
    if (index > 0 && index < levels.length) {
      const isAmbiguous = isShaftHarmonic(frequencyHz, speedHz, resolutionHz);
      levelSum +=
        levels[index] * weight * (isAmbiguous ? SHAFT_HARMONIC_WEIGHT : 1);
      squaredWeightSum += weight * weight;
    }
  }
  for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++) {
    const weight = 1 / Math.sqrt(harmonic);
    addLevel(harmonic * rateHz, weight);
    for (const sidebandHz of sidebandsHz) {
      addLevel(harmonic * rateHz + sidebandHz, SIDEBAND_WEIGHT * weight);
    }
  }
  return levelSum / Math.sqrt(Math.max(1, squaredWeightSum));
}

/** Returns the rate within ±2 % of the defect frequency whose series scores highest. */
function findBestRate(
  levels: Float64Array,
  input: DiagnosticInput,
  {component, frequencyHz}: Defect,
) {
  // An inner-race defect turns through the load zone, which adds sidebands at ±1×.
  const sidebandOptions =
    component === 'inner' ? [[], [-input.speedHz, input.speedHz]] : [[]];
  let best = {rateHz: frequencyHz, score: 0};
  for (const step of range(-DEVIATION_STEP_COUNT, DEVIATION_STEP_COUNT + 1)) {
    const rateHz =
      frequencyHz * (1 + (DEFECT_TOLERANCE * step) / DEVIATION_STEP_COUNT);
    for (const sidebandsHz of sidebandOptions) {
      const score = scoreSeries(levels, input, rateHz, sidebandsHz);
      if (score > best.score) {
        best = {rateHz, score};
      }
    }
  }
  return best;
}

/** `levels` is the result of `computeModulationLevels`. */
export function matchDefectImpacts(
  input: DiagnosticInput,
  defect: Defect,
  levels: Float64Array,
): DefectMatch {
  const {envelope, resolutionHz} = input.spectra;
  const {rateHz, score} = findBestRate(levels, input, defect);
  const fmaxWeight =
    getFmax(input.spectra) < MIN_FULL_WEIGHT_FMAX_HZ ? LOW_FMAX_WEIGHT : 1;
  const peaks = range(1, HARMONIC_COUNT + 1)
    .map(harmonic => harmonic * rateHz)
    .filter(
      frequencyHz =>
        levels[getLevelIndex(frequencyHz, resolutionHz)] >= MIN_PEAK_LEVEL,
    )
    .map(frequencyHz => ({
      spectrum: 'envelope' as const,
      frequencyHz,
      amplitude: envelope[Math.round(frequencyHz / resolutionHz)],
    }));
  return {
    component: defect.component,
    frequencyHz: rateHz,
    // Sidebands without a peak at the defect frequency or a harmonic are no evidence.
    confidence:
      peaks.length === 0 ? 0 : getConfidence(fmaxWeight * score, SCORE_SCALE),
    peaks,
  };
}
