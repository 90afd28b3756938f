import {useEffect} from 'react';
import {useSessionLoad, type AsyncResult} from '../../hooks/useLiveQuery';
import {useSession} from '../../hooks/useSession';
import {ensureMediaFile} from '../../sync/media';
import type {Session} from '../../sync/session';

async function loadPhotoUri(session: Session, siteId: string, key: string) {
  const name = await ensureMediaFile(session, siteId, {key, kind: 'photo'});
  return session.fileStore.getUri(name);
}

/** Downloads the photo unless it is on the phone. A failed download repeats after the next sync. */
export function usePhotoUri(
  siteId: string,
  mediaKey: string,
): AsyncResult<string> {
  const {syncLoop} = useSession();
  const result = useSessionLoad(loadPhotoUri, siteId, mediaKey);
  const {error, retry} = result;
  useEffect(() => {
    if (!error) {
      return;
    }
    return syncLoop.subscribe(() => {
      const status = syncLoop.getStatus();
      if (status.isOnline && !status.isSyncing && !status.error) {
        retry();
      }
    });
  }, [syncLoop, error, retry]);
  return result;
}
