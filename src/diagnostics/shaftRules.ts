/** Imbalance, misalignment and looseness, from the velocity peaks at orders of shaft speed. */
import compact from 'lodash/compact';
import range from 'lodash/range';
import round from 'lodash/round';
import {findPeakNear, type Peak} from '../signal/peaks';
import {findFirstOrderPeak, SPEED_UNCERTAINTY} from '../signal/speed';
import {getConfidence, type EvidenceScale} from './confidence';
import type {Diagnosis, DiagnosticInput} from './types';

const MAX_ORDER = 10;
const MIN_OVERALL_SHARE = 0.1;
const MIN_LARGEST_ORDER_SHARE = 0.1;

// In mm/s: the lowest warning limit of ISO 10816-3.
const MIN_FAULT_OVERALL = 2.8;
const LOW_LEVEL_CONFIDENCE = 0.4;

const IMBALANCE_SCALE = {threshold: 0.8, conclusive: 1};
const MISALIGNMENT_SCALE = {threshold: 0.5, conclusive: 1.5};
const LOOSENESS_SCALE = {threshold: 3, conclusive: 8};

/** Index 0 holds the peak at 1×. An order without a peak is undefined. */
export type OrderPeaks = (Peak | undefined)[];

interface RuleMatch {
  fault: 'imbalance' | 'misalignment' | 'looseness';
  value: number;
  scale: EvidenceScale;
  parameters: Diagnosis['parameters'];
  peaks: Peak[];
}

export function findOrderPeaks({
  spectra,
  speedHz,
}: DiagnosticInput): OrderPeaks {
  const firstOrder = findFirstOrderPeak(spectra, speedHz);
  const fundamentalHz = firstOrder?.frequencyHz ?? speedHz;
  const harmonics = range(2, MAX_ORDER + 1).map(order =>
    findPeakNear(spectra, order * fundamentalHz, SPEED_UNCERTAINTY),
  );
  return [firstOrder, ...harmonics];
}

function isSignificant(peak: Peak | undefined, overall: number): peak is Peak {
  return peak !== undefined && peak.amplitude >= MIN_OVERALL_SHARE * overall;
}

/** Healthy machines often match these rules, so a match at a low overall is only a pattern. */
function gradeMatch(
  {overall, warnLimit}: DiagnosticInput,
  {fault, value, scale, parameters, peaks}: RuleMatch,
): Diagnosis | null {
  if (value <= scale.threshold) {
    return null;
  }
  const isLowLevel =
    overall < Math.min(MIN_FAULT_OVERALL, warnLimit ?? Infinity);
  return {
    fault,
    code: fault,
    stage: null,
    component: null,
    confidence: isLowLevel ? LOW_LEVEL_CONFIDENCE : getConfidence(value, scale),
    parameters,
    peaks: peaks.map(({frequencyHz, amplitude}) => ({
      spectrum: 'velocity',
      frequencyHz,
      amplitude,
    })),
  };
}

export function assessImbalance(
  input: DiagnosticInput,
  [firstOrder]: OrderPeaks,
): Diagnosis | null {
  if (!firstOrder) {
    return null;
  }
  // Near 10 Hz, overall leaves out a part of the peak's lines.
  const share = Math.min(1, firstOrder.amplitude / input.overall);
  return gradeMatch(input, {
    fault: 'imbalance',
    value: share,
    scale: IMBALANCE_SCALE,
    parameters: {
      frequencyHz: round(firstOrder.frequencyHz, 1),
      percent: round(100 * share),
    },
    peaks: [firstOrder],
  });
}

export function assessMisalignment(
  input: DiagnosticInput,
  [firstOrder, secondOrder]: OrderPeaks,
): Diagnosis | null {
  if (!firstOrder || !isSignificant(secondOrder, input.overall)) {
    return null;
  }
  const ratio = secondOrder.amplitude / firstOrder.amplitude;
  return gradeMatch(input, {
    fault: 'misalignment',
    value: ratio,
    scale: MISALIGNMENT_SCALE,
    parameters: {
      frequencyHz: round(secondOrder.frequencyHz, 1),
      percent: round(100 * ratio),
    },
    peaks: [secondOrder, firstOrder],
  });
}

export function assessLooseness(
  input: DiagnosticInput,
  orderPeaks: OrderPeaks,
): Diagnosis | null {
  if (!orderPeaks.some(peak => isSignificant(peak, input.overall))) {
    return null;
  }
  const largest = Math.max(...compact(orderPeaks).map(peak => peak.amplitude));
  const harmonics = compact(orderPeaks.slice(1)).filter(
    peak => peak.amplitude >= MIN_LARGEST_ORDER_SHARE * largest,
  );
  return gradeMatch(input, {
    fault: 'looseness',
    value: harmonics.length,
    scale: LOOSENESS_SCALE,
    parameters: {
      frequencyHz: round(input.speedHz, 1),
      harmonicCount: harmonics.length,
    },
    peaks: harmonics,
  });
}
