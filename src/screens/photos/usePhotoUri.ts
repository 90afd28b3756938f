import {useSessionLoad, type AsyncResult} from '../../hooks/useLiveQuery';
import {useRetryAfterSync} from '../../hooks/useRetryAfterSync';
import {ensureMediaFile} from '../../sync/media';
import type {Session} from '../../sync/session';

async function loadPhotoUri(session: Session, siteId: string, key: string) {
  const name = await ensureMediaFile(session, siteId, {key, kind: 'photo'});
  return session.fileStore.getUri(name);
}

/** Downloads the photo unless it is on the phone. */
export function usePhotoUri(
  siteId: string,
  mediaKey: string,
): AsyncResult<string> {
  const result = useSessionLoad(loadPhotoUri, siteId, mediaKey);
  useRetryAfterSync(result);
  return result;
}
