import {findPointContext} from '../database/tree';
import {getCaptureSettings, getMachineData} from '../domain/capture';
import type {Reading} from '../domain/records';
import {encodeSpectra, encodeWaveform} from '../signal/fileFormats';
import {createMediaFile} from '../sync/media';
import type {RecordWriter} from '../sync/recordWriter';
import type {Session} from '../sync/session';
import type {VibrationDraft} from './prepareVibrationReading';

async function rememberCaptureSettings(
  writer: RecordWriter,
  {reading, capture: {fmax, lines}}: VibrationDraft,
) {
  const context = await findPointContext(writer.connection, reading.pointId);
  if (context === null) {
    return;
  }
  const {point, asset} = context;
  const settings = getCaptureSettings(point, getMachineData(point, asset).rpm);
  if (settings.fmax !== fmax || settings.lines !== lines) {
    await writer.update('point', point.id, {fmax, lines});
  }
}

/** Writes the files first, so that a committed reading never names a missing file. */
export async function saveVibrationReading(
  session: Session,
  draft: VibrationDraft,
): Promise<Reading> {
  const {reading, capture, spectra} = draft;
  const [waveformKey, spectrumKey] = await Promise.all([
    createMediaFile(
      session,
      reading.siteId,
      'waveform',
      encodeWaveform(capture),
    ),
    createMediaFile(
      session,
      reading.siteId,
      'spectrum',
      encodeSpectra(spectra),
    ),
  ]);
  return session.commit(async writer => {
    await rememberCaptureSettings(writer, draft);
    return writer.create('reading', {...reading, waveformKey, spectrumKey});
  });
}
