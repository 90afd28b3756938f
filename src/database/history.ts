import {and, desc, eq, lt, type SQL} from 'drizzle-orm';
import {MAX_HISTORY_READING_COUNT} from '../diagnostics/history';
import type {History} from '../diagnostics/types';
import type {Point} from '../domain/records';
import type {Connection} from './database';
import {isCountedReading} from './readings';
import {readings} from './schema';

/** Returns what the assistant compares with a reading of `point` that was taken at `takenAt`. */
export async function getHistory(
  connection: Connection,
  point: Pick<Point, 'id' | 'baselineReadingId'>,
  takenAt: string,
): Promise<History> {
  const {fmax, lines, metrics, qualityFlags, findings, skippedChecks} =
    readings;
  const listReadings = (filter: SQL) =>
    connection
      .select({fmax, lines, metrics, qualityFlags, findings, skippedChecks})
      .from(readings)
      .where(and(eq(readings.pointId, point.id), isCountedReading, filter))
      .orderBy(desc(readings.takenAt), desc(readings.id))
      .limit(MAX_HISTORY_READING_COUNT);
  const [baseline = null] = point.baselineReadingId
    ? await listReadings(eq(readings.id, point.baselineReadingId))
    : [];
  return {
    baseline,
    readings: await listReadings(lt(readings.takenAt, takenAt)),
  };
}
