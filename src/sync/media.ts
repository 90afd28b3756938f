import {eq} from 'drizzle-orm';
import {v4 as createUuid} from 'uuid';
import {mediaFiles} from '../database/schema';
import type {MediaKind, MediaReference} from '../domain/records';
import type {SyncContext} from './SyncContext';

const FILE_TYPES: Record<MediaKind, {extension: string; mimeType: string}> = {
  photo: {extension: 'jpg', mimeType: 'image/jpeg'},
  waveform: {extension: 'trwf', mimeType: 'application/octet-stream'},
  spectrum: {extension: 'trsp', mimeType: 'application/octet-stream'},
};

export class MissingFileError extends Error {}

export function getMediaFileName({key, kind}: MediaReference): string {
  return `${key}.${FILE_TYPES[kind].extension}`;
}

async function storeFile(
  {fileStore, database, clock}: SyncContext,
  file: MediaReference & {siteId: string; isUploaded: boolean},
  bytes: Uint8Array,
) {
  await fileStore.writeFile(getMediaFileName(file), bytes);
  const lastUsedAt = clock.getTime().toISOString();
  await database.write(connection =>
    connection
      .insert(mediaFiles)
      .values({...file, sizeBytes: bytes.length, lastUsedAt})
      .onConflictDoNothing(),
  );
}

/** Writes a new file and returns its key. It is uploaded with the first record that names it. */
export async function createMediaFile(
  context: SyncContext,
  siteId: string,
  kind: MediaKind,
  bytes: Uint8Array,
): Promise<string> {
  const key = createUuid();
  await storeFile(context, {key, kind, siteId, isUploaded: false}, bytes);
  return key;
}

/** Downloads the file unless it is on the phone, and returns its name in the file store. */
export async function ensureMediaFile(
  context: SyncContext,
  siteId: string,
  media: MediaReference,
): Promise<string> {
  const name = getMediaFileName(media);
  if (!(await context.fileStore.hasFile(name))) {
    const bytes = await context.api.downloadMedia(media.key);
    await storeFile(context, {...media, siteId, isUploaded: true}, bytes);
  }
  return name;
}

export async function readMediaFile(
  context: SyncContext,
  siteId: string,
  media: MediaReference,
): Promise<Uint8Array> {
  return context.fileStore.readFile(
    await ensureMediaFile(context, siteId, media),
  );
}

/** Does nothing if the server already holds the file. */
export async function uploadMediaFile(
  {api, database, fileStore}: SyncContext,
  siteId: string,
  media: MediaReference,
): Promise<void> {
  const isThisFile = eq(mediaFiles.key, media.key);
  const [row] = await database.read(connection =>
    connection.select().from(mediaFiles).where(isThisFile),
  );
  if (!row || row.isUploaded) {
    return;
  }
  const name = getMediaFileName(media);
  // React Native reports a missing file as a network error, which would be retried.
  if (!(await fileStore.hasFile(name))) {
    throw new MissingFileError(`file ${name} is missing`);
  }
  const file = await fileStore.getUploadPart(
    name,
    FILE_TYPES[media.kind].mimeType,
  );
  await api.uploadMedia({key: media.key, siteId, file});
  await database.write(connection =>
    connection.update(mediaFiles).set({isUploaded: true}).where(isThisFile),
  );
}
