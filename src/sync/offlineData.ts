/** Downloads what the phone needs offline beyond the tree. */
import {ApiError} from '../api/ApiError';
import {
  listIncompleteCursors,
  listMissingReadingIds,
  listMissingRouteFiles,
} from '../database/offlineData';
import {ensureMediaFile} from './media';
import {trimMediaCache} from './mediaCache';
import {ensureReading} from './olderReadings';
import {pullHistoryPage} from './pull';
import {listReferencedMedia} from './references';
import type {SyncContext} from './SyncContext';

export interface DownloadOptions {
  /** Checked before each request. The next call continues where this one stopped. */
  canContinue: () => boolean;
  /** The readings and files that the server refused, which are not requested again. */
  unavailableIds: Set<string>;
}

/**
 * Downloads each site's history, then the baseline and evidence readings, then the route files.
 * A server error in one of them does not hold back the others, and is thrown at the end.
 */
export async function downloadOfflineData(
  context: SyncContext,
  {canContinue, unavailableIds}: DownloadOptions,
): Promise<void> {
  const {database} = context;
  const serverErrors: ApiError[] = [];

  function collectServerError(error: unknown) {
    if (!(
      error instanceof ApiError &&
      (error.isRefusal || error.status === 500)
    )) {
      throw error;
    }
    serverErrors.push(error);
  }

  async function downloadItem(id: string, download: () => Promise<unknown>) {
    if (!canContinue() || unavailableIds.has(id)) {
      return;
    }
    await download().catch(error =>
      error instanceof ApiError && error.status === 404
        ? unavailableIds.add(id)
        : collectServerError(error),
    );
  }

  await trimMediaCache(context);
  for (let cursor of await database.read(listIncompleteCursors)) {
    try {
      while (!cursor.isHistoryLoaded && canContinue()) {
        cursor = await pullHistoryPage(context, cursor);
      }
    } catch (error) {
      collectServerError(error);
    }
  }
  for (const id of await database.read(listMissingReadingIds)) {
    await downloadItem(id, () => ensureReading(context, id));
  }
  for (const files of await database.read(listMissingRouteFiles)) {
    for (const media of listReferencedMedia(files)) {
      await downloadItem(media.key, () =>
        ensureMediaFile(context, files.siteId, media),
      );
    }
  }
  if (serverErrors.length > 0) {
    throw serverErrors[0];
  }
}
