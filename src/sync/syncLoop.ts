import {UNREACHABLE_CODE} from '../api/ApiError';
import {listQueueItems} from '../database/syncQueue';
import type {User} from '../domain/records';
import type {NetworkMonitor} from '../platform/NetworkMonitor';
import {pullAccount, pullHistoryPage} from './pull';
import {processSyncQueue} from './push';
import {requeueItems} from './queueState';
import type {SyncContext} from './SyncContext';

const POLL_INTERVAL_MS = 60_000;
const POLL_INTERVAL_AFTER_ERROR_MS = 15_000;

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last pull failed, or null if it succeeded. */
  error: unknown;
}

export interface SyncLoop {
  /** Starts a cycle, or schedules one after the current. Resolves when idle, and never rejects. */
  requestSync(): Promise<void>;
  getStatus(): SyncStatus;
  subscribe(listener: () => void): () => void;
  stop(): Promise<void>;
}

/** Runs push and pull in turn, so that neither sees the other half done. */
export function startSyncLoop(
  context: SyncContext,
  networkMonitor: NetworkMonitor,
  onUser: (user: User) => void,
): SyncLoop {
  const listeners = new Set<() => void>();
  let status: SyncStatus = {isOnline: false, isSyncing: false, error: null};
  let activeRun: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRequested = false;
  let isStopped = false;
  let wasReachable = false;

  const canSend = () => status.isOnline && !isStopped;

  function updateStatus(changes: Partial<SyncStatus>) {
    status = {...status, ...changes};
    listeners.forEach(listener => listener());
  }

  /** Called when the server answers after it did not, or for the first time. */
  async function requeueUnreachableItems() {
    await context.database.write(async connection => {
      const items = (await listQueueItems(connection)).filter(
        item => item.failure?.code === UNREACHABLE_CODE,
      );
      await requeueItems(connection, items);
      isRequested ||= items.length > 0;
    });
  }

  /** Returns the time until the next cycle in ms. */
  async function runCycle(): Promise<number> {
    let retryDelayMs: number | null = null;
    try {
      retryDelayMs = await processSyncQueue(context, canSend);
      const account = await context.api.getAccount();
      onUser(account.user);
      if (!wasReachable) {
        wasReachable = true;
        await requeueUnreachableItems();
      }
      await pullAccount(context, account);
      updateStatus({error: null});
      while (canSend() && !isRequested && (await pullHistoryPage(context))) {}
    } catch (error) {
      wasReachable = false;
      updateStatus({error});
    }
    const pollIntervalMs = status.error
      ? POLL_INTERVAL_AFTER_ERROR_MS
      : POLL_INTERVAL_MS;
    return Math.min(retryDelayMs ?? Infinity, pollIntervalMs);
  }

  async function runCycles() {
    clearTimeout(timer);
    updateStatus({isSyncing: true});
    let delayMs: number;
    do {
      isRequested = false;
      delayMs = await runCycle();
    } while (isRequested && canSend());
    activeRun = null;
    updateStatus({isSyncing: false});
    if (canSend()) {
      timer = setTimeout(requestSync, delayMs);
    }
  }

  async function requestSync() {
    if (canSend()) {
      isRequested = true;
      activeRun ??= runCycles();
      await activeRun;
    }
  }

  const stopWatching = networkMonitor.watchConnection(isOnline => {
    wasReachable = false;
    updateStatus({isOnline});
    void requestSync();
  });

  return {
    requestSync,
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async stop() {
      isStopped = true;
      stopWatching();
      clearTimeout(timer);
      await activeRun;
    },
  };
}
