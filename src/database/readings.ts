import {and, desc, eq, isNull} from 'drizzle-orm';
import type {Reading} from '../domain/records';
import type {Connection} from './database';
import {readings} from './schema';

/** Matches the readings that count for status, trend and diagnosis. */
export const isCountedReading = and(
  isNull(readings.deletedAt),
  isNull(readings.exclusionReason),
);

const NEWEST_FIRST = [desc(readings.takenAt), desc(readings.id)];

/** Returns the point's readings on the phone, newest first, with the excluded ones. */
export async function listPointReadings(
  connection: Connection,
  pointId: string,
): Promise<Reading[]> {
  return connection
    .select()
    .from(readings)
    .where(and(eq(readings.pointId, pointId), isNull(readings.deletedAt)))
    .orderBy(...NEWEST_FIRST);
}

/** Returns the point's latest `limit` counted readings, newest first. */
export async function listCountedReadings(
  connection: Connection,
  pointId: string,
  limit: number,
): Promise<Reading[]> {
  return connection
    .select()
    .from(readings)
    .where(and(eq(readings.pointId, pointId), isCountedReading))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}
