import {open} from '@op-engineering/op-sqlite';
import type {SqlDriver} from '../SqlDriver';
import {createDataDirectory} from './fileStore';

export async function openSqlDriver(name: string): Promise<SqlDriver> {
  const location = await createDataDirectory('databases');
  const database = open({name: `${name}.sqlite`, location});
  await database.execute('PRAGMA journal_mode = WAL');
  // In WAL mode, only FULL makes a commit survive a flat battery.
  await database.execute('PRAGMA synchronous = FULL');
  return {
    query: async (sql, params) =>
      (await database.executeRaw(sql, params)).rawRows,
    close: async () => database.close(),
  };
}
