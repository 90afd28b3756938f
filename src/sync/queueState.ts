/** State transitions of queue items. Each keeps the item's record in line. */
import {and, eq, ne, notInArray} from 'drizzle-orm';
import uniqBy from 'lodash/uniqBy';
import type {Connection} from '../database/database';
import {syncQueue, type QueueItem, type SyncFailure} from '../database/schema';
import {listQueueItems, removeQueueItems} from '../database/syncQueue';
import {listDependants} from './dependencies';
import {reconcileRecord} from './serverRecords';

export const RETRY_DELAYS_MS = [5_000, 30_000, 300_000];

/** Does nothing if the item has been discarded in the meantime. */
export async function updateQueueItem(
  connection: Connection,
  item: QueueItem,
  changes: Partial<QueueItem>,
): Promise<void> {
  const [updatedItem] = await connection
    .update(syncQueue)
    .set(changes)
    .where(eq(syncQueue.position, item.position))
    .returning();
  if (updatedItem) {
    await reconcileRecord(connection, item);
  }
}

export async function endQueueItems(
  connection: Connection,
  items: QueueItem[],
): Promise<void> {
  const removedItems = await removeQueueItems(connection, items);
  for (const item of uniqBy(removedItems, 'recordId')) {
    await reconcileRecord(connection, item);
  }
}

/** Removes `items` and the items that depend on them, and reverts their records. */
export async function discardQueueItems(
  connection: Connection,
  items: QueueItem[],
): Promise<void> {
  const dependants = listDependants(await listQueueItems(connection), items);
  await endQueueItems(connection, [...items, ...dependants]);
}

export async function requeueItems(
  connection: Connection,
  items: QueueItem[],
): Promise<void> {
  for (const item of items) {
    await updateQueueItem(connection, item, {
      state: 'local',
      failureCount: 0,
      nextAttemptAt: null,
      failure: null,
    });
  }
}

/** Returns the changes that schedule the next try of `item`, or fail it after the last. */
export function getRetryChanges(
  item: QueueItem,
  failure: SyncFailure,
  currentTime: Date,
): Partial<QueueItem> {
  const delayMs = RETRY_DELAYS_MS.at(item.failureCount);
  const failureCount = item.failureCount + 1;
  if (delayMs === undefined) {
    return {state: 'failed', failure, failureCount, nextAttemptAt: null};
  }
  const nextAttemptAt = new Date(currentTime.getTime() + delayMs).toISOString();
  return {state: 'local', failure, failureCount, nextAttemptAt};
}

/** Returns the first item that has neither failed nor waits for a failed item. */
export async function findNextQueueItem(
  connection: Connection,
): Promise<QueueItem | null> {
  const failedItems = await connection
    .select()
    .from(syncQueue)
    .where(eq(syncQueue.state, 'failed'));
  const heldItems =
    failedItems.length > 0
      ? listDependants(await listQueueItems(connection), failedItems)
      : [];
  const heldPositions = heldItems.map(item => item.position);
  const [item] = await connection
    .select()
    .from(syncQueue)
    .where(
      and(
        ne(syncQueue.state, 'failed'),
        notInArray(syncQueue.position, heldPositions),
      ),
    )
    .orderBy(syncQueue.position)
    .limit(1);
  return item ?? null;
}
