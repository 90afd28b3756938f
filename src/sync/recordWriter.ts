import omit from 'lodash/omit';
import {v4 as createUuid} from 'uuid';
import {getCollectionPath} from '../api/syncApi';
import type {Connection} from '../database/database';
import {getRecord, updateRecord, upsertRecords} from '../database/records';
import {syncQueue, type Operation} from '../database/schema';
import type {
  CreateBodies,
  Entity,
  LocalRecord,
  ServerRecord,
  UpdateBodies,
} from '../domain/records';
import {listReferencedIds, listReferencedMedia} from './references';
import {reconcileRecord, saveServerCopy} from './serverRecords';
import type {SyncContext} from './SyncContext';

/** Writes local rows together with their queue items, inside one transaction. */
export interface RecordWriter {
  connection: Connection;
  /** The time of the transaction, as an ISO string. */
  timestamp: string;
  create<E extends Entity>(
    entity: E,
    body: CreateBodies[E],
  ): Promise<LocalRecord<E>>;
  update<E extends Entity>(
    entity: E,
    id: string,
    changes: UpdateBodies[E],
  ): Promise<void>;
  /** Marks the record as deleted and queues its deletion on the server. */
  delete(entity: Exclude<Entity, 'site'>, id: string): Promise<void>;
}

export function getAuthorField(entity: Entity): 'userId' | 'createdBy' {
  return entity === 'reading' || entity === 'routeRun' ? 'userId' : 'createdBy';
}

export interface Write {
  entity: Entity;
  record: ServerRecord;
  operation: Operation;
  body: object | null;
}

export function buildQueueItem(
  {entity, record, operation, body}: Write,
  timestamp: string,
): typeof syncQueue.$inferInsert {
  const collectionPath = getCollectionPath(entity, record);
  return {
    mutationId: createUuid(),
    siteId: record.siteId,
    entity,
    recordId: record.id,
    operation,
    path:
      operation === 'create'
        ? collectionPath
        : `${collectionPath}/${record.id}`,
    body,
    media: listReferencedMedia(body ?? {}),
    dependsOn: [record.siteId, ...listReferencedIds(body ?? {})],
    state: 'local',
    createdAt: timestamp,
  };
}

export function createRecordWriter(
  {userId, clock}: SyncContext,
  connection: Connection,
): RecordWriter {
  const timestamp = clock.getTime().toISOString();

  async function enqueueMutation(
    entity: Entity,
    record: LocalRecord<Entity>,
    operation: Operation,
    body: object | null,
  ) {
    if (record.syncState === 'synced') {
      await saveServerCopy(
        connection,
        omit(record, 'syncState') as ServerRecord,
      );
    }
    await connection
      .insert(syncQueue)
      .values(buildQueueItem({entity, record, operation, body}, timestamp));
    await reconcileRecord(connection, {entity, recordId: record.id});
  }

  return {
    connection,
    timestamp,
    async create(entity, body) {
      const record = {
        // A site is the only record whose body has no siteId.
        siteId: body.id,
        ...body,
        [getAuthorField(entity)]: userId,
        version: 0,
        deletedAt: null,
        syncState: 'local',
      } as unknown as LocalRecord<typeof entity>;
      await upsertRecords(connection, entity, [record]);
      await enqueueMutation(entity, record, 'create', body);
      return record;
    },
    async update(entity, id, changes) {
      if (Object.keys(changes).length === 0) {
        return;
      }
      const record = await getRecord(connection, entity, id);
      await updateRecord<Entity>(connection, entity, id, changes);
      await enqueueMutation(entity, record, 'update', changes);
    },
    async delete(entity, id) {
      const record = await getRecord(connection, entity, id);
      await updateRecord(connection, entity, id, {deletedAt: timestamp});
      await enqueueMutation(entity, record, 'delete', null);
    },
  };
}
