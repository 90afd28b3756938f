import type {PointFields} from './pointValues';
import type {CreateBodies, Site, Technique} from './records';
import type {Limits} from './status';
import {STORED_UNITS} from './units';

export type NewPoint = CreateBodies['point'];

export type NewPointInput = Partial<Omit<NewPoint, 'siteId' | 'assetId'>> &
  Pick<NewPoint, 'id' | 'createdAt' | 'name' | 'technique'>;

/** The limits of a technique for which the site has set no default. */
const BUILT_IN_LIMITS: Partial<Record<Technique, Partial<Limits>>> = {
  visual: {warn: 3, alarm: 4},
};

/** Returns the limits that a new point of `technique` starts with, in the stored unit. */
export function getDefaultLimits(
  site: Pick<Site, 'alarmDefaults'>,
  technique: Technique,
): Limits {
  const {warn = null, alarm = null} =
    site.alarmDefaults.find(entry => entry.technique === technique) ??
    BUILT_IN_LIMITS[technique] ??
    {};
  return {warn, alarm, lowWarn: null, lowAlarm: null};
}

export function getDefaultPointFields(
  site: Pick<Site, 'alarmDefaults'>,
  technique: Technique,
): Omit<PointFields, 'name'> {
  return {
    ...getDefaultLimits(site, technique),
    technique,
    axis: technique === 'vibration' ? 'H' : 'none',
    unit: STORED_UNITS[technique],
    fmax: null,
    lines: null,
    rpm: null,
    bearing: null,
    locationNote: null,
  };
}

/** Returns the create body of a point. Fields of `input` override the defaults. */
export function buildNewPoint(
  site: Pick<Site, 'id' | 'alarmDefaults'>,
  asset: {id: string},
  input: NewPointInput,
): NewPoint {
  return {
    ...getDefaultPointFields(site, input.technique),
    siteId: site.id,
    assetId: asset.id,
    adHoc: false,
    baselineReadingId: null,
    sortIndex: 0,
    ...input,
  };
}
