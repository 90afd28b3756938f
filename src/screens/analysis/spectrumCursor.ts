import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import type {SpectrumValue} from '../../components/charts/SpectrumChart';
import type {SpectrumModel} from './spectrumModel';

const HARMONIC_COUNT = 12;
const SIDEBAND_COUNT = 4;

/** With sidebands, the distance from `centerHz` to the cursor is their spacing. */
export type CursorMode =
  | {kind: 'single'}
  | {kind: 'harmonics'}
  | {kind: 'sidebands'; centerHz: number};

/** Returns the nearest peak within `toleranceHz`, or else the nearest line. */
export function snapCursor(
  {peaks, series: {values, step}}: SpectrumModel,
  frequencyHz: number,
  toleranceHz: number,
): SpectrumValue {
  const getDistanceHz = (peak: SpectrumValue) =>
    Math.abs(peak.frequencyHz - frequencyHz);
  const peak = minBy(peaks, getDistanceHz);
  if (peak && getDistanceHz(peak) <= Math.max(toleranceHz, step)) {
    return peak;
  }
  const line = clamp(Math.round(frequencyHz / step), 1, values.length - 1);
  return {frequencyHz: line * step, amplitude: values[line]};
}

/** Returns exactly `frequencyHz`, with the amplitude of the peak or line there. */
export function getSpectrumValue(
  model: SpectrumModel,
  frequencyHz: number,
): SpectrumValue {
  return {frequencyHz, amplitude: snapCursor(model, frequencyHz, 0).amplitude};
}

export function findLargestPeak(peaks: SpectrumValue[]): SpectrumValue | null {
  return maxBy(peaks, 'amplitude') ?? null;
}

export function findAdjacentPeaks(
  peaks: SpectrumValue[],
  frequencyHz: number,
): {previous?: SpectrumValue; next?: SpectrumValue} {
  return {
    previous: peaks.findLast(peak => peak.frequencyHz < frequencyHz),
    next: peaks.find(peak => peak.frequencyHz > frequencyHz),
  };
}

function listSecondaryFrequencies(
  cursorHz: number,
  mode: CursorMode,
): number[] {
  switch (mode.kind) {
    case 'single':
      return [];
    case 'harmonics':
      return range(2, HARMONIC_COUNT + 1).map(harmonic => harmonic * cursorHz);
    case 'sidebands':
      return (
        range(-SIDEBAND_COUNT, SIDEBAND_COUNT + 1)
          // Sideband 1 is the cursor itself.
          .filter(sideband => sideband !== 1)
          .map(
            sideband => mode.centerHz + sideband * (cursorHz - mode.centerHz),
          )
      );
  }
}

/** Returns the harmonics or sidebands of the cursor that lie within the spectrum. */
export function listSecondaryCursors(
  model: SpectrumModel,
  cursorHz: number,
  mode: CursorMode,
): SpectrumValue[] {
  return listSecondaryFrequencies(cursorHz, mode)
    .filter(frequencyHz => frequencyHz > 0 && frequencyHz <= model.fmax)
    .map(frequencyHz => getSpectrumValue(model, frequencyHz));
}
