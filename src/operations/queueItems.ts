import {listQueueEntries, type QueueEntry} from '../database/queueEntries';
import type {QueueItem} from '../database/schema';
import {listRecordQueueItems} from '../database/syncQueue';
import {listDependants} from '../sync/dependencies';
import {discardQueueItems, requeueMatchingItems} from '../sync/queueState';
import type {Session} from '../sync/session';

/** Gives the item a new series of tries, starting now. */
export function retryQueueItem(
  session: Session,
  {position}: QueueItem,
): Promise<void> {
  return session.commit(({connection}) =>
    requeueMatchingItems(connection, item => item.position === position),
  );
}

export function retryAllQueueItems(session: Session): Promise<void> {
  return session.commit(({connection}) =>
    requeueMatchingItems(connection, () => true),
  );
}

/** Returns the entries that discarding `item` also removes. */
export async function listDependantEntries(
  {database}: Session,
  item: QueueItem,
): Promise<QueueEntry[]> {
  const entries = await database.read(listQueueEntries);
  const dependants = new Set(
    listDependants(
      entries.map(entry => entry.item),
      [item],
    ),
  );
  return entries.filter(entry => dependants.has(entry.item));
}

/** Removes the item and its dependants. Does nothing if it has been requeued in the meantime. */
export function discardFailedItem(
  session: Session,
  {recordId, position}: QueueItem,
): Promise<void> {
  return session.commit(async ({connection}) => {
    const items = await listRecordQueueItems(connection, recordId);
    await discardQueueItems(
      connection,
      items.filter(
        item => item.position === position && item.state === 'failed',
      ),
    );
  });
}
