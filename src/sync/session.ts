import {openDatabase} from '../database/database';
import {listQueueItems} from '../database/syncQueue';
import type {User} from '../domain/records';
import type {Services} from '../platform/Services';
import {updateQueueItem} from './queueState';
import {createRecordWriter, type RecordWriter} from './recordWriter';
import type {SyncContext} from './SyncContext';
import {startSyncLoop, type SyncLoop} from './syncLoop';

export interface Session extends SyncContext {
  syncLoop: SyncLoop;
  /** Commits the writes of `work` with their queue items, then starts the upload. */
  commit<T>(work: (writer: RecordWriter) => Promise<T>): Promise<T>;
  /** Aborts running requests and ends the sync loop. */
  stopSync(): Promise<void>;
  close(): Promise<void>;
}

export interface SessionOptions {
  serverUrl: string;
  userId: string;
  onUser: (user: User) => void;
  onSessionExpired: () => void;
}

export type SessionServices = Pick<
  Services,
  | 'openSqlDriver'
  | 'openFileStore'
  | 'createApi'
  | 'clock'
  | 'tokenStore'
  | 'networkMonitor'
>;

/** Opens the user's own database and media directory, and starts syncing them. */
export async function openSession(
  services: SessionServices,
  {serverUrl, userId, onUser, onSessionExpired}: SessionOptions,
): Promise<Session> {
  // The name leaves out the address, so unsynced work survives a move of the server.
  const storageName = `user-${userId}`;
  const abortController = new AbortController();
  const context: SyncContext = {
    userId,
    clock: services.clock,
    database: await openDatabase(await services.openSqlDriver(storageName)),
    fileStore: await services.openFileStore(storageName),
    api: services.createApi({
      serverUrl,
      tokenStore: services.tokenStore,
      onSessionExpired,
      signal: abortController.signal,
    }),
  };

  await context.database.write(async connection => {
    for (const item of await listQueueItems(connection)) {
      if (item.state === 'uploading') {
        await updateQueueItem(connection, item, {state: 'local'});
      }
    }
  });
  const syncLoop = startSyncLoop(context, services.networkMonitor, onUser);

  async function stopSync() {
    const stopped = syncLoop.stop();
    abortController.abort();
    await stopped;
  }

  return {
    ...context,
    syncLoop,
    stopSync,
    async commit(work) {
      const result = await context.database.write(connection =>
        work(createRecordWriter(context, connection)),
      );
      void syncLoop.requestSync();
      return result;
    },
    async close() {
      await stopSync();
      await context.database.close();
    },
  };
}
