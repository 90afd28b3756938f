import round from 'lodash/round';
import type {NumberRange} from './fieldLimits';
import type {Bearing} from './records';

const ORDER_DECIMALS = 4;

export const BEARING_ORDER_NAMES = ['bpfo', 'bpfi', 'bsf', 'ftf'] as const;

export const ORDER_RANGE: NumberRange = {min: 0.0001, max: 1000};
export const ELEMENT_COUNT_RANGE: NumberRange = {min: 3, max: 500};
export const DIAMETER_RANGE: NumberRange = {min: 0.01, max: 100_000};
export const CONTACT_ANGLE_RANGE: NumberRange = {min: 0, max: 90};

/** A bearing while it is typed. Either all orders or none must be set to save it. */
export type PartialBearing = Record<keyof Bearing, number | null>;

export const EMPTY_BEARING: PartialBearing = {
  bpfo: null,
  bpfi: null,
  bsf: null,
  ftf: null,
};

/** Both diameters are in the same unit. */
export interface BearingGeometry {
  elementCount: number;
  elementDiameter: number;
  pitchDiameter: number;
  contactAngleDegrees: number;
}

/** False if the elements would overlap on the pitch circle. */
export function isGeometryPossible(geometry: BearingGeometry): boolean {
  const {elementCount, elementDiameter, pitchDiameter} = geometry;
  return elementDiameter <= pitchDiameter * Math.sin(Math.PI / elementCount);
}

export function computeBearingOrders(geometry: BearingGeometry): Bearing {
  const {elementCount, elementDiameter, pitchDiameter} = geometry;
  const contactAngle = (geometry.contactAngleDegrees * Math.PI) / 180;
  const ratio = (elementDiameter / pitchDiameter) * Math.cos(contactAngle);
  return {
    bpfo: round((elementCount * (1 - ratio)) / 2, ORDER_DECIMALS),
    bpfi: round((elementCount * (1 + ratio)) / 2, ORDER_DECIMALS),
    bsf: round(
      (pitchDiameter * (1 - ratio ** 2)) / (2 * elementDiameter),
      ORDER_DECIMALS,
    ),
    ftf: round((1 - ratio) / 2, ORDER_DECIMALS),
  };
}

/** Returns the orders that a partly filled `bearing` lacks, and none for an empty one. */
export function listMissingOrders(bearing: PartialBearing): (keyof Bearing)[] {
  const names = BEARING_ORDER_NAMES.filter(name => bearing[name] === null);
  return names.length === BEARING_ORDER_NAMES.length ? [] : names;
}

export function getCompleteBearing(bearing: PartialBearing): Bearing | null {
  const {bpfo, bpfi, bsf, ftf} = bearing;
  return bpfo === null || bpfi === null || bsf === null || ftf === null
    ? null
    : {bpfo, bpfi, bsf, ftf};
}
