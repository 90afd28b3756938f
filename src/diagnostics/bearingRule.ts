import round from 'lodash/round';
import {MIN_FINDING_CONFIDENCE} from '../domain/findings';
import type {Bearing} from '../domain/records';
import {computeTaperedFft} from '../signal/envelope';
import type {ComplexArray} from '../signal/fft';
import {getAcceleration} from '../signal/spectrum';
import {getConfidence} from './confidence';
import {listDefects, type Defect, type DefectMatch} from './defectFrequencies';
import {matchDefectImpacts} from './defectImpacts';
import {matchDefectTones} from './defectTones';
import {
  findEarlierDefect,
  getLevelRatios,
  getRatiosToNormal,
  type EarlierDefect,
  type Levels,
} from './history';
import {computeKurtosis} from './impulsiveness';
import {computeModulationLevels} from './modulation';
import type {Diagnosis, DiagnosticInput} from './types';

const KURTOSIS_SCALE = {threshold: 6, conclusive: 24};
const ENVELOPE_RATIO_SCALE = {threshold: 2, conclusive: 6};
const FLOOR_RATIO_SCALE = {threshold: 2, conclusive: 4};
const MIN_FIRST_ORDER_RATIO = 1.5;
const MIN_FLOOR_STEP_RATIO = 1.2;

// In g. Quieter bands hold only the sensor's noise and the rounding of its samples.
const MIN_IMPULSIVE_ENVELOPE_RMS = 0.005;

function getStrongest<T extends {confidence: number}>(candidates: T[]): T {
  return candidates.reduce((strongest, candidate) =>
    candidate.confidence > strongest.confidence ? candidate : strongest,
  );
}

function isConfirmed({confidence}: {confidence: number}): boolean {
  return confidence >= MIN_FINDING_CONFIDENCE;
}

function findDefectMatch(
  input: DiagnosticInput,
  bearing: Bearing,
  transform: ComplexArray,
): DefectMatch {
  const lines = input.spectra.acceleration.length - 1;
  const levels = computeModulationLevels(transform, lines);
  const defects = listDefects(bearing, input.speedHz);
  const ballSpin: Defect = {
    component: 'ball',
    frequencyHz: bearing.bsf * input.speedHz,
  };
  const tones = [...defects, ballSpin].map(defect =>
    matchDefectTones(input, defect),
  );
  const impacts = getStrongest(
    defects.map(defect => matchDefectImpacts(input, defect, levels)),
  );
  // A tone can have other sources, so repeating impacts decide the component.
  const strongest = isConfirmed(impacts)
    ? impacts
    : getStrongest([...tones, impacts]);
  // Peaks in the velocity spectrum are the evidence that a reader can check most easily.
  const visible = getStrongest(
    tones.filter(match => match.component === strongest.component),
  );
  return {
    ...(isConfirmed(visible) ? visible : strongest),
    confidence: Math.max(strongest.confidence, visible.confidence),
  };
}

function describeStage3({frequencyHz, ...match}: DefectMatch): Diagnosis {
  const {peaks} = match;
  const diagnosis = {...match, fault: 'bearing', stage: 3} as const;
  const isInVelocity = peaks.at(0)?.spectrum === 'velocity';
  if (isInVelocity && peaks.length === 1) {
    const parameters = {frequencyHz: round(peaks[0].frequencyHz, 1)};
    return {...diagnosis, code: 'bearing_stage3_tone', parameters};
  }
  return {
    ...diagnosis,
    code: isInVelocity ? 'bearing_stage3_harmonics' : 'bearing_stage3_envelope',
    parameters: {frequencyHz: round(frequencyHz, 1), peakCount: peaks.length},
  };
}

/** Returns stage 4 if the noise floor and the 1× peak have risen, and otherwise stage 3. */
function gradeDefect(match: DefectMatch, ratios: Levels | null): Diagnosis {
  const stage3 = describeStage3(match);
  if (
    ratios === null ||
    ratios.floor < FLOOR_RATIO_SCALE.threshold ||
    ratios.firstOrder < MIN_FIRST_ORDER_RATIO
  ) {
    return stage3;
  }
  return {
    ...stage3,
    stage: 4,
    code: 'bearing_stage4_floor',
    parameters: {
      frequencyHz: round(match.frequencyHz, 1),
      floorRatio: round(ratios.floor, 1),
      firstOrderRatio: round(ratios.firstOrder, 1),
    },
  };
}

function assessStage2(
  {spectra, metrics}: DiagnosticInput,
  transform: ComplexArray,
  ratios: Levels | null,
): Diagnosis {
  const kurtosis =
    metrics.envelopeRms < MIN_IMPULSIVE_ENVELOPE_RMS
      ? 0
      : computeKurtosis(transform, spectra);
  const envelopeRatio = ratios?.envelope ?? 0;
  const diagnosis = {fault: 'bearing', stage: 2, component: null} as const;
  return getStrongest<Diagnosis>([
    {
      ...diagnosis,
      code: 'bearing_stage2_raised',
      confidence: getConfidence(envelopeRatio, ENVELOPE_RATIO_SCALE),
      parameters: {envelopeRatio: round(envelopeRatio, 1)},
      peaks: [],
    },
    {
      ...diagnosis,
      code: 'bearing_stage2_impacts',
      confidence: getConfidence(kurtosis, KURTOSIS_SCALE),
      parameters: {kurtosis: round(kurtosis, 1)},
      peaks: [],
    },
  ]);
}

/**
 * Damage does not heal, so a bearing whose defect peaks have vanished keeps its stage while
 * it is noisy. Returns null if it is quiet again, as after a bearing change.
 */
function assessLostPeaks(
  input: DiagnosticInput,
  {reading, finding}: EarlierDefect,
  floorRatio: number,
  stage2: Diagnosis,
): Diagnosis | null {
  const floorConfidence = getConfidence(floorRatio, FLOOR_RATIO_SCALE);
  const floorStepRatio = getLevelRatios(input, [reading])?.floor ?? 0;
  const diagnosis = {...stage2, component: finding.component};
  if (
    floorConfidence >= MIN_FINDING_CONFIDENCE &&
    (floorStepRatio >= MIN_FLOOR_STEP_RATIO || finding.stage === 4)
  ) {
    return {
      ...diagnosis,
      stage: 4,
      code: 'bearing_stage4_peaks_lost',
      confidence: floorConfidence,
      parameters: {floorRatio: round(floorRatio, 1)},
    };
  }
  const stage3: Diagnosis = {
    ...diagnosis,
    stage: 3,
    code: 'bearing_stage3_earlier',
    confidence: Math.max(floorConfidence, stage2.confidence),
    parameters: {},
  };
  return isConfirmed(stage3) ? stage3 : null;
}

/** Returns the highest confirmed stage, or else the strongest evidence however weak it is. */
export function assessBearing(
  input: DiagnosticInput,
  bearing: Bearing,
): Diagnosis {
  const transform = computeTaperedFft(getAcceleration(input.waveform));
  const ratios = getRatiosToNormal(input);
  const match = findDefectMatch(input, bearing, transform);
  if (isConfirmed(match)) {
    return gradeDefect(match, ratios);
  }
  const stage2 = assessStage2(input, transform, ratios);
  const earlierDefect = findEarlierDefect(input);
  return (
    (earlierDefect &&
      assessLostPeaks(input, earlierDefect, ratios?.floor ?? 0, stage2)) ??
    getStrongest([stage2, describeStage3(match)])
  );
}
