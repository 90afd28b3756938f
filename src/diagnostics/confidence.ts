import {MIN_FINDING_CONFIDENCE} from '../domain/findings';

const MAX_CONFIDENCE = 0.95;

/** Weaker evidence, below 80 % of a rule's threshold, is not reported at all. */
export const MIN_PATTERN_CONFIDENCE = 0.4;

export interface EvidenceScale {
  /** The value at which the confidence is 0.5. */
  threshold: number;
  /** The value at which the confidence reaches its maximum. */
  conclusive: number;
}

/** Grades the strength of evidence. The result is not a probability. */
export function getConfidence(
  value: number,
  {threshold, conclusive}: EvidenceScale,
): number {
  if (value < threshold) {
    return (MIN_FINDING_CONFIDENCE * Math.max(0, value)) / threshold;
  }
  const share = Math.min(1, (value - threshold) / (conclusive - threshold));
  return (
    MIN_FINDING_CONFIDENCE + share * (MAX_CONFIDENCE - MIN_FINDING_CONFIDENCE)
  );
}
