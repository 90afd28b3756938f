import {v4 as createUuid} from 'uuid';
import {getHistory} from '../database/history';
import type {PointContext} from '../database/tree';
import {getMachineData, type Capture} from '../domain/capture';
import {buildReading, type NewReading} from '../domain/reading';
import {analyzeCapture} from '../signal/analysis';
import type {Spectra} from '../signal/spectrum';
import type {Session} from '../sync/session';
import {assessReading} from './assessReading';

/** An analysed capture that has not been saved. */
export interface VibrationDraft {
  reading: NewReading;
  capture: Capture;
  spectra: Spectra;
}

interface VibrationInput {
  pointContext: PointContext;
  capture: Capture;
  typedRpm: number | null;
  routeRunId: string | null;
}

export async function prepareVibrationReading(
  session: Session,
  {pointContext, capture, typedRpm, routeRunId}: VibrationInput,
): Promise<VibrationDraft> {
  const {point, asset} = pointContext;
  const {spectra, overall, metrics, qualityFlags} = analyzeCapture(capture, {
    nominalRpm: getMachineData(point, asset).rpm,
    typedRpm,
  });
  const takenAt = session.clock.getTime().toISOString();
  const {sensorId, fmax, lines, sampleRate} = capture;
  const reading = {
    ...buildReading(point, {id: createUuid(), takenAt, overall, routeRunId}),
    sensorId,
    fmax,
    lines,
    sampleRate,
    metrics,
    qualityFlags,
  };
  const history = await session.database.read(connection =>
    getHistory(connection, point, takenAt),
  );
  const assessment = assessReading(pointContext, {
    reading,
    waveform: capture,
    spectra,
    history,
  });
  return {
    reading: {
      ...reading,
      ...(assessment && {...assessment, assessedAt: takenAt}),
    },
    capture,
    spectra,
  };
}
