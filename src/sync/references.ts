import type {MediaKind, MediaReference} from '../domain/records';

const RECORD_ID_FIELDS = [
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

export function isMediaField(field: string): boolean {
  return field in MEDIA_KINDS_BY_FIELD;
}

/** Returns the files that a record or a request body refers to. */
export function listReferencedMedia(body: object): MediaReference[] {
  return Object.entries(body).flatMap(([field, key]) =>
    isMediaField(field) && key
      ? [{key, kind: MEDIA_KINDS_BY_FIELD[field]}]
      : [],
  );
}
