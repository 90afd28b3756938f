import round from 'lodash/round';
import seedrandom from 'seedrandom';
import type {Api} from '../../src/api/Api';
import {getCaptureSettings} from '../../src/domain/capture';
import type {NewReading} from '../../src/domain/reading';
import type {CreateBodies, ReadingFields} from '../../src/domain/records';
import {assessReading} from '../../src/operations/assessReading';
import {analyzeCapture} from '../../src/signal/analysis';
import {encodeSpectra, encodeWaveform} from '../../src/signal/fileFormats';
import {buildPointReading} from '../builders';
import {DEFAULT_BEARING, synthesizeMachine} from '../sensor/signals';
import {postMedia} from '../stack/accounts';
import type {DemoAsset} from './plant';

export interface MeasuredPoint {
  point: CreateBodies['point'];
  asset: DemoAsset;
  normalValue: number;
  /** The point's readings so far, newest first. */
  readings: NewReading[];
}

export interface Visit {
  takenAt: string;
  routeRunId: string;
  /** How far the faults have developed, from 0 to 1. */
  progress: number;
}

function getManualFields(
  {technique}: CreateBodies['point'],
  value: number,
): ReadingFields {
  switch (technique) {
    case 'visual':
      return {passed: true, condition: value};
    case 'lubrication':
      return {greaseGrams: value, oilType: 'Lithium complex NLGI 2'};
    case 'oil':
      return {
        waterPpm: value,
        viscosityCst: round(222 - value / 60, 1),
        isoCode: value > 400 ? '20/18/15' : '18/16/13',
      };
    default:
      return {};
  }
}

function createManualReading(
  {point, asset, normalValue}: MeasuredPoint,
  {progress, ...visit}: Visit,
) {
  const drift =
    ((asset.latestValues?.[point.name] ?? normalValue) - normalValue) *
    progress;
  const scatter =
    0.06 * normalValue * (seedrandom(point.id + visit.takenAt)() - 0.5);
  const hasDecimal =
    point.technique === 'temperature' || point.technique === 'process';
  const overall = round(normalValue + drift + scatter, hasDecimal ? 1 : 0);
  return buildPointReading(point, {
    ...visit,
    overall,
    fields: getManualFields(point, overall),
  });
}

async function createVibrationReading(
  api: Api,
  {point, asset, readings}: MeasuredPoint,
  {progress, ...visit}: Visit,
) {
  const {rpm = 0, fault} = asset;
  const settings = getCaptureSettings(point, rpm);
  const waveform = synthesizeMachine(
    {
      rpm,
      bearing: DEFAULT_BEARING,
      condition: fault?.condition ?? 'healthy',
      severity: (fault?.severity ?? 0) * progress,
      axis: point.axis,
      seed: `${asset.tagCode} ${point.name} ${progress} ${visit.routeRunId}`,
    },
    settings,
  );
  const capture = {
    ...waveform,
    ...settings,
    axis: point.axis,
    sensorId: 'TR-2041',
  };
  const {spectra, ...values} = analyzeCapture(capture, {
    nominalRpm: rpm,
    typedRpm: null,
  });
  const assessment = assessReading(
    {
      site: {diagnosticsEnabled: true},
      asset: {assetType: 'rotating', rpm, bearing: DEFAULT_BEARING},
      point,
    },
    {reading: values, waveform, spectra, history: {baseline: null, readings}},
  );
  const [waveformKey, spectrumKey] = await Promise.all([
    postMedia(api, point.siteId, encodeWaveform(waveform)),
    postMedia(api, point.siteId, encodeSpectra(spectra)),
  ]);
  const {sensorId, sampleRate} = capture;
  return buildPointReading(point, {
    ...visit,
    ...settings,
    ...values,
    ...assessment,
    assessedAt: visit.takenAt,
    sensorId,
    sampleRate,
    waveformKey,
    spectrumKey,
  });
}

/** Returns a reading whose files are on the server. Vibration values and findings come from the app's own code. */
export async function createDemoReading(
  api: Api,
  measuredPoint: MeasuredPoint,
  visit: Visit,
): Promise<NewReading> {
  return measuredPoint.point.technique === 'vibration'
    ? createVibrationReading(api, measuredPoint, visit)
    : createManualReading(measuredPoint, visit);
}
