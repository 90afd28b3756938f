import {eq} from 'drizzle-orm';
import type {Reading} from '../domain/records';
import type {Connection} from './database';
import {findRecord} from './records';
import {members} from './schema';
import {findPointContext, type PointContext} from './tree';

export interface ReadingContext {
  reading: Reading;
  pointContext: PointContext;
  authorName: string | null;
}

/** Returns null if the reading or its point is deleted or not on the phone. */
export async function findReadingContext(
  connection: Connection,
  readingId: string,
): Promise<ReadingContext | null> {
  const reading = await findRecord(connection, 'reading', readingId);
  if (reading === null || reading.deletedAt !== null) {
    return null;
  }
  const pointContext = await findPointContext(connection, reading.pointId);
  const [author] = await connection
    .select()
    .from(members)
    .where(eq(members.id, reading.userId));
  return (
    pointContext && {
      reading,
      pointContext,
      authorName: author?.displayName ?? null,
    }
  );
}
