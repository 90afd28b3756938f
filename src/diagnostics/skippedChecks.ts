import {FAULTS, type Fault} from '../domain/findings';
import type {SkippedCheck} from '../domain/records';
import {isSpeedOutsideOverallBand} from '../signal/quality';
import {getFmax} from '../signal/spectrum';
import {MIN_RESOLVED_LINE} from '../signal/speed';
import type {DiagnosticInput} from './types';

type SkipCause = SkippedCheck['cause'];

/** Looseness needs four harmonics, which reach 5×. */
const MIN_LOOSENESS_ORDER = 5;

/** Returns why the spectrum does not resolve the orders `lowest` to `highest`, if it does not. */
function getRangeCause(
  {spectra, speedHz}: DiagnosticInput,
  lowest: number,
  highest: number,
): SkipCause | null {
  if (lowest * speedHz <= MIN_RESOLVED_LINE * spectra.resolutionHz) {
    return 'resolution_too_coarse';
  }
  return highest * speedHz >= getFmax(spectra) ? 'fmax_too_low' : null;
}

function getSkipCause(input: DiagnosticInput, fault: Fault): SkipCause | null {
  const {qualityFlags, bearing, axis, speedHz, spectra} = input;
  if (
    qualityFlags.some(flag => flag === 'flat' || flag === 'machine_stopped')
  ) {
    return 'no_signal';
  }
  if (qualityFlags.includes('clipped')) {
    return 'clipped';
  }
  switch (fault) {
    case 'bearing':
      return bearing
        ? getRangeCause(input, bearing.bpfo, bearing.bpfi)
        : 'no_bearing_frequencies';
    case 'imbalance':
      return isSpeedOutsideOverallBand(60 * speedHz, getFmax(spectra))
        ? 'speed_out_of_band'
        : getRangeCause(input, 1, 1);
    case 'misalignment':
      return axis === 'A' ? getRangeCause(input, 1, 2) : 'no_axial_reading';
    case 'looseness':
      return getRangeCause(input, 1, MIN_LOOSENESS_ORDER);
  }
}

export function listSkippedChecks(input: DiagnosticInput): SkippedCheck[] {
  return FAULTS.flatMap(fault => {
    const cause = getSkipCause(input, fault);
    return cause ? [{fault, cause}] : [];
  });
}
