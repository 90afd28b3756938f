import floor from 'lodash/floor';
import {FAULTS, type Fault} from '../domain/findings';
import {assessBearing} from './bearingRule';
import {MIN_PATTERN_CONFIDENCE} from './confidence';
import {
  assessImbalance,
  assessLooseness,
  assessMisalignment,
  findOrderPeaks,
} from './shaftRules';
import {listSkippedChecks} from './skippedChecks';
import type {Assessment, Diagnosis, DiagnosticInput} from './types';

/** Runs every check that the reading allows. docs/diagnostics.md gives the rules. */
export function diagnoseReading(input: DiagnosticInput): Assessment {
  const skippedChecks = listSkippedChecks(input);
  const orderPeaks = findOrderPeaks(input);
  const rules: Record<Fault, () => Diagnosis | null> = {
    bearing: () => input.bearing && assessBearing(input, input.bearing),
    imbalance: () => assessImbalance(input, orderPeaks),
    misalignment: () => assessMisalignment(input, orderPeaks),
    looseness: () => assessLooseness(input, orderPeaks),
  };
  const diagnoses = FAULTS.filter(fault =>
    skippedChecks.every(check => check.fault !== fault),
  )
    .flatMap(fault => rules[fault]() ?? [])
    .filter(({confidence}) => confidence >= MIN_PATTERN_CONFIDENCE)
    // Rounding up could turn a pattern into a finding.
    .map(diagnosis => ({
      ...diagnosis,
      confidence: floor(diagnosis.confidence, 2),
    }));
  return {diagnoses, skippedChecks};
}
