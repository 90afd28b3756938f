import {UNREACHABLE_CODE} from '../api/ApiError';
import type {User} from '../domain/records';
import type {NetworkMonitor} from '../platform/NetworkMonitor';
import {LiveUpdates} from './liveUpdates';
import {downloadOfflineData} from './offlineData';
import {pullAccount} from './pull';
import {processNextQueueItem, type PushResult} from './push';
import {requeueMatchingItems} from './queueState';
import type {SyncContext} from './SyncContext';

const POLL_INTERVAL_MS = 60_000;
const POLL_INTERVAL_AFTER_ERROR_MS = 15_000;

/** Failures that are no fault of the item, and end when the server answers the user again. */
const CONNECTION_FAILURE_CODES = [UNREACHABLE_CODE, 'unauthorized'];

export interface SyncStatus {
  isOnline: boolean;
  /** True while records are pushed or pulled. The download of offline data does not count. */
  isSyncing: boolean;
  /** Why the last pull failed, or null if it succeeded. */
  error: unknown;
  /** Why the last download of offline data failed, or null if it succeeded. */
  downloadError: unknown;
}

export interface SyncLoop {
  /** Sends the items that are due and pulls. Resolves when both are done, and never rejects. */
  requestSync(): Promise<void>;
  /** Sends the items that are due, and pulls only after the last. */
  requestPush(): void;
  /** Resolves when the download of offline data has ended too. */
  waitUntilIdle(): Promise<void>;
  getStatus(): SyncStatus;
  subscribe(listener: () => void): () => void;
  stop(): Promise<void>;
}

/**
 * Runs one step at a time, so that none sees another half done: a queue item, a pull, or one
 * download of offline data. Items and pulls take turns, and downloads yield to both.
 */
export function startSyncLoop(
  context: SyncContext,
  networkMonitor: NetworkMonitor,
  onUser: (user: User) => void,
): SyncLoop {
  const listeners = new Set<() => void>();
  const syncWaiters: (() => void)[] = [];
  const unavailableIds = new Set<string>();
  const liveUpdates = new LiveUpdates(context.api, {
    onNewVersion: startRun,
    onReconnectDue: requestSync,
  });
  let status: SyncStatus = {
    isOnline: false,
    isSyncing: false,
    error: null,
    downloadError: null,
  };
  let activeRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let isPushRequested = false;
  let isPullRequested = false;
  let isDownloadDue = false;
  let isStopped = false;
  let wasReachable = false;

  const canSend = () => status.isOnline && !isStopped;
  const isPullDue = () => isPullRequested || liveUpdates.hasNewVersion();
  const isSyncDue = () => isPushRequested || isPullDue();

  function updateStatus(changes: Partial<SyncStatus>) {
    status = {...status, ...changes};
    listeners.forEach(listener => listener());
  }

  function schedulePoll(delayMs: number) {
    clearTimeout(pollTimer);
    pollTimer = canSend() ? setTimeout(requestSync, delayMs) : undefined;
  }

  function reportError(changes: Partial<SyncStatus>) {
    updateStatus(changes);
    schedulePoll(POLL_INTERVAL_AFTER_ERROR_MS);
  }

  async function fetchAccount() {
    const isReconnect = !wasReachable;
    wasReachable = false;
    const account = await context.api.getAccount();
    if (isReconnect) {
      await context.database.write(connection =>
        requeueMatchingItems(connection, ({failure}) =>
          CONNECTION_FAILURE_CODES.some(code => code === failure?.code),
        ),
      );
    }
    wasReachable = true;
    return account;
  }

  async function pullRecords() {
    isPullRequested = false;
    liveUpdates.clearAnnouncedVersions();
    try {
      const account = await fetchAccount();
      onUser(account.user);
      liveUpdates.recordAccount(account);
      if (canSend()) {
        liveUpdates.connect();
      }
      isDownloadDue = true;
      await pullAccount(context, account);
      updateStatus({error: null});
      schedulePoll(POLL_INTERVAL_MS);
    } catch (error) {
      reportError({error});
    }
  }

  async function pushItem(): Promise<PushResult> {
    isPushRequested = false;
    clearTimeout(retryTimer);
    try {
      const result = await processNextQueueItem(context, canSend);
      if (result.record) {
        liveUpdates.recordOwnWrite(result.record);
      }
      if (result.retryDelayMs && canSend()) {
        retryTimer = setTimeout(requestPush, result.retryDelayMs);
      }
      return result;
    } catch (error) {
      reportError({error});
      return {wasAttempted: false};
    }
  }

  async function syncRecords() {
    updateStatus({isSyncing: true});
    let hasPushedSincePull = false;
    while (canSend()) {
      const {wasAttempted} = await pushItem();
      hasPushedSincePull ||= wasAttempted;
      if (canSend() && (isPullDue() || (hasPushedSincePull && !wasAttempted))) {
        hasPushedSincePull = false;
        await pullRecords();
      } else if (!wasAttempted && !isPushRequested) {
        break;
      }
    }
    updateStatus({isSyncing: false});
    resolveSyncWaiters();
  }

  async function runDownloads() {
    const canContinue = () => canSend() && !isSyncDue();
    try {
      await downloadOfflineData(context, {canContinue, unavailableIds});
      isDownloadDue = !canContinue();
      updateStatus({downloadError: null});
    } catch (downloadError) {
      isDownloadDue = false;
      reportError({downloadError});
    }
  }

  function resolveSyncWaiters() {
    syncWaiters.splice(0).forEach(resolve => resolve());
  }

  async function runSteps() {
    do {
      await (isSyncDue() ? syncRecords() : runDownloads());
    } while (canSend() && (isSyncDue() || isDownloadDue));
    activeRun = null;
    resolveSyncWaiters();
  }

  function startRun() {
    if (canSend()) {
      activeRun ??= runSteps();
    }
  }

  function requestPush() {
    isPushRequested = true;
    startRun();
  }

  async function requestSync() {
    if (canSend()) {
      isPullRequested = true;
      startRun();
      await new Promise<void>(resolve => syncWaiters.push(resolve));
    }
  }

  const stopWatching = networkMonitor.watchConnection(isOnline => {
    wasReachable = false;
    // A socket does not survive a change of network, and may not report that it has died.
    liveUpdates.disconnect();
    updateStatus({isOnline});
    void requestSync();
  });

  return {
    requestSync,
    requestPush,
    waitUntilIdle: () => activeRun ?? Promise.resolve(),
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async stop() {
      isStopped = true;
      stopWatching();
      liveUpdates.disconnect();
      clearTimeout(retryTimer);
      clearTimeout(pollTimer);
      await activeRun;
    },
  };
}
