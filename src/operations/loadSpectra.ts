import type {Reading} from '../domain/records';
import {decodeSpectra} from '../signal/fileFormats';
import type {Spectra} from '../signal/spectrum';
import {readMediaFile} from '../sync/media';
import {ensureReading} from '../sync/olderReadings';
import type {SyncContext} from '../sync/SyncContext';

export interface ReadingSpectra {
  reading: Reading;
  spectra: Spectra;
}

/** Downloads what is not on the phone. Returns null for a deleted reading or one without a spectrum. */
export async function loadSpectra(
  context: SyncContext,
  readingId: string | null,
): Promise<ReadingSpectra | null> {
  const reading =
    readingId === null ? null : await ensureReading(context, readingId);
  if (!reading?.spectrumKey || reading.deletedAt !== null) {
    return null;
  }
  const bytes = await readMediaFile(context, reading.siteId, {
    key: reading.spectrumKey,
    kind: 'spectrum',
  });
  return {reading, spectra: decodeSpectra(bytes)};
}

/** Returns the spectra that could be loaded, in the order of `readingIds`. */
export async function loadAvailableSpectra(
  context: SyncContext,
  readingIds: string[],
): Promise<ReadingSpectra[]> {
  const results = await Promise.allSettled(
    readingIds.map(id => loadSpectra(context, id)),
  );
  return results.flatMap(
    result => (result.status === 'fulfilled' && result.value) || [],
  );
}
