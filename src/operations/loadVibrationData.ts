import type {Waveform} from '../domain/capture';
import type {Reading} from '../domain/records';
import {decodeSpectra, decodeWaveform} from '../signal/fileFormats';
import type {Spectra} from '../signal/spectrum';
import {readMediaFile} from '../sync/media';
import type {SyncContext} from '../sync/SyncContext';

export interface VibrationData {
  waveform: Waveform;
  spectra: Spectra;
}

export type VibrationKeys = Pick<
  Reading,
  'siteId' | 'waveformKey' | 'spectrumKey'
>;

/** Downloads the files that are not on the phone. Returns null for a reading without files. */
export async function loadVibrationData(
  context: SyncContext,
  {siteId, waveformKey, spectrumKey}: VibrationKeys,
): Promise<VibrationData | null> {
  if (waveformKey === null || spectrumKey === null) {
    return null;
  }
  const [waveformBytes, spectrumBytes] = await Promise.all([
    readMediaFile(context, siteId, {key: waveformKey, kind: 'waveform'}),
    readMediaFile(context, siteId, {key: spectrumKey, kind: 'spectrum'}),
  ]);
  return {
    waveform: decodeWaveform(waveformBytes),
    spectra: decodeSpectra(spectrumBytes),
  };
}
