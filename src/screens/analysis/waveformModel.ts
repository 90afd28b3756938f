import {getIndexRange, type Series} from '../../components/charts/paths';
import {fitInterval, type Interval} from '../../components/charts/viewport';
import type {Waveform} from '../../domain/capture';
import {getAcceleration} from '../../signal/spectrum';

const VISIBLE_REVOLUTION_COUNT = 6;
const MIN_VISIBLE_SAMPLE_COUNT = 128;
const STATIC_VISIBLE_SAMPLE_COUNT = 1024;
const MIN_PEAK_SHARE = 0.5;
/** An impact rings for several cycles, which count as one peak. */
const RINGING_DURATION_MS = 3;

/** A waveform prepared for display, in g over ms. */
export interface WaveformModel {
  series: Series;
  boundsMs: Interval;
  /** A few revolutions around the largest sample, which is short enough to tell impacts apart. */
  defaultIntervalMs: Interval;
  largestIndex: number;
  /** The sample of each impact or crest that reaches half of the largest sample. */
  peakIndexes: number[];
}

/** Returns the index of the sample with the largest magnitude inside `intervalMs`. */
export function findLargestIndex(series: Series, intervalMs: Interval): number {
  const {values} = series;
  const [firstIndex, lastIndex] = getIndexRange(series, intervalMs);
  let largestIndex = Math.min(firstIndex, values.length - 1);
  for (let index = firstIndex; index <= lastIndex; index++) {
    if (Math.abs(values[index]) > Math.abs(values[largestIndex])) {
      largestIndex = index;
    }
  }
  return largestIndex;
}

function listPeakIndexes(
  {values, step}: Series,
  largestIndex: number,
): number[] {
  const peakIndexes: number[] = [];
  const maxGap = Math.max(2, RINGING_DURATION_MS / step);
  let previousIndex = -Infinity;
  for (let index = 0; index < values.length; index++) {
    // Dividing by the signed sample keeps to its polarity, so a sine has one peak per period.
    const share = values[index] / values[largestIndex];
    if (share >= MIN_PEAK_SHARE) {
      const last = peakIndexes.length - 1;
      if (index - previousIndex > maxGap) {
        peakIndexes.push(index);
      } else if (share > values[peakIndexes[last]] / values[largestIndex]) {
        peakIndexes[last] = index;
      }
      previousIndex = index;
    }
  }
  return peakIndexes;
}

export function createWaveformModel(
  waveform: Waveform,
  rpm: number | null,
): WaveformModel {
  const series = {
    values: getAcceleration(waveform),
    step: 1000 / waveform.sampleRate,
  };
  const boundsMs: Interval = [0, series.values.length * series.step];
  const largestIndex = findLargestIndex(series, boundsMs);
  const spanMs =
    rpm === null
      ? STATIC_VISIBLE_SAMPLE_COUNT * series.step
      : Math.max(
          (VISIBLE_REVOLUTION_COUNT * 60_000) / rpm,
          MIN_VISIBLE_SAMPLE_COUNT * series.step,
        );
  return {
    series,
    boundsMs,
    defaultIntervalMs: fitInterval(
      largestIndex * series.step - spanMs / 2,
      spanMs,
      boundsMs,
    ),
    largestIndex,
    peakIndexes: listPeakIndexes(series, largestIndex),
  };
}
