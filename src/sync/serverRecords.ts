/** Applies server rows to the local database, whatever their source. */
import {eq, inArray, sql} from 'drizzle-orm';
import partition from 'lodash/partition';
import type {Connection} from '../database/database';
import {
  ENTITIES,
  removeRecord,
  ROWS_PER_STATEMENT,
  updateRecord,
  upsertRecords,
} from '../database/records';
import {serverCopies, syncQueue} from '../database/schema';
import {listRecordQueueItems} from '../database/syncQueue';
import type {Entity, ServerRecord} from '../domain/records';

export type RecordsByEntity = Partial<Record<Entity, ServerRecord[]>>;

export async function saveServerCopy(
  connection: Connection,
  record: ServerRecord,
): Promise<void> {
  const copy = {recordId: record.id, version: record.version, record};
  await connection
    .insert(serverCopies)
    .values(copy)
    .onConflictDoUpdate({
      target: serverCopies.recordId,
      set: copy,
      setWhere: sql`excluded.version > ${serverCopies.version}`,
    });
}

/** A row applies only if its version is higher. A record with queue items keeps it as a copy. */
export async function applyServerRecords(
  connection: Connection,
  recordsByEntity: RecordsByEntity,
): Promise<void> {
  const ids = Object.values(recordsByEntity).flatMap(records =>
    records.map(({id}) => id),
  );
  // Without the filter, sending a long queue would read all of it once per item.
  const filter =
    ids.length <= ROWS_PER_STATEMENT
      ? inArray(syncQueue.recordId, ids)
      : undefined;
  const pendingRows = await connection
    .select({recordId: syncQueue.recordId})
    .from(syncQueue)
    .where(filter);
  const pendingIds = new Set(pendingRows.map(row => row.recordId));
  for (const entity of ENTITIES) {
    const [pendingRecords, otherRecords] = partition(
      recordsByEntity[entity],
      record => pendingIds.has(record.id),
    );
    for (const record of pendingRecords) {
      await saveServerCopy(connection, record);
    }
    await upsertRecords(
      connection,
      entity,
      otherRecords.map(record => ({...record, syncState: 'synced'})),
      'ifNewer',
    );
  }
}

/**
 * Brings a record in line with its queue items. After the last one, the server copy
 * replaces the local row, and a record that never reached the server is removed.
 */
export async function reconcileRecord(
  connection: Connection,
  {entity, recordId}: {entity: Entity; recordId: string},
): Promise<void> {
  const items = await listRecordQueueItems(connection, recordId);
  if (items.length > 0) {
    await updateRecord(connection, entity, recordId, {
      syncState: items[0].state,
    });
    return;
  }
  const [copy] = await connection
    .delete(serverCopies)
    .where(eq(serverCopies.recordId, recordId))
    .returning();
  if (copy) {
    await upsertRecords(connection, entity, [
      {...copy.record, syncState: 'synced'},
    ]);
  } else {
    await removeRecord(connection, entity, recordId);
  }
}
