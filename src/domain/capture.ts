import type {Axis, Bearing, Node, Point} from './records';

export const FMAX_OPTIONS = [1000, 2000, 5000, 10000] as const;
export const LINE_OPTIONS = [400, 800, 1600] as const;

const MAX_RPM_FOR_LOW_FMAX = 1500;

export interface CaptureSettings {
  fmax: (typeof FMAX_OPTIONS)[number];
  lines: (typeof LINE_OPTIONS)[number];
}

export interface Waveform {
  sampleRate: number;
  /** g per count. */
  scale: number;
  samples: Int16Array;
}

export interface Capture extends CaptureSettings, Waveform {
  sensorId: string;
  axis: Axis;
}

export interface MachineData {
  /** Null for a static asset. */
  rpm: number | null;
  bearing: Bearing | null;
}

export function getSampleRate({fmax}: CaptureSettings): number {
  return Math.round(2.56 * fmax);
}

export function getSampleCount({lines}: CaptureSettings): number {
  return Math.round(2.56 * lines);
}

/** A point's own speed and bearing override its asset's, for belts and gearboxes. */
export function getMachineData(
  point: Pick<Point, 'rpm' | 'bearing'>,
  asset: Pick<Node, 'assetType' | 'rpm' | 'bearing'>,
): MachineData {
  return asset.assetType === 'rotating'
    ? {rpm: point.rpm ?? asset.rpm, bearing: point.bearing ?? asset.bearing}
    : {rpm: null, bearing: null};
}

export function getCaptureSettings(
  point: Pick<Point, 'fmax' | 'lines'>,
  rpm: number | null,
): CaptureSettings {
  const defaultFmax = rpm !== null && rpm > MAX_RPM_FOR_LOW_FMAX ? 5000 : 2000;
  return {fmax: point.fmax ?? defaultFmax, lines: point.lines ?? 1600};
}
