import {subDays} from 'date-fns/subDays';
import {buildPointReading} from '../../dev/builders';
import {DEFAULT_BEARING, synthesizeMachine} from '../../dev/sensor/signals';
import {postMedia, postRecord} from '../../dev/stack/accounts';
import type {Api} from '../../src/api/Api';
import type {CaptureSettings} from '../../src/domain/capture';
import type {NewReading} from '../../src/domain/reading';
import type {CreateBodies} from '../../src/domain/records';
import {analyzeCapture} from '../../src/signal/analysis';
import {encodeSpectra, encodeWaveform} from '../../src/signal/fileFormats';

const RPM = 1480;

interface HistoryEntry {
  ageDays: number;
  /** Of an outer-race fault. */
  severity: number;
  fmax?: CaptureSettings['fmax'];
  overrides?: Partial<NewReading>;
}

/** Posts one vibration reading with its files for each of `entries`. */
export async function postVibrationHistory(
  api: Api,
  point: CreateBodies['point'],
  entries: HistoryEntry[],
): Promise<NewReading[]> {
  const readings = [];
  for (const {ageDays, severity, fmax = 2000, overrides} of entries) {
    const settings: CaptureSettings = {fmax, lines: 1600};
    const waveform = synthesizeMachine(
      {
        rpm: RPM,
        bearing: DEFAULT_BEARING,
        condition: 'outerRace',
        severity,
        axis: 'H',
        seed: String(ageDays),
      },
      settings,
    );
    const {spectra, overall, metrics} = analyzeCapture(
      {...waveform, ...settings, axis: 'H', sensorId: 'TR-2041'},
      {nominalRpm: RPM, typedRpm: null},
    );
    const reading = buildPointReading(point, {
      ...settings,
      overall,
      metrics,
      takenAt: subDays(new Date(), ageDays).toISOString(),
      offRoute: false,
      sensorId: 'TR-2041',
      sampleRate: waveform.sampleRate,
      waveformKey: await postMedia(api, point.siteId, encodeWaveform(waveform)),
      spectrumKey: await postMedia(api, point.siteId, encodeSpectra(spectra)),
      ...overrides,
    });
    readings.push(await postRecord(api, 'reading', reading));
  }
  return readings;
}
