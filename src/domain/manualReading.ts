import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import {QUANTITY_RANGE, type NumberRange} from './fieldLimits';
import type {ReadingFields, Technique} from './records';

export const CONDITIONS = [1, 2, 3, 4, 5] as const;
export type Condition = (typeof CONDITIONS)[number];

export const TEMPERATURE_RANGE: NumberRange = {min: -273.15, max: 3000};
export const NON_NEGATIVE_RANGE: NumberRange = {
  min: 0,
  max: QUANTITY_RANGE.max,
};

const FAILED_CONDITION = 5;

/** What the user enters for any manual technique. Numbers are in stored units. */
export interface ManualValues {
  /** The temperature or the process value. */
  value: number | null;
  referenceTemperature: number | null;
  passed: boolean | null;
  condition: Condition | null;
  greaseGrams: number | null;
  oilType: string;
  viscosityCst: number | null;
  waterPpm: number | null;
  isoCode: string;
  notes: string;
}

export const EMPTY_MANUAL_VALUES: ManualValues = {
  value: null,
  referenceTemperature: null,
  passed: null,
  condition: null,
  greaseGrams: null,
  oilType: '',
  viscosityCst: null,
  waterPpm: null,
  isoCode: '',
  notes: '',
};

/** Returns an ISO 4406 code as nn/nn/nn, or null. Spaces or dashes may separate its parts. */
export function parseIsoCode(text: string): string | null {
  const parts = text.trim().split(/\s*[/-]\s*|\s+/);
  return parts.length === 3 && parts.every(part => /^\d{1,2}$/.test(part))
    ? parts.map(part => part.padStart(2, '0')).join('/')
    : null;
}

function selectTechniqueValues(technique: Technique, values: ManualValues) {
  const {
    value,
    referenceTemperature,
    passed,
    greaseGrams,
    viscosityCst,
    waterPpm,
  } = values;
  switch (technique) {
    case 'temperature':
      return {overall: value, referenceTemperature};
    case 'visual':
      return {
        overall: passed ? values.condition : FAILED_CONDITION,
        passed,
        condition: values.condition,
      };
    case 'lubrication':
      return {
        overall: greaseGrams,
        greaseGrams,
        oilType: values.oilType.trim() || null,
      };
    case 'oil':
      return {
        overall: waterPpm,
        waterPpm,
        viscosityCst,
        isoCode: parseIsoCode(values.isoCode),
      };
    default:
      return {overall: value};
  }
}

/** Returns a reading's `overall` and its `fields`, which leave out empty values. */
export function getManualMeasurement(
  technique: Technique,
  values: ManualValues,
): {overall: number | null; fields: ReadingFields} {
  const {overall, ...fields} = selectTechniqueValues(technique, values);
  return {
    overall,
    fields: omitBy({...fields, notes: values.notes.trim() || null}, isNil),
  };
}

/** False for a lubrication or oil entry whose optional values are all empty. */
export function hasMeasurement(
  technique: Technique,
  values: ManualValues,
): boolean {
  return Object.values(selectTechniqueValues(technique, values)).some(
    value => value !== null,
  );
}
