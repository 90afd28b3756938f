import {useSyncExternalStore} from 'react';
import type {SyncStatus} from '../sync/syncLoop';
import {useSession} from './useSession';

export function useSyncStatus(): SyncStatus {
  const {syncLoop} = useSession();
  return useSyncExternalStore(syncLoop.subscribe, syncLoop.getStatus);
}
