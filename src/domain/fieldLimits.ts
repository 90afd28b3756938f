/** Maximum text lengths. The server enforces the same values. */
export const MAX_LENGTHS = {
  name: 80,
  title: 120,
  code: 40,
  unit: 20,
  shortText: 200,
  longText: 4000,
  email: 254,
  password: 128,
};

export interface NumberRange {
  min: number;
  max: number;
}

export const RPM_RANGE: NumberRange = {min: 1, max: 100_000};
export const QUANTITY_RANGE: NumberRange = {min: -1e9, max: 1e9};

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}
