/** Removes files from the phone. A file that a queue item names is never removed. */
import {eq, notInArray} from 'drizzle-orm';
import sumBy from 'lodash/sumBy';
import type {Connection} from '../database/database';
import {getFileSizeBytes, listRouteFiles} from '../database/offlineData';
import {mediaFiles, sites, syncQueue, type MediaFile} from '../database/schema';
import {getMediaFileName} from './media';
import {listReferencedMedia} from './references';
import type {SyncContext} from './SyncContext';

/** Unsynced files and route files do not count towards this limit. */
const MEDIA_CACHE_LIMIT_BYTES = 200_000_000;

async function omitQueuedFiles(connection: Connection, files: MediaFile[]) {
  if (files.length === 0) {
    return files;
  }
  const items = await connection
    .select({media: syncQueue.media})
    .from(syncQueue);
  const queuedKeys = new Set(
    items.flatMap(item => item.media.map(({key}) => key)),
  );
  return files.filter(({key}) => !queuedKeys.has(key));
}

async function listFilesOfLostSites(connection: Connection) {
  const siteIds = connection.select({id: sites.id}).from(sites);
  const files = await connection
    .select()
    .from(mediaFiles)
    .where(notInArray(mediaFiles.siteId, siteIds));
  return omitQueuedFiles(connection, files);
}

/** Returns the least recently used files beyond `limitBytes`. */
async function listExcessFiles(connection: Connection, limitBytes: number) {
  if ((await getFileSizeBytes(connection)) <= limitBytes) {
    return [];
  }
  const routeMedia = (await listRouteFiles(connection)).flatMap(
    listReferencedMedia,
  );
  const routeKeys = new Set(routeMedia.map(({key}) => key));
  const uploadedFiles = await connection
    .select()
    .from(mediaFiles)
    .where(eq(mediaFiles.isUploaded, true))
    .orderBy(mediaFiles.lastUsedAt);
  const cachedFiles = await omitQueuedFiles(
    connection,
    uploadedFiles.filter(({key}) => !routeKeys.has(key)),
  );
  const excessFiles: MediaFile[] = [];
  let sizeBytes = sumBy(cachedFiles, 'sizeBytes');
  for (const file of cachedFiles) {
    if (sizeBytes > limitBytes) {
      excessFiles.push(file);
      sizeBytes -= file.sizeBytes;
    }
  }
  return excessFiles;
}

async function removeFiles(
  {database, fileStore}: SyncContext,
  files: MediaFile[],
) {
  for (const file of files) {
    await database.write(connection =>
      connection.delete(mediaFiles).where(eq(mediaFiles.key, file.key)),
    );
    await fileStore.deleteFile(getMediaFileName(file));
  }
}

export async function trimMediaCache(
  context: SyncContext,
  limitBytes = MEDIA_CACHE_LIMIT_BYTES,
): Promise<void> {
  const {database} = context;
  await removeFiles(context, await database.read(listFilesOfLostSites));
  await removeFiles(
    context,
    await database.read(connection => listExcessFiles(connection, limitBytes)),
  );
}

/**
 * Removes what a crash, an abandoned form or a discarded item left behind.
 * Call it only while a session opens: later, a form may hold a file that no item names yet.
 */
export async function removeOrphanedFiles(context: SyncContext): Promise<void> {
  const {database, fileStore} = context;
  const storedNames = new Set(await fileStore.listFiles());
  const files = await database.read(connection =>
    connection.select().from(mediaFiles),
  );
  const unusedFiles = files.filter(
    file => !file.isUploaded || !storedNames.has(getMediaFileName(file)),
  );
  await removeFiles(
    context,
    await database.read(connection => omitQueuedFiles(connection, unusedFiles)),
  );
  const knownNames = new Set(files.map(getMediaFileName));
  for (const name of storedNames) {
    if (!knownNames.has(name)) {
      await fileStore.deleteFile(name);
    }
  }
}
