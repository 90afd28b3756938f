import {and, eq, isNull} from 'drizzle-orm';
import type {Evidence, Point, Reading} from '../domain/records';
import type {Connection} from './database';
import {evidence, points, readings} from './schema';

export interface EvidenceEntry {
  item: Evidence;
  /** Null for a photo, and for a reading that is not on the phone. */
  reading: Reading | null;
  point: Point | null;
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
