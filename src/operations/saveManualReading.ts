import {v4 as createUuid} from 'uuid';
import {MAX_LENGTHS} from '../domain/fieldLimits';
import {getManualMeasurement, type ManualValues} from '../domain/manualReading';
import {buildReading} from '../domain/reading';
import type {Point, Reading} from '../domain/records';
import {createMediaFile} from '../sync/media';
import type {Session} from '../sync/session';

export interface ManualEntry extends ManualValues {
  /** Null stands for the time of saving. */
  takenAt: Date | null;
  photo: Uint8Array | null;
  /** The thermometer that was read, and its value. */
  probe: {name: string; value: number} | null;
}

export async function saveManualReading(
  session: Session,
  point: Point,
  routeRunId: string | null,
  entry: ManualEntry,
): Promise<Reading> {
  const {overall, fields} = getManualMeasurement(point.technique, entry);
  const photoKey =
    entry.photo &&
    (await createMediaFile(session, point.siteId, 'photo', entry.photo));
  // A value that was edited after reading it is no longer the sensor's.
  const sensorId =
    entry.probe?.value === overall
      ? entry.probe.name.slice(0, MAX_LENGTHS.name).trim() || null
      : null;
  return session.commit(writer => {
    const takenAt = entry.takenAt?.toISOString() ?? writer.timestamp;
    const reading = buildReading(point, {
      id: createUuid(),
      takenAt,
      overall,
      routeRunId,
    });
    return writer.create('reading', {...reading, fields, photoKey, sensorId});
  });
}
