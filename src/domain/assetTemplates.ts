import type {Axis, Node, Technique} from './records';

/** A key of `assets.pointNames` in the locale files. */
type PointNameKey =
  | 'motorNde'
  | 'motorDe'
  | 'pumpDe'
  | 'pumpNde'
  | 'fanDe'
  | 'fanNde'
  | 'inputShaft'
  | 'outputShaft'
  | 'motorGrease'
  | 'fanGrease'
  | 'sealCheck'
  | 'beltCheck'
  | 'leakCheck'
  | 'shellCheck'
  | 'sump'
  | 'sumpOil'
  | 'shell'
  | 'pressure';

export interface TemplatePoint {
  nameKey: PointNameKey;
  technique: Technique;
  /** Follows the name, as in "Motor DE H". */
  axis?: Axis;
  unit?: string;
}

export interface AssetTemplate {
  assetType: NonNullable<Node['assetType']>;
  points: TemplatePoint[];
}

function listVibrationPoints(
  nameKey: PointNameKey,
  axes: Axis[],
): TemplatePoint[] {
  return axes.map(axis => ({nameKey, technique: 'vibration', axis}));
}

const MOTOR_POINTS: TemplatePoint[] = [
  ...listVibrationPoints('motorNde', ['H']),
  ...listVibrationPoints('motorDe', ['H', 'V', 'A']),
  {nameKey: 'motorDe', technique: 'temperature'},
];

export const TEMPLATE_IDS = ['pump', 'fan', 'gearbox', 'vessel'] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

export const ASSET_TEMPLATES: Record<TemplateId, AssetTemplate> = {
  pump: {
    assetType: 'rotating',
    points: [
      ...MOTOR_POINTS,
      {nameKey: 'motorGrease', technique: 'lubrication'},
      ...listVibrationPoints('pumpDe', ['H', 'V', 'A']),
      ...listVibrationPoints('pumpNde', ['H']),
      {nameKey: 'sealCheck', technique: 'visual'},
    ],
  },
  fan: {
    assetType: 'rotating',
    points: [
      ...MOTOR_POINTS,
      ...listVibrationPoints('fanDe', ['H', 'A']),
      ...listVibrationPoints('fanNde', ['H']),
      {nameKey: 'fanGrease', technique: 'lubrication'},
      {nameKey: 'beltCheck', technique: 'visual'},
    ],
  },
  gearbox: {
    assetType: 'rotating',
    points: [
      ...listVibrationPoints('inputShaft', ['H', 'A']),
      ...listVibrationPoints('outputShaft', ['H', 'A']),
      {nameKey: 'sump', technique: 'temperature'},
      {nameKey: 'sumpOil', technique: 'oil'},
      {nameKey: 'leakCheck', technique: 'visual'},
    ],
  },
  vessel: {
    assetType: 'static',
    points: [
      {nameKey: 'pressure', technique: 'process', unit: 'bar'},
      {nameKey: 'shell', technique: 'temperature'},
      {nameKey: 'shellCheck', technique: 'visual'},
    ],
  },
};
