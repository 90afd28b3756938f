/** The phone's storage, on any key-value store: IndexedDB in the preview, a Map in tests. */
import {fromByteArray} from 'base64-js';
import type {SqlJsStatic} from 'sql.js';
import type {FileStore} from '../../src/platform/FileStore';
import type {Services} from '../../src/platform/Services';
import type {SqlDriver} from '../../src/platform/SqlDriver';
import type {Tokens} from '../../src/platform/TokenStore';

export interface KeyValueStore {
  get<T>(key: string): Promise<T | undefined>;
  set(key: string, value: unknown): Promise<void>;
  del(key: string): Promise<void>;
  keys(): Promise<string[]>;
}

export function createMemoryStore(): KeyValueStore {
  const values = new Map<string, unknown>();
  return {
    get: async <T>(key: string) => values.get(key) as T | undefined,
    set: async (key, value) => void values.set(key, value),
    del: async key => void values.delete(key),
    keys: async () => [...values.keys()],
  };
}

/** Saves the whole database at each commit, so that only committed data survives a restart. */
async function openSqlJsDriver(
  sqlJs: SqlJsStatic,
  store: KeyValueStore,
  key: string,
): Promise<SqlDriver> {
  const database = new sqlJs.Database(
    (await store.get<Uint8Array>(key))?.slice(),
  );
  return {
    async query(sql, params) {
      const rows = database.exec(sql, params)[0]?.values ?? [];
      if (sql === 'COMMIT') {
        await store.set(key, database.export());
      }
      return rows;
    },
    close: async () => database.close(),
  };
}

function createFileStore(store: KeyValueStore, prefix: string): FileStore {
  async function readFile(name: string) {
    const bytes = await store.get<Uint8Array<ArrayBuffer>>(prefix + name);
    if (!bytes) {
      throw new Error(`ENOENT: file ${name} does not exist`);
    }
    return bytes;
  }

  return {
    readFile,
    writeFile: (name, bytes) => store.set(prefix + name, bytes),
    hasFile: async name => (await store.get(prefix + name)) !== undefined,
    deleteFile: name => store.del(prefix + name),
    listFiles: async () =>
      (await store.keys())
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    getUri: async name =>
      `data:image/jpeg;base64,${fromByteArray(await readFile(name))}`,
    getUploadPart: async (name, type) =>
      new Blob([await readFile(name)], {type}),
  };
}

export function createStorageServices(
  sqlJs: SqlJsStatic,
  store: KeyValueStore,
): Pick<
  Services,
  'openSqlDriver' | 'openFileStore' | 'tokenStore' | 'settingsStorage'
> {
  return {
    openSqlDriver: name => openSqlJsDriver(sqlJs, store, `databases/${name}`),
    openFileStore: async name => createFileStore(store, `files/${name}/`),
    tokenStore: {
      getTokens: async () => (await store.get<Tokens>('tokens')) ?? null,
      setTokens: tokens => store.set('tokens', tokens),
      clearTokens: () => store.del('tokens'),
    },
    settingsStorage: {
      getItem: store.get,
      setItem: store.set,
      removeItem: store.del,
    },
  };
}
