import {and, desc, eq, isNull} from 'drizzle-orm';
import type {Evidence, Point, Reading} from '../domain/records';
import type {Connection} from './database';
import {isCountedReading} from './readings';
import {evidence, points, readings} from './schema';

const MAX_READING_CHOICE_COUNT = 300;

export interface EvidenceEntry {
  item: Evidence;
  /** Null for a photo, and for a reading that is not on the phone. */
  reading: Reading | null;
  point: Point | null;
}

export interface ReadingChoice {
  point: Point;
  reading: Pick<Reading, 'id' | 'takenAt' | 'overall' | 'fields'>;
}

/** Returns the action's evidence, oldest first. */
export async function listEvidence(
  connection: Connection,
  actionId: string,
): Promise<EvidenceEntry[]> {
  return connection
    .select({item: evidence, reading: readings, point: points})
    .from(evidence)
    .leftJoin(readings, eq(readings.id, evidence.readingId))
    .leftJoin(points, eq(points.id, readings.pointId))
    .where(and(eq(evidence.actionId, actionId), isNull(evidence.deletedAt)))
    .orderBy(evidence.createdAt, evidence.id);
}

/** Returns the latest readings of the asset, or of its point `pointId`, newest first. */
export async function listAssetReadings(
  connection: Connection,
  assetId: string,
  pointId: string | null,
): Promise<ReadingChoice[]> {
  const {id, takenAt, overall, fields} = readings;
  return connection
    .select({point: points, reading: {id, takenAt, overall, fields}})
    .from(points)
    .innerJoin(readings, eq(readings.pointId, points.id))
    .where(
      and(
        pointId ? eq(points.id, pointId) : eq(points.assetId, assetId),
        isNull(points.deletedAt),
        isCountedReading,
      ),
    )
    .orderBy(desc(takenAt), desc(id))
    .limit(MAX_READING_CHOICE_COUNT);
}
