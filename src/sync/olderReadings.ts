/** Readings that are not part of the offline data, loaded on demand. */
import {findRecord} from '../database/records';
import type {Reading, Schemas} from '../domain/records';
import {applyServerRecords} from './serverRecords';
import type {SyncContext} from './SyncContext';

function storeReadings(
  {database}: SyncContext,
  readings: Schemas['ReadingRead'][],
) {
  return database.write(connection =>
    applyServerRecords(connection, {reading: readings}),
  );
}

/** Downloads the point's whole history into the local database, newest page first. */
export async function loadOlderReadings(
  context: SyncContext,
  pointId: string,
): Promise<void> {
  const point = await context.database.read(connection =>
    findRecord(connection, 'point', pointId),
  );
  // A point with version 0 has not reached the server, so all its readings are here.
  let hasMore = point?.version !== 0;
  let beforeId: string | null = null;
  while (hasMore) {
    const page = await context.api.listPointReadings(pointId, beforeId);
    await storeReadings(context, page.readings);
    beforeId = page.readings.at(-1)?.id ?? null;
    hasMore = page.hasMore;
  }
}

/** Returns the reading, and downloads it first unless it is on the phone. */
export async function ensureReading(
  context: SyncContext,
  readingId: string,
): Promise<Reading> {
  const localReading = await context.database.read(connection =>
    findRecord(connection, 'reading', readingId),
  );
  if (localReading) {
    return localReading;
  }
  const reading = await context.api.getReading(readingId);
  await storeReadings(context, [reading]);
  return {...reading, syncState: 'synced'};
}
