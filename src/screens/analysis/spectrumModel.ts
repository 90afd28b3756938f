import max from 'lodash/max';
import type {Series} from '../../components/charts/paths';
import type {SpectrumKind} from '../../domain/records';
import {findPeaks, type Peak} from '../../signal/peaks';
import {OVERALL_MIN_FREQUENCY_HZ, type Spectra} from '../../signal/spectrum';
import {MIN_RESOLVED_LINE} from '../../signal/speed';

/** Below the cage frequency, which is the lowest of the usual fault frequencies. */
const NOISE_EDGE_ORDER = 0.35;
const PEAK_HALF_WIDTH_LINES = 2;
const MIN_PEAK_SHARE = 0.005;
const CONTENT_POWER_SHARE = 0.98;
const CONTENT_PEAK_SHARE = 0.1;
const CONTENT_MARGIN = 1.1;
const MIN_VISIBLE_ORDER = 10;
const RANGE_ENDS_HZ = [
  20, 50, 100, 200, 300, 400, 600, 1000, 1500, 2000, 3000, 5000,
];

/** One spectrum of a reading, prepared for display. */
export interface SpectrumModel {
  series: Series;
  fmax: number;
  /** By frequency. */
  peaks: Peak[];
  /** Integrating to velocity magnifies the sensor's noise below this frequency. */
  noiseEdgeHz: number;
  /** A round frequency below which the spectrum has its content. */
  contentEndHz: number;
}

export function getSeries(spectra: Spectra, kind: SpectrumKind): Series {
  return {values: spectra[kind], step: spectra.resolutionHz};
}

/** Returns a round frequency above both `contentHz` and the tenth order, at most `fmax`. */
export function getRangeEndHz(
  contentHz: number,
  fmax: number,
  rpm: number | null,
): number {
  const minEndHz =
    CONTENT_MARGIN *
    (Math.max(contentHz, (MIN_VISIBLE_ORDER * (rpm ?? 0)) / 60) || fmax);
  return Math.min(fmax, RANGE_ENDS_HZ.find(endHz => endHz >= minEndHz) ?? fmax);
}

/** Returns the frequency up to which the lines from `startHz` hold nearly all of their power. */
function getPowerEndHz({values, step}: Series, startHz: number): number {
  const firstLine = Math.ceil(startHz / step);
  let totalPower = 0;
  for (let line = firstLine; line < values.length; line++) {
    totalPower += values[line] * values[line];
  }
  let endLine = firstLine;
  for (let power = 0; power < CONTENT_POWER_SHARE * totalPower; endLine++) {
    power += values[endLine] * values[endLine];
  }
  return endLine * step;
}

function filterPeaks(peaks: Peak[], minShare: number): Peak[] {
  const minAmplitude = minShare * (max(peaks.map(peak => peak.amplitude)) ?? 0);
  return peaks.filter(peak => peak.amplitude >= minAmplitude);
}

export function createSpectrumModel(
  spectra: Spectra,
  kind: SpectrumKind,
  rpm: number | null,
): SpectrumModel {
  const series = getSeries(spectra, kind);
  const fmax = (series.values.length - 1) * series.step;
  const maxNoiseEdgeHz =
    kind === 'velocity'
      ? Math.min(
          OVERALL_MIN_FREQUENCY_HZ,
          (NOISE_EDGE_ORDER * (rpm ?? Infinity)) / 60,
        )
      : 0;
  // A resolved peak is vibration at any frequency, so the noise band ends before it.
  const peaks = filterPeaks(
    findPeaks(
      spectra,
      kind,
      Math.min(maxNoiseEdgeHz, MIN_RESOLVED_LINE * series.step),
    ),
    MIN_PEAK_SHARE,
  );
  const firstPeakHz = peaks.at(0)?.frequencyHz ?? Infinity;
  const noiseEdgeHz = Math.max(
    0,
    Math.min(maxNoiseEdgeHz, firstPeakHz - PEAK_HALF_WIDTH_LINES * series.step),
  );
  const contentHz = Math.max(
    // An envelope's noise spreads over all lines, so only its peaks count as content.
    kind === 'envelope' ? 0 : getPowerEndHz(series, noiseEdgeHz),
    filterPeaks(peaks, CONTENT_PEAK_SHARE).at(-1)?.frequencyHz ?? 0,
  );
  return {
    series,
    fmax,
    peaks,
    noiseEdgeHz,
    contentEndHz: getRangeEndHz(contentHz, fmax, rpm),
  };
}
