import {eq} from 'drizzle-orm';
import {v4 as createUuid} from 'uuid';
import {mediaFiles, type MediaFile} from '../database/schema';
import type {MediaKind, MediaReference} from '../domain/records';
import type {SyncContext} from './SyncContext';

const FILE_TYPES: Record<MediaKind, {extension: string; mimeType: string}> = {
  photo: {extension: 'jpg', mimeType: 'image/jpeg'},
  waveform: {extension: 'trwf', mimeType: 'application/octet-stream'},
  spectrum: {extension: 'trsp', mimeType: 'application/octet-stream'},
};

// Eviction needs only a rough order, so most reads of a file cost no write.
const USE_TIME_RESOLUTION_MS = 3_600_000;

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

async function findFileRow({database}: SyncContext, key: string) {
  const [row] = await database.read(connection =>
    connection.select().from(mediaFiles).where(eq(mediaFiles.key, key)),
  );
  return row ?? null;
}

function updateFileRow(
  {database}: SyncContext,
  key: string,
  changes: Partial<MediaFile>,
) {
  return database.write(connection =>
    connection.update(mediaFiles).set(changes).where(eq(mediaFiles.key, key)),
  );
}

async function recordFileUse(context: SyncContext, key: string) {
  const row = await findFileRow(context, key);
  const time = context.clock.getTime();
  if (
    row &&
    time.getTime() - Date.parse(row.lastUsedAt) > USE_TIME_RESOLUTION_MS
  ) {
    // A full disk must not stop the file from opening.
    await updateFileRow(context, key, {lastUsedAt: time.toISOString()}).catch(
      () => {},
    );
  }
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
  if (await context.fileStore.hasFile(name)) {
    await recordFileUse(context, media.key);
  } else {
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

export async function uploadMediaFile(
  context: SyncContext,
  siteId: string,
  media: MediaReference,
): Promise<void> {
  const {api, fileStore} = context;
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
  await updateFileRow(context, media.key, {isUploaded: true});
}

/** Uploads the file if it was created on this phone and has not been uploaded yet. */
export async function ensureMediaUploaded(
  context: SyncContext,
  siteId: string,
  media: MediaReference,
): Promise<void> {
  if ((await findFileRow(context, media.key))?.isUploaded === false) {
    await uploadMediaFile(context, siteId, media);
  }
}
