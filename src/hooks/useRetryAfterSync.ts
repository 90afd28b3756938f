import {useEffect} from 'react';
import type {AsyncResult} from './useLiveQuery';
import {useSession} from './useSession';

/** Repeats a failed download each time that a sync reaches the server. */
export function useRetryAfterSync({error, retry}: AsyncResult<unknown>): void {
  const {syncLoop} = useSession();
  useEffect(() => {
    if (!error) {
      return;
    }
    let wasSyncing = syncLoop.getStatus().isSyncing;
    return syncLoop.subscribe(() => {
      const status = syncLoop.getStatus();
      if (wasSyncing && !status.isSyncing && !status.error) {
        retry();
      }
      wasSyncing = status.isSyncing;
    });
  }, [syncLoop, error, retry]);
}
