import {Mutex} from 'async-mutex';
import {drizzle, type SqliteRemoteDatabase} from 'drizzle-orm/sqlite-proxy';
import type {SqlDriver} from '../platform/SqlDriver';
import {migrateDatabase, runInTransaction} from './migrate';

/** Builds and runs queries. It is valid only inside the callback that received it. */
export type Connection = SqliteRemoteDatabase;
export type Query<T> = (connection: Connection) => Promise<T>;

export interface Observer<T> {
  onResult: (result: T) => void;
  onError: (error: unknown) => void;
}

/**
 * Reads and writes run one at a time, so a rollback cannot discard another write.
 * Calling `read` or `write` inside a callback deadlocks: use its `connection`.
 */
export interface Database {
  read<T>(query: Query<T>): Promise<T>;
  /** Runs `work` in one transaction. */
  write<T>(work: Query<T>): Promise<T>;
  /** Runs `query` now and after each commit to a table that it read. Returns a stop function. */
  observe<T>(query: Query<T>, observer: Observer<T>): () => void;
  close(): Promise<void>;
}

const READ_TABLE_PATTERN = /\b(?:from|join) "(\w+)"/gi;
const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/gi;

/** Returns a connection that adds each table name matching `pattern` to `tableNames`. */
function createConnection(
  driver: SqlDriver,
  pattern: RegExp,
  tableNames: Set<string>,
): Connection {
  return drizzle(async (sql, params, method) => {
    for (const [, tableName] of sql.matchAll(pattern)) {
      tableNames.add(tableName);
    }
    const rows = await driver.query(sql, params);
    return {rows: method === 'get' ? rows[0] : rows};
  });
}

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  await migrateDatabase(driver);
  const mutex = new Mutex();
  const commitListeners = new Set<(tableNames: Set<string>) => void>();

  function read<T>(query: Query<T>, tableNames = new Set<string>()) {
    return mutex.runExclusive(() =>
      query(createConnection(driver, READ_TABLE_PATTERN, tableNames)),
    );
  }

  async function write<T>(work: Query<T>) {
    const tableNames = new Set<string>();
    const result = await mutex.runExclusive(() =>
      runInTransaction(driver, () =>
        work(createConnection(driver, WRITTEN_TABLE_PATTERN, tableNames)),
      ),
    );
    commitListeners.forEach(listener => listener(tableNames));
    return result;
  }

  function observe<T>(query: Query<T>, observer: Observer<T>) {
    const readTableNames = new Set<string>();
    let isScheduled = false;

    function handleCommit(writtenTableNames: Set<string>) {
      if ([...writtenTableNames].some(name => readTableNames.has(name))) {
        scheduleQuery();
      }
    }

    function scheduleQuery() {
      if (isScheduled) {
        return;
      }
      isScheduled = true;
      read(connection => {
        isScheduled = false;
        return query(connection);
      }, readTableNames).then(
        result =>
          commitListeners.has(handleCommit) && observer.onResult(result),
        error => commitListeners.has(handleCommit) && observer.onError(error),
      );
    }

    commitListeners.add(handleCommit);
    scheduleQuery();
    return () => commitListeners.delete(handleCommit);
  }

  return {
    read,
    write,
    observe,
    close() {
      commitListeners.clear();
      return mutex.runExclusive(() => driver.close());
    },
  };
}
