/** Reads a directory of recordings. docs/diagnostics.md describes its format. */
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {copyToBuffer} from '../src/domain/binary';
import type {CaptureSettings, Waveform} from '../src/domain/capture';
import type {Axis, Bearing} from '../src/domain/records';

export interface CorpusCase extends CaptureSettings {
  id: string;
  sampleRate: number;
  scale: number;
  axis: Axis;
  rpm: number | null;
  bearing: Bearing | null;
  dataset?: string;
  label?: {fault: string | null; component: string | null} | null;
  reference?: {overallVelocityRms: number};
  sequence?: {id: string; index: number; elapsedHours: number};
}

export function readCorpusCases(directory: string): CorpusCase[] {
  return JSON.parse(readFileSync(path.join(directory, 'cases.json'), 'utf8'));
}

export function readCorpusWaveform(
  directory: string,
  {id, sampleRate, scale}: CorpusCase,
): Waveform {
  const bytes = readFileSync(path.join(directory, 'samples', `${id}.i16`));
  return {sampleRate, scale, samples: new Int16Array(copyToBuffer(bytes, 0))};
}
