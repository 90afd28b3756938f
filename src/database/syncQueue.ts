import {count, eq, inArray} from 'drizzle-orm';
import chunk from 'lodash/chunk';
import type {Connection} from './database';
import {ROWS_PER_STATEMENT} from './records';
import {accountState, syncQueue, type QueueItem} from './schema';

export interface QueueSummary {
  waitingCount: number;
  failedCount: number;
  lastSyncedAt: string | null;
}

export async function listQueueItems(
  connection: Connection,
): Promise<QueueItem[]> {
  return connection.select().from(syncQueue).orderBy(syncQueue.position);
}

export async function listRecordQueueItems(
  connection: Connection,
  recordId: string,
): Promise<QueueItem[]> {
  return connection
    .select()
    .from(syncQueue)
    .where(eq(syncQueue.recordId, recordId))
    .orderBy(syncQueue.position);
}

/** Returns those of `items` that were still queued. */
export async function removeQueueItems(
  connection: Connection,
  items: QueueItem[],
): Promise<QueueItem[]> {
  const removedItems: QueueItem[] = [];
  for (const batch of chunk(items, ROWS_PER_STATEMENT)) {
    const positions = batch.map(item => item.position);
    removedItems.push(
      ...(await connection
        .delete(syncQueue)
        .where(inArray(syncQueue.position, positions))
        .returning()),
    );
  }
  return removedItems;
}

export async function getQueueSummary(
  connection: Connection,
): Promise<QueueSummary> {
  const [{itemCount}] = await connection
    .select({itemCount: count()})
    .from(syncQueue);
  const [{failedCount}] = await connection
    .select({failedCount: count()})
    .from(syncQueue)
    .where(eq(syncQueue.state, 'failed'));
  const [account] = await connection.select().from(accountState);
  return {
    waitingCount: itemCount - failedCount,
    failedCount,
    lastSyncedAt: account?.lastSyncedAt ?? null,
  };
}
