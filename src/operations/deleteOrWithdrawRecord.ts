import {listQueueItems, listRecordQueueItems} from '../database/syncQueue';
import {listDependants} from '../sync/dependencies';
import {endQueueItems} from '../sync/queueState';
import type {RecordWriter} from '../sync/recordWriter';

/**
 * Deletes a reading or an evidence item, and withdraws its upload if that is still queued.
 * After an attempted upload the server may hold it, so it is deleted there if the role allows.
 */
export async function deleteOrWithdrawRecord(
  writer: RecordWriter,
  entity: 'reading' | 'evidence',
  id: string,
  canDeleteOnServer: boolean,
): Promise<void> {
  const {connection} = writer;
  const items = await listRecordQueueItems(connection, id);
  const createItem = items.find(item => item.operation === 'create');
  if (!createItem) {
    await writer.delete(entity, id);
    return;
  }
  const dependants = listDependants(await listQueueItems(connection), [
    createItem,
  ]);
  if (createItem.wasAttempted && canDeleteOnServer) {
    await writer.delete(entity, id);
  }
  await endQueueItems(connection, [createItem, ...dependants]);
}
