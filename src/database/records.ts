/** Queries that work on the table of any synced entity. */
import {eq, getTableColumns, sql, type SQL} from 'drizzle-orm';
import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';
import type {Entity, LocalRecord} from '../domain/records';
import type {Connection} from './database';
import * as schema from './schema';

// Keeps a statement below SQLite's limit of 32,766 parameters.
export const ROWS_PER_STATEMENT = 500;

/** `satisfies` fails to compile when a table lacks a field of the server's schema. */
export const RECORD_TABLES = {
  site: schema.sites,
  node: schema.nodes,
  point: schema.points,
  route: schema.routes,
  routeRun: schema.routeRuns,
  reading: schema.readings,
  action: schema.actions,
  evidence: schema.evidence,
} satisfies {[E in Entity]: {$inferSelect: LocalRecord<E>}};

export const ENTITIES = Object.keys(RECORD_TABLES) as Entity[];

export async function findRecord<E extends Entity>(
  connection: Connection,
  entity: E,
  id: string,
): Promise<LocalRecord<E> | null> {
  const table = RECORD_TABLES[entity as Entity];
  const [record] = await connection
    .select()
    .from(table)
    .where(eq(table.id, id));
  return (record as unknown as LocalRecord<E> | undefined) ?? null;
}

export async function getRecord<E extends Entity>(
  connection: Connection,
  entity: E,
  id: string,
): Promise<LocalRecord<E>> {
  const record = await findRecord(connection, entity, id);
  if (record === null) {
    throw new Error(`${entity} ${id} is not in the local database`);
  }
  return record;
}

/** Inserts `records`. An existing row is replaced, if `condition` is absent or holds. */
export async function upsertRecords(
  connection: Connection,
  entity: Entity,
  records: LocalRecord<Entity>[],
  condition?: SQL,
): Promise<void> {
  const table = RECORD_TABLES[entity];
  const set = mapValues(getTableColumns(table), (_, name) =>
    sql.raw(`excluded."${name}"`),
  );
  for (const rows of chunk(records, ROWS_PER_STATEMENT)) {
    await connection
      .insert(table)
      .values(rows)
      .onConflictDoUpdate({target: table.id, set, setWhere: condition});
  }
}

export async function updateRecord<E extends Entity>(
  connection: Connection,
  entity: E,
  id: string,
  changes: Partial<LocalRecord<E>>,
): Promise<void> {
  const table = RECORD_TABLES[entity as Entity];
  await connection.update(table).set(changes).where(eq(table.id, id));
}

export async function removeRecord(
  connection: Connection,
  entity: Entity,
  id: string,
): Promise<void> {
  const table = RECORD_TABLES[entity];
  await connection.delete(table).where(eq(table.id, id));
}
