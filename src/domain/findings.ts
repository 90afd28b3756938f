import type {Finding} from './records';

export const MIN_FINDING_CONFIDENCE = 0.5;

/** Returns the findings that summaries show: not dismissed, and the most confident first. */
export function listActiveFindings(findings: Finding[]): Finding[] {
  return findings
    .filter(
      finding =>
        finding.dismissedAt === null &&
        finding.confidence >= MIN_FINDING_CONFIDENCE,
    )
    .sort((first, second) => second.confidence - first.confidence);
}
