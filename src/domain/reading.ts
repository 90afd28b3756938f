import type {CreateBodies, Point} from './records';
import {getReadingStatus} from './status';

export type NewReading = CreateBodies['reading'];

export interface ReadingInput {
  id: string;
  takenAt: string;
  overall: number | null;
  /** Null for a reading outside a route run. */
  routeRunId: string | null;
}

/** Returns a reading of `point` without the values of any one technique. */
export function buildReading(
  point: CreateBodies['point'] | Point,
  input: ReadingInput,
): NewReading {
  return {
    ...input,
    siteId: point.siteId,
    pointId: point.id,
    technique: point.technique,
    unit: point.unit,
    status: getReadingStatus(input.overall, point),
    offRoute: input.routeRunId === null,
    sensorId: null,
    fmax: null,
    lines: null,
    sampleRate: null,
    waveformKey: null,
    spectrumKey: null,
    photoKey: null,
    fields: {},
    metrics: null,
    qualityFlags: [],
    exclusionReason: null,
    assessedAt: null,
    findings: [],
    skippedChecks: [],
  };
}
