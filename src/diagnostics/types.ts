import type {Waveform} from '../domain/capture';
import type {FindingCode} from '../domain/findings';
import type {
  Axis,
  Bearing,
  Finding,
  QualityFlag,
  Reading,
  SkippedCheck,
  VibrationMetrics,
} from '../domain/records';
import type {Spectra} from '../signal/spectrum';

export type EarlierReading = Pick<
  Reading,
  'fmax' | 'lines' | 'metrics' | 'qualityFlags' | 'skippedChecks'
> & {
  findings: Pick<
    Finding,
    'stage' | 'component' | 'confidence' | 'dismissedAt'
  >[];
};

export interface History {
  baseline: EarlierReading | null;
  /** The point's counted readings before the assessed one, newest first. */
  readings: EarlierReading[];
}

/** One vibration reading of a rotating machine, with what is known about its point. */
export interface DiagnosticInput {
  waveform: Waveform;
  spectra: Spectra;
  overall: number;
  metrics: VibrationMetrics;
  qualityFlags: QualityFlag[];
  speedHz: number;
  axis: Axis;
  bearing: Bearing | null;
  warnLimit: number | null;
  history: History;
}

/** A rule's result, before it is stored as a finding. `parameters` are rounded for display. */
export interface Diagnosis extends Omit<
  Finding,
  'id' | 'code' | 'text' | 'dismissedAt'
> {
  code: FindingCode;
}

export interface Assessment {
  diagnoses: Diagnosis[];
  skippedChecks: SkippedCheck[];
}
