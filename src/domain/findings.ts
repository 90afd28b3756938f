import type {Finding} from './records';

export const MIN_FINDING_CONFIDENCE = 0.5;
const MIN_HIGH_CONFIDENCE = 0.8;

export type Fault = Finding['fault'];
export type BearingComponent = NonNullable<Finding['component']>;
export type ConfidenceLevel = 'low' | 'medium' | 'high';

export const FAULTS: Fault[] = [
  'bearing',
  'imbalance',
  'misalignment',
  'looseness',
];

/** Each code is a key of the `findings` locale files, which the server's report also renders. */
const FINDING_CODES = [
  'bearing_stage2_impacts',
  'bearing_stage2_raised',
  'bearing_stage3_tone',
  'bearing_stage3_harmonics',
  'bearing_stage3_envelope',
  'bearing_stage3_earlier',
  'bearing_stage4_floor',
  'bearing_stage4_peaks_lost',
  'imbalance',
  'misalignment',
  'looseness',
] as const;
export type FindingCode = (typeof FINDING_CODES)[number];

/** False for a code that a newer version of the app has stored. */
export function isFindingCode(code: string): code is FindingCode {
  return FINDING_CODES.includes(code as FindingCode);
}

export function getConfidenceLevel(confidence: number): ConfidenceLevel {
  if (confidence < MIN_FINDING_CONFIDENCE) {
    return 'low';
  }
  return confidence < MIN_HIGH_CONFIDENCE ? 'medium' : 'high';
}

export function isActiveFinding({
  dismissedAt,
  confidence,
}: Pick<Finding, 'dismissedAt' | 'confidence'>): boolean {
  return dismissedAt === null && confidence >= MIN_FINDING_CONFIDENCE;
}

/** Returns the findings that summaries show: not dismissed, and the most confident first. */
export function listActiveFindings(findings: Finding[]): Finding[] {
  return findings
    .filter(isActiveFinding)
    .sort((first, second) => second.confidence - first.confidence);
}

/** Returns the entries of "Patterns to watch". */
export function listWeakFindings(findings: Finding[]): Finding[] {
  return findings.filter(
    finding =>
      finding.dismissedAt === null &&
      finding.confidence < MIN_FINDING_CONFIDENCE,
  );
}
