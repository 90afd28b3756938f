/** What a phone must hold to work offline, and what it may drop. */
import {
  and,
  count,
  desc,
  eq,
  gt,
  isNotNull,
  isNull,
  notInArray,
  or,
  sql,
  sum,
  type SQL,
} from 'drizzle-orm';
import {alias} from 'drizzle-orm/sqlite-core';
import type {Reading} from '../domain/records';
import type {Connection} from './database';
import {isCountedReading} from './readings';
import {
  evidence,
  mediaFiles,
  points,
  readings,
  routes,
  siteCursors,
  type SiteCursor,
} from './schema';

const OFFLINE_READINGS_PER_POINT = 24;

export type ReadingFiles = Pick<
  Reading,
  'siteId' | 'waveformKey' | 'spectrumKey' | 'photoKey'
>;

export interface OfflineSummary {
  isHistoryLoaded: boolean;
  /** The number of readings of route points with a file that is not on the phone. */
  missingReadingCount: number;
  fileSizeBytes: number;
}

const routeReadings = alias(readings, 'routeReading');

/** Returns the files of the latest and the baseline reading of each point on a route. */
export async function listRouteFiles(
  connection: Connection,
  filter?: SQL,
): Promise<ReadingFiles[]> {
  const latestId = connection
    .select({id: readings.id})
    .from(readings)
    .where(and(eq(readings.pointId, points.id), isCountedReading))
    .orderBy(desc(readings.takenAt), desc(readings.id))
    .limit(1);
  const isOnRoute = sql`${points.id} in (
    select value from ${routes}, json_each(${routes.pointIds}) where ${routes.deletedAt} is null
  )`;
  const {siteId, waveformKey, spectrumKey, photoKey} = routeReadings;
  return connection
    .select({siteId, waveformKey, spectrumKey, photoKey})
    .from(points)
    .innerJoin(
      routeReadings,
      sql`${routeReadings.id} in (${latestId}, ${points.baselineReadingId})`,
    )
    .where(and(isOnRoute, isNull(points.deletedAt), filter));
}

export function listMissingRouteFiles(
  connection: Connection,
): Promise<ReadingFiles[]> {
  const storedKeys = connection.select({key: mediaFiles.key}).from(mediaFiles);
  const {waveformKey, spectrumKey, photoKey} = routeReadings;
  return listRouteFiles(
    connection,
    or(
      ...[waveformKey, spectrumKey, photoKey].map(key =>
        and(isNotNull(key), notInArray(key, storedKeys)),
      ),
    ),
  );
}

/** Selects the ids of the readings that are a baseline or evidence. */
function selectLinkedReadingIds(connection: Connection) {
  return connection
    .select({id: points.baselineReadingId})
    .from(points)
    .where(and(isNotNull(points.baselineReadingId), isNull(points.deletedAt)))
    .union(
      connection
        .select({id: evidence.readingId})
        .from(evidence)
        .where(and(isNotNull(evidence.readingId), isNull(evidence.deletedAt))),
    );
}

export async function listMissingReadingIds(
  connection: Connection,
): Promise<string[]> {
  const linked = selectLinkedReadingIds(connection).as('linked');
  const rows = await connection
    .select({id: linked.id})
    .from(linked)
    .leftJoin(readings, eq(readings.id, linked.id))
    .where(isNull(readings.id));
  return rows.flatMap(({id}) => id ?? []);
}

export async function listIncompleteCursors(
  connection: Connection,
): Promise<SiteCursor[]> {
  return connection
    .select()
    .from(siteCursors)
    .where(eq(siteCursors.isHistoryLoaded, false));
}

export async function getFileSizeBytes(
  connection: Connection,
): Promise<number> {
  const [{sizeBytes}] = await connection
    .select({sizeBytes: sum(mediaFiles.sizeBytes)})
    .from(mediaFiles);
  return Number(sizeBytes);
}

export async function getOfflineSummary(
  connection: Connection,
): Promise<OfflineSummary> {
  return {
    isHistoryLoaded: (await listIncompleteCursors(connection)).length === 0,
    missingReadingCount: (await listMissingRouteFiles(connection)).length,
    fileSizeBytes: await getFileSizeBytes(connection),
  };
}

/** If there are more than `maxCount` readings, removes the synced ones that load on demand. */
export async function trimReadingHistory(
  connection: Connection,
  maxCount: number,
): Promise<void> {
  const [{readingCount}] = await connection
    .select({readingCount: count()})
    .from(readings);
  if (readingCount <= maxCount) {
    return;
  }
  const ranked = connection
    .select({
      id: readings.id,
      rank: sql<number>`row_number() over (
        partition by ${readings.pointId} order by ${readings.takenAt} desc, ${readings.id} desc
      )`.as('rank'),
    })
    .from(readings)
    .where(isCountedReading)
    .as('ranked');
  const olderIds = connection
    .select({id: ranked.id})
    .from(ranked)
    .where(gt(ranked.rank, OFFLINE_READINGS_PER_POINT));
  await connection
    .delete(readings)
    .where(
      and(
        eq(readings.syncState, 'synced'),
        sql`${readings.id} in ${olderIds}`,
        notInArray(readings.id, selectLinkedReadingIds(connection)),
      ),
    );
}
