import {eq, gt} from 'drizzle-orm';
import {ApiError} from '../api/ApiError';
import type {Connection} from '../database/database';
import {findRecord} from '../database/records';
import {
  droppedEdits,
  serverCopies,
  syncQueue,
  type QueueItem,
} from '../database/schema';
import type {ServerRecord, UpdateBodies} from '../domain/records';
import {ensureMediaUploaded, MissingFileError, uploadMediaFile} from './media';
import {
  endQueueItems,
  findNextQueueItem,
  getRetryChanges,
  getRetryDelayMs,
  updateQueueItem,
} from './queueState';
import {isMediaField} from './references';
import {applyServerRecords} from './serverRecords';
import type {SyncContext} from './SyncContext';

const FILE_MISSING_CODE = 'file_missing';

export interface PushResult {
  wasAttempted: boolean;
  /** The server's reply, if the item was accepted. */
  record?: ServerRecord;
  /** The time until the next item's retry, if it is not due yet. */
  retryDelayMs?: number;
}

/** False if the server has never returned the item's record. */
async function wasOnServer(connection: Connection, item: QueueItem) {
  const record = await findRecord(connection, item.entity, item.recordId);
  const copyCount = await connection.$count(
    serverCopies,
    eq(serverCopies.recordId, item.recordId),
  );
  return record?.version !== 0 || copyCount > 0;
}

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
  } else if (
    code === 'not_found' &&
    item.operation === 'delete' &&
    !(await wasOnServer(connection, item))
  ) {
    // The withdrawn create never arrived, so there is nothing to delete.
    await endQueueItems(connection, [item]);
  } else {
    await updateQueueItem(connection, item, {
      state: 'failed',
      failure: {code, message},
      nextAttemptAt: null,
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
      const failure = {code: FILE_MISSING_CODE, message};
      return updateQueueItem(connection, item, {
        state: 'failed',
        failure,
        nextAttemptAt: null,
      });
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

function isMissingMediaError(error: unknown) {
  return (
    error instanceof ApiError &&
    error.code === 'not_found' &&
    isMediaField(error.field ?? '')
  );
}

/** Photos are left to their own turn, since they could use up the current request's timeout. */
async function uploadNextVibrationFiles(
  context: SyncContext,
  {position}: QueueItem,
) {
  const [nextItem] = await context.database.read(connection =>
    connection
      .select()
      .from(syncQueue)
      .where(gt(syncQueue.position, position))
      .orderBy(syncQueue.position)
      .limit(1),
  );
  if (nextItem?.state === 'local') {
    await Promise.allSettled(
      nextItem.media
        .filter(file => file.kind !== 'photo')
        .map(file => ensureMediaUploaded(context, nextItem.siteId, file)),
    );
  }
}

async function sendRecord(context: SyncContext, item: QueueItem) {
  const {siteId, media} = item;
  try {
    return await context.api.sendMutation(item);
  } catch (error) {
    if (!isMissingMediaError(error)) {
      throw error;
    }
    // A restored server has lost the files that were uploaded after its backup.
    await Promise.all(
      media.map(file => uploadMediaFile(context, siteId, file)),
    );
    return context.api.sendMutation(item);
  }
}

/** The next item's files travel with this item's record. If they fail, their own item repeats them. */
async function sendQueueItem(context: SyncContext, item: QueueItem) {
  await Promise.all(
    item.media.map(file => ensureMediaUploaded(context, item.siteId, file)),
  );
  const nextUpload = uploadNextVibrationFiles(context, item).catch(() => {});
  try {
    return await sendRecord(context, item);
  } finally {
    await nextUpload;
  }
}

/** Sends the next queue item, if it is due. Rejects only if the local database fails. */
export async function processNextQueueItem(
  context: SyncContext,
  canSend: () => boolean,
): Promise<PushResult> {
  const {database, clock} = context;
  const {item, retryDelayMs} = await database.write(async connection => {
    const nextItem = await findNextQueueItem(connection);
    const delayMs = nextItem
      ? getRetryDelayMs(nextItem, clock.getTime())
      : undefined;
    if (nextItem && delayMs === 0) {
      await updateQueueItem(connection, nextItem, {
        state: 'uploading',
        wasAttempted: true,
      });
    }
    return {item: nextItem, retryDelayMs: delayMs};
  });
  if (item === null || retryDelayMs) {
    return {wasAttempted: false, retryDelayMs};
  }
  try {
    const record = await sendQueueItem(context, item);
    await database.write(async connection => {
      await applyServerRecords(connection, {[item.entity]: [record]});
      await endQueueItems(connection, [item]);
    });
    return {wasAttempted: true, record};
  } catch (error) {
    await recordError(context, item, error, canSend);
    return {wasAttempted: true};
  }
}
