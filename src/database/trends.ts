import {and, desc, eq, inArray} from 'drizzle-orm';
import {alias} from 'drizzle-orm/sqlite-core';
import type {Trends} from '../domain/attention';
import type {Connection} from './database';
import {isCountedReading} from './readings';
import {points, readings} from './schema';

const TREND_READING_COUNT = 8;

/** Returns the latest counted values of each of `pointIds`, in one query. */
export async function getRecentTrends(
  connection: Connection,
  pointIds: string[],
): Promise<Trends> {
  const recent = alias(readings, 'recent');
  const recentIds = connection
    .select({id: readings.id})
    .from(readings)
    .where(and(eq(readings.pointId, points.id), isCountedReading))
    .orderBy(desc(readings.takenAt), desc(readings.id))
    .limit(TREND_READING_COUNT);
  // SQLite keeps the order of a left join's tables, so it never scans the readings.
  const rows = await connection
    .select({
      pointId: points.id,
      takenAt: recent.takenAt,
      overall: recent.overall,
    })
    .from(points)
    .leftJoin(recent, inArray(recent.id, recentIds))
    .where(inArray(points.id, pointIds))
    .orderBy(recent.takenAt);
  const trends: Trends = {};
  for (const {pointId, takenAt, overall} of rows) {
    if (takenAt !== null && overall !== null) {
      trends[pointId] ??= [];
      trends[pointId].push({takenAt, overall});
    }
  }
  return trends;
}
