import type {BearingComponent} from '../domain/findings';
import type {Bearing} from '../domain/records';
import {SPEED_UNCERTAINTY} from '../signal/speed';
import type {Diagnosis} from './types';

/** A peak matches a defect frequency, or one of its harmonics, within ±2 %. */
export const DEFECT_TOLERANCE = 0.02;

export interface Defect {
  component: BearingComponent;
  frequencyHz: number;
}

/** The evidence for a defect in one spectrum. */
export interface DefectMatch extends Defect {
  confidence: number;
  peaks: Diagnosis['peaks'];
}

/** A damaged ball hits both races in each of its turns, so its impacts repeat at 2×BSF. */
export function listDefects(bearing: Bearing, speedHz: number): Defect[] {
  return [
    {component: 'outer', frequencyHz: bearing.bpfo * speedHz},
    {component: 'inner', frequencyHz: bearing.bpfi * speedHz},
    {component: 'ball', frequencyHz: 2 * bearing.bsf * speedHz},
  ];
}

export function getHarmonicDistanceHz(
  frequencyHz: number,
  fundamentalHz: number,
): number {
  const harmonic = Math.round(frequencyHz / fundamentalHz);
  return Math.abs(frequencyHz - harmonic * fundamentalHz);
}

/** True if `frequencyHz` cannot be told from a harmonic of the shaft's speed. */
export function isShaftHarmonic(
  frequencyHz: number,
  speedHz: number,
  marginHz: number,
): boolean {
  return (
    getHarmonicDistanceHz(frequencyHz, speedHz) <
    marginHz + SPEED_UNCERTAINTY * frequencyHz
  );
}
