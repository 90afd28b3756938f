import {openDatabase} from '../database/database';
import {trimReadingHistory} from '../database/offlineData';
import {listQueueItems} from '../database/syncQueue';
import type {User} from '../domain/records';
import type {Services} from '../platform/Services';
import {removeOrphanedFiles} from './mediaCache';
import {updateQueueItem} from './queueState';
import {createRecordWriter, type RecordWriter} from './recordWriter';
import type {SyncContext} from './SyncContext';
import {startSyncLoop, type SyncLoop} from './syncLoop';

const MAX_READING_COUNT = 250_000;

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

/** Undoes what the end of the previous session interrupted, and frees space. */
async function cleanUpStorage(context: SyncContext) {
  await context.database.write(async connection => {
    for (const item of await listQueueItems(connection)) {
      if (item.state === 'uploading') {
        await updateQueueItem(connection, item, {state: 'local'});
      }
    }
    await trimReadingHistory(connection, MAX_READING_COUNT);
  });
  await removeOrphanedFiles(context);
}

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

  // A full disk must not stop the saved data from opening. The next start cleans up instead.
  await cleanUpStorage(context).catch(() => {});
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
      syncLoop.requestPush();
      return result;
    },
    async close() {
      await stopSync();
      await context.database.close();
    },
  };
}
