/** State transitions of queue items. Each keeps the item's record in line. */
import {eq, isNotNull} from 'drizzle-orm';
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

async function requeueItems(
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

/** Requeues the items that have a failure and match `predicate`, failed or waiting for a retry. */
export async function requeueMatchingItems(
  connection: Connection,
  predicate: (item: QueueItem) => boolean,
): Promise<void> {
  const items = await connection
    .select()
    .from(syncQueue)
    .where(isNotNull(syncQueue.failure));
  await requeueItems(connection, items.filter(predicate));
}

/** Returns the time until the next try of `item` in ms, or 0 if it is due. */
export function getRetryDelayMs(item: QueueItem, currentTime: Date): number {
  if (item.nextAttemptAt === null) {
    return 0;
  }
  const delayMs = Date.parse(item.nextAttemptAt) - currentTime.getTime();
  // A longer delay than was scheduled means that the clock has been set back.
  const hasClockJumped = delayMs > RETRY_DELAYS_MS[item.failureCount - 1];
  return hasClockJumped ? 0 : Math.max(delayMs, 0);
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
  if (failedItems.length === 0) {
    const [item] = await connection
      .select()
      .from(syncQueue)
      .orderBy(syncQueue.position)
      .limit(1);
    return item ?? null;
  }
  const queue = await listQueueItems(connection);
  const heldItems = new Set(listDependants(queue, failedItems));
  return (
    queue.find(item => item.state !== 'failed' && !heldItems.has(item)) ?? null
  );
}
