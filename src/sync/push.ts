import {ApiError} from '../api/ApiError';
import type {Connection} from '../database/database';
import {droppedEdits, type QueueItem} from '../database/schema';
import type {UpdateBodies} from '../domain/records';
import {MissingFileError, uploadMediaFile} from './media';
import {
  endQueueItems,
  findNextQueueItem,
  getRetryChanges,
  updateQueueItem,
} from './queueState';
import {applyServerRecords} from './serverRecords';
import type {SyncContext} from './SyncContext';

async function recordRefusal(
  connection: Connection,
  item: QueueItem,
  {code, message}: ApiError,
) {
  if (code === 'edit_superseded') {
    await connection.insert(droppedEdits).values({
      mutationId: item.mutationId,
      siteId: item.siteId,
      actionId: item.recordId,
      changes: item.body as UpdateBodies['action'],
    });
    await endQueueItems(connection, [item]);
  } else if (code === 'not_found' && item.operation === 'delete') {
    await endQueueItems(connection, [item]);
  } else {
    await updateQueueItem(connection, item, {
      state: 'failed',
      failure: {code, message},
    });
  }
}

function recordError(
  {database, clock}: SyncContext,
  item: QueueItem,
  error: unknown,
  canSend: () => boolean,
) {
  return database.write(connection => {
    if (error instanceof ApiError && error.isRefusal) {
      return recordRefusal(connection, item, error);
    }
    const message = error instanceof Error ? error.message : String(error);
    if (error instanceof MissingFileError) {
      const failure = {code: 'file_missing', message};
      return updateQueueItem(connection, item, {state: 'failed', failure});
    }
    // A try that ended because the phone went offline is not counted.
    if (!canSend()) {
      return updateQueueItem(connection, item, {state: 'local'});
    }
    const code = error instanceof ApiError ? error.code : 'unexpected';
    const changes = getRetryChanges(item, {code, message}, clock.getTime());
    return updateQueueItem(connection, item, changes);
  });
}

async function sendQueueItem(context: SyncContext, item: QueueItem) {
  await Promise.all(
    item.media.map(media => uploadMediaFile(context, item.siteId, media)),
  );
  const record = await context.api.sendMutation(item);
  await context.database.write(async connection => {
    await applyServerRecords(connection, {[item.entity]: [record]});
    await endQueueItems(connection, [item]);
  });
}

/**
 * Sends queue items in order while `canSend` returns true.
 * Returns the time until the next item's retry in ms, or null if no item waits for one.
 */
export async function processSyncQueue(
  context: SyncContext,
  canSend: () => boolean,
): Promise<number | null> {
  const {database, clock} = context;
  const getDelayMs = ({nextAttemptAt}: QueueItem) =>
    nextAttemptAt ? Date.parse(nextAttemptAt) - clock.getTime().getTime() : 0;

  while (canSend()) {
    const next = await database.write(async connection => {
      const item = await findNextQueueItem(connection);
      if (item === null) {
        return null;
      }
      const delayMs = getDelayMs(item);
      if (delayMs <= 0) {
        await updateQueueItem(connection, item, {
          state: 'uploading',
          wasAttempted: true,
        });
      }
      return {item, delayMs};
    });
    if (next === null || next.delayMs > 0) {
      return next?.delayMs ?? null;
    }
    try {
      await sendQueueItem(context, next.item);
    } catch (error) {
      await recordError(context, next.item, error, canSend);
    }
  }
  return null;
}
