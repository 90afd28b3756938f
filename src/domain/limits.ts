import {QUANTITY_RANGE, type NumberRange} from './fieldLimits';
import type {Technique} from './records';
import type {Limits} from './status';

export type LimitName = keyof Limits;

export const ASCENDING_LIMIT_NAMES: LimitName[] = [
  'lowAlarm',
  'lowWarn',
  'warn',
  'alarm',
];

export const NO_LIMITS: Limits = {
  warn: null,
  alarm: null,
  lowWarn: null,
  lowAlarm: null,
};

/** The values that a limit can take, in the stored unit. */
export const LIMIT_RANGES: Record<Technique, NumberRange> = {
  vibration: {min: 0, max: 1270},
  temperature: {min: -273.15, max: 5000},
  visual: {min: 1, max: 5},
  process: QUANTITY_RANGE,
  lubrication: {min: 0, max: QUANTITY_RANGE.max},
  oil: {min: 0, max: 1_000_000},
};

/** The zone boundaries B/C and C/D of ISO 10816-3, in mm/s RMS. */
export const ISO_PRESETS = [
  {id: 'mediumRigid', warn: 2.8, alarm: 4.5},
  {id: 'mediumFlexible', warn: 4.5, alarm: 7.1},
  {id: 'largeRigid', warn: 4.5, alarm: 7.1},
  {id: 'largeFlexible', warn: 7.1, alarm: 11},
] as const;

export type IsoPreset = (typeof ISO_PRESETS)[number];

export function supportsLowLimits(technique: Technique): boolean {
  return technique === 'process' || technique === 'temperature';
}

export function hasLimits(limits: Limits): boolean {
  return ASCENDING_LIMIT_NAMES.some(name => limits[name] !== null);
}

/** Returns only the limits of `values` that apply to `technique`. The others are null. */
export function pickLimits(values: Limits, technique: Technique): Limits {
  const {warn, alarm, lowWarn, lowAlarm} = values;
  return supportsLowLimits(technique)
    ? {warn, alarm, lowWarn, lowAlarm}
    : {...NO_LIMITS, warn, alarm};
}

/** Returns each pair of adjacent limits in which `lower` is not less than `upper`. */
export function listLimitConflicts(
  limits: Limits,
): {lower: LimitName; upper: LimitName}[] {
  const entries = ASCENDING_LIMIT_NAMES.flatMap(name => {
    const value = limits[name];
    return value === null ? [] : [{name, value}];
  });
  return entries.slice(1).flatMap((upper, index) => {
    const lower = entries[index];
    return lower.value >= upper.value
      ? [{lower: lower.name, upper: upper.name}]
      : [];
  });
}
