import type {MediaKind, MediaReference} from '../domain/records';

const RECORD_ID_FIELDS = [
  'siteId',
  'parentId',
  'assetId',
  'pointId',
  'pointIds',
  'routeId',
  'routeRunId',
  'readingId',
  'baselineReadingId',
  'actionId',
];

const MEDIA_KINDS_BY_FIELD: Record<string, MediaKind> = {
  waveformKey: 'waveform',
  spectrumKey: 'spectrum',
  photoKey: 'photo',
  mediaKey: 'photo',
};

/** Returns the ids of the records that a record or a request body refers to. */
export function listReferencedIds(body: object): string[] {
  return Object.entries(body).flatMap(([field, value]) =>
    RECORD_ID_FIELDS.includes(field) ? (value ?? []) : [],
  );
}

/** Returns the files that a record or a request body refers to. */
export function listReferencedMedia(body: object): MediaReference[] {
  return Object.entries(body).flatMap(([field, key]) =>
    field in MEDIA_KINDS_BY_FIELD && key
      ? [{key, kind: MEDIA_KINDS_BY_FIELD[field]}]
      : [],
  );
}
