import type {Reading} from '../domain/records';
import type {Connection} from './database';
import {findRecord} from './records';
import {findPointContext, type PointContext} from './tree';

export interface ReadingContext {
  reading: Reading;
  pointContext: PointContext;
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
  return pointContext && {reading, pointContext};
}
