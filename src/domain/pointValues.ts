/** The conversion between a point and the values of its form. */
import {
  EMPTY_BEARING,
  getCompleteBearing,
  type PartialBearing,
} from './bearing';
import {pickLimits} from './limits';
import type {Point} from './records';
import type {Limits} from './status';
import {STORED_UNITS} from './units';

export type PointFields = Limits &
  Pick<
    Point,
    | 'name'
    | 'technique'
    | 'axis'
    | 'unit'
    | 'fmax'
    | 'lines'
    | 'rpm'
    | 'bearing'
    | 'locationNote'
  >;

export interface PointValues extends Omit<
  PointFields,
  'bearing' | 'locationNote'
> {
  /** True if `rpm` and `bearing` override the asset's. */
  hasOwnMachineData: boolean;
  bearing: PartialBearing;
  locationNote: string;
}

export function getPointValues(point: PointFields): PointValues {
  return {
    ...pickLimits(point, point.technique),
    name: point.name,
    technique: point.technique,
    axis: point.axis,
    unit: point.technique === 'process' ? point.unit : '',
    fmax: point.fmax,
    lines: point.lines,
    hasOwnMachineData: point.rpm !== null || point.bearing !== null,
    rpm: point.rpm,
    bearing: point.bearing ?? EMPTY_BEARING,
    locationNote: point.locationNote ?? '',
  };
}

/** Clears the values that do not apply to the chosen technique. */
export function getPointFields(values: PointValues): PointFields {
  const {technique} = values;
  const isVibration = technique === 'vibration';
  const hasOwnMachineData = isVibration && values.hasOwnMachineData;
  return {
    ...pickLimits(values, technique),
    name: values.name.trim(),
    technique,
    axis: isVibration ? values.axis : 'none',
    unit:
      technique === 'process' ? values.unit.trim() : STORED_UNITS[technique],
    fmax: isVibration ? values.fmax : null,
    lines: isVibration ? values.lines : null,
    rpm: hasOwnMachineData ? values.rpm : null,
    bearing: hasOwnMachineData ? getCompleteBearing(values.bearing) : null,
    locationNote: values.locationNote.trim() || null,
  };
}

/** Returns the set-up of `points` for a duplicated asset, without baselines and ad-hoc points. */
export function listPointCopies(points: Point[]): PointFields[] {
  return points
    .filter(point => !point.adHoc)
    .map(point => getPointFields(getPointValues(point)));
}
