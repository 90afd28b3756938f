import {Mutex} from 'async-mutex';
import {drizzle, type SqliteRemoteDatabase} from 'drizzle-orm/sqlite-proxy';
import type {SqlDriver} from '../platform/SqlDriver';
import {LiveQuery, type Observer, type QueryRun} from './liveQuery';
import {migrateDatabase, runInTransaction} from './migrate';

/** Builds and runs queries. It is valid only inside the callback that received it. */
export type Connection = SqliteRemoteDatabase & {
  /** Runs SQL text. For statements with thousands of values, which Drizzle builds slowly. */
  runSql: SqlDriver['query'];
};
export type Query<T> = (connection: Connection) => Promise<T>;

/**
 * Reads and writes run one at a time, so a rollback cannot discard another write.
 * Calling `read` or `write` inside a callback deadlocks: use its `connection`.
 */
export interface Database {
  read<T>(query: Query<T>): Promise<T>;
  /** Runs `work` in one transaction. */
  write<T>(work: Query<T>): Promise<T>;
  observe<T>(query: Query<T>, observer: Observer<T>): LiveQuery<T>;
  close(): Promise<void>;
}

const READ_TABLE_PATTERN = /\b(?:from|join) "(\w+)"/gi;
const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/gi;

function createConnection(runSql: SqlDriver['query']): Connection {
  const queryBuilder = drizzle(async (sql, params, method) => {
    const rows = await runSql(sql, params);
    return {rows: method === 'get' ? rows[0] : rows};
  });
  return Object.assign(queryBuilder, {runSql});
}

function addTableNames(tableNames: Set<string>, sql: string, pattern: RegExp) {
  for (const [, tableName] of sql.matchAll(pattern)) {
    tableNames.add(tableName);
  }
}

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  await migrateDatabase(driver);
  const mutex = new Mutex();
  const readConnection = createConnection(driver.query);
  const liveQueries = new Set<
    Pick<LiveQuery<unknown>, 'handleCommit' | 'stop'>
  >();

  async function write<T>(work: Query<T>) {
    const tableNames = new Set<string>();
    const connection = createConnection((sql, params) => {
      addTableNames(tableNames, sql, WRITTEN_TABLE_PATTERN);
      return driver.query(sql, params);
    });
    const result = await mutex.runExclusive(() =>
      runInTransaction(driver, () => work(connection)),
    );
    liveQueries.forEach(liveQuery => liveQuery.handleCommit(tableNames));
    return result;
  }

  async function runTracedQuery<T>(
    query: Query<T>,
    tableNames: Set<string>,
  ): Promise<QueryRun<T>> {
    const startMs = Date.now();
    let fingerprint = '';
    const result = await query(
      createConnection(async (sql, params) => {
        addTableNames(tableNames, sql, READ_TABLE_PATTERN);
        const rows = await driver.query(sql, params);
        fingerprint += JSON.stringify(rows);
        return rows;
      }),
    );
    return {result, fingerprint, durationMs: Date.now() - startMs};
  }

  function observe<T>(query: Query<T>, observer: Observer<T>) {
    const liveQuery: LiveQuery<T> = new LiveQuery(
      (tableNames, onStart) =>
        mutex.runExclusive(() => {
          onStart();
          return runTracedQuery(query, tableNames);
        }),
      observer,
      () => liveQueries.delete(liveQuery),
    );
    liveQueries.add(liveQuery);
    return liveQuery;
  }

  return {
    read: query => mutex.runExclusive(() => query(readConnection)),
    write,
    observe,
    close() {
      liveQueries.forEach(liveQuery => liveQuery.stop());
      return mutex.runExclusive(() => driver.close());
    },
  };
}
