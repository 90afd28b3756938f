/** Queries that work on the table of any synced entity. */
import {eq, getTableColumns, getTableName, type Column} from 'drizzle-orm';
import chunk from 'lodash/chunk';
import type {Entity, LocalRecord} from '../domain/records';
import type {SqlValue} from '../platform/SqlDriver';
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

function listSqlValues(columns: Column[], records: object[]): SqlValue[] {
  const values: SqlValue[] = [];
  for (const record of records as Record<string, unknown>[]) {
    for (const column of columns) {
      const value = record[column.name] ?? null;
      values.push(
        value === null ? null : (column.mapToDriverValue(value) as SqlValue),
      );
    }
  }
  return values;
}

/** Inserts `records`. An existing row is replaced always, or only by a higher version. */
export async function upsertRecords(
  connection: Connection,
  entity: Entity,
  records: LocalRecord<Entity>[],
  replace: 'always' | 'ifNewer' = 'always',
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  const table = RECORD_TABLES[entity];
  const columns: Column[] = Object.values(getTableColumns(table));
  const names = columns.map(column => `"${column.name}"`);
  const placeholders = `(${names.map(() => '?')})`;
  for (const rows of chunk(records, ROWS_PER_STATEMENT)) {
    await connection.runSql(
      `insert into "${getTableName(table)}" (${names}) values ${rows.map(() => placeholders)}
       on conflict (id) do update set ${names.map(name => `${name} = excluded.${name}`)}
       ${replace === 'ifNewer' ? 'where excluded.version > version' : ''}`,
      listSqlValues(columns, rows),
    );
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
