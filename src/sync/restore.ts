/** Recovery after the server's database was restored from an older backup. */
import {and, eq, inArray, isNotNull, or, sql} from 'drizzle-orm';
import chunk from 'lodash/chunk';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import type {Connection} from '../database/database';
import {RECORD_TABLES, ROWS_PER_STATEMENT} from '../database/records';
import {serverCopies, syncQueue} from '../database/schema';
import {listQueueItems} from '../database/syncQueue';
import type {
  Entity,
  LocalRecord,
  Role,
  ServerRecord,
  User,
} from '../domain/records';
import {hasPermission} from '../domain/roles';
import {requeueMatchingItems} from './queueState';
import {buildQueueItem, getAuthorField, type Write} from './recordWriter';
import {removeSyncedSiteData} from './siteData';

/** Each entity refers only to earlier ones, apart from a point's baseline. */
const CREATION_ORDER: Entity[] = [
  'site',
  'node',
  'point',
  'route',
  'routeRun',
  'reading',
  'action',
  'evidence',
];

const SERVER_FIELDS = [
  'version',
  'deletedAt',
  'userId',
  'createdBy',
  'syncState',
];

function sortParentsFirst(records: ServerRecord[]) {
  const recordsById = new Map(records.map(record => [record.id, record]));
  return sortBy(records, record => {
    let depth = 0;
    let ancestor: ServerRecord | undefined = record;
    // The limit ends a cycle, which rows from different times can form.
    while (ancestor && 'parentId' in ancestor && depth <= records.length) {
      ancestor = recordsById.get(ancestor.parentId ?? '');
      depth++;
    }
    return depth;
  });
}

/** Returns the user's records as the server last held them. An admin's include all tombstones. */
async function listOwnRecords(
  connection: Connection,
  entity: Entity,
  user: User,
  siteId: string,
): Promise<ServerRecord[]> {
  const table = RECORD_TABLES[entity];
  const author = sql`${table}.${sql.identifier(getAuthorField(entity))}`;
  const isOwn = or(
    eq(author, user.id),
    user.role === 'admin' ? isNotNull(table.deletedAt) : undefined,
  );
  const rows = await connection
    .select({row: table, copy: serverCopies.record})
    .from(table)
    .leftJoin(serverCopies, eq(serverCopies.recordId, table.id))
    .where(and(eq(table.siteId, siteId), isOwn))
    .orderBy(table.version);
  return sortParentsFirst(
    rows.flatMap(({row, copy}) =>
      row.syncState === 'synced' ? [row as LocalRecord<Entity>] : (copy ?? []),
    ),
  );
}

/** Returns the writes that bring `record` back, as far as `role` may send them. */
function listRecoveryWrites(
  entity: Entity,
  record: ServerRecord,
  role: Role,
): Write[] {
  // A deleted record is needed only for what refers to it, and nothing refers to evidence.
  if (record.deletedAt && (role !== 'admin' || entity === 'evidence')) {
    return [];
  }
  const body = omit(record, SERVER_FIELDS, entity === 'site' ? 'siteId' : []);
  const writes: Write[] = [{entity, record, operation: 'create', body}];
  if ('baselineReadingId' in record && record.baselineReadingId) {
    Object.assign(body, {baselineReadingId: null});
    if (hasPermission(role, 'setBaseline')) {
      const {baselineReadingId} = record;
      writes.push({
        entity,
        record,
        operation: 'update',
        body: {baselineReadingId},
      });
    }
  }
  if (
    'closedAt' in record &&
    record.closedAt &&
    !hasPermission(role, 'closeAction')
  ) {
    Object.assign(body, {status: 'open', closedAt: null, closingNote: null});
  }
  if (record.deletedAt) {
    writes.push({entity, record, operation: 'delete', body: null});
  }
  return writes;
}

/**
 * Queues the user's own records of the site again, ahead of the other items, and removes the
 * site's other synced data so that it is loaded anew. A create is idempotent, so the server
 * keeps its own row of each record that is in the backup.
 */
export async function recoverSite(
  connection: Connection,
  user: User,
  siteId: string,
  timestamp: string,
): Promise<void> {
  const queue = await listQueueItems(connection);
  const queuedCreateIds = new Set(
    queue
      .filter(item => item.operation === 'create')
      .map(item => item.recordId),
  );
  let writes: Write[] = [];
  for (const entity of CREATION_ORDER) {
    const records = await listOwnRecords(connection, entity, user, siteId);
    const entityWrites = records
      .filter(({id}) => !queuedCreateIds.has(id))
      .flatMap(record => listRecoveryWrites(entity, record, user.role));
    const table = RECORD_TABLES[entity];
    const recordIds = entityWrites.map(({record}) => record.id);
    for (const ids of chunk(recordIds, ROWS_PER_STATEMENT)) {
      await connection
        .update(table)
        .set({version: 0, syncState: 'local'})
        .where(inArray(table.id, ids));
    }
    writes = writes.concat(entityWrites);
  }

  const firstPosition = Math.min(queue.at(0)?.position ?? 0, 0) - writes.length;
  const items = sortBy(writes, write => write.operation !== 'create').map(
    (write, index) => ({
      ...buildQueueItem(write, timestamp),
      position: firstPosition + index,
      wasAttempted: true,
    }),
  );
  for (const rows of chunk(items, ROWS_PER_STATEMENT)) {
    await connection.insert(syncQueue).values(rows);
  }
  await removeSyncedSiteData(connection, siteId);
  await requeueMatchingItems(
    connection,
    item => item.siteId === siteId && item.failure?.code === 'not_found',
  );
}
