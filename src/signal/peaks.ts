import maxBy from 'lodash/maxBy';
import type {SpectrumKind} from '../domain/records';
import {convertToVelocity, type Spectra} from './spectrum';
import {computeMedian} from './statistics';

const NOISE_FLOOR_HALF_WIDTH_LINES = 20;
const MIN_PROMINENCE = 5;

export interface Peak {
  frequencyHz: number;
  /** RMS, in the unit of the peak's spectrum. */
  amplitude: number;
  /** The peak's line divided by the local noise floor. */
  prominence: number;
}

/** Returns the median of the 41 lines around `line`. */
function getLocalNoiseFloor(amplitudes: Float64Array, line: number): number {
  return computeMedian(
    amplitudes.subarray(
      Math.max(1, line - NOISE_FLOOR_HALF_WIDTH_LINES),
      line + NOISE_FLOOR_HALF_WIDTH_LINES + 1,
    ),
  );
}

/** True if `line` reaches 5 times its local noise floor. Counting gives that without a sort. */
function isProminent(amplitudes: Float64Array, line: number): boolean {
  const maxFloor = amplitudes[line] / MIN_PROMINENCE;
  const start = Math.max(1, line - NOISE_FLOOR_HALF_WIDTH_LINES);
  const end = Math.min(
    amplitudes.length,
    line + NOISE_FLOOR_HALF_WIDTH_LINES + 1,
  );
  let remainingCount = Math.ceil((end - start) / 2);
  for (let index = start; index < end && remainingCount > 0; index++) {
    if (amplitudes[index] > maxFloor) {
      remainingCount -= 1;
    }
  }
  return remainingCount > 0;
}

/** Returns the position in lines and the amplitude of the Hann-windowed tone at `line`. */
function interpolateTone(amplitudes: Float64Array, line: number) {
  const [left, center, right] = amplitudes.subarray(line - 1, line + 2);
  const offset = (2 * (right - left)) / (left + 2 * center + right);
  const angle = Math.PI * offset;
  const gain = offset === 0 ? 1 : Math.sin(angle) / (angle * (1 - offset ** 2));
  return {position: line + offset, amplitude: center / gain};
}

/** Returns the interpolated peaks that stand clear of the noise floor, by frequency. */
export function findPeaks(
  spectra: Spectra,
  kind: SpectrumKind,
  minHz = 0,
  maxHz = Infinity,
): Peak[] {
  // Dividing by frequency skews a peak's shape, so velocity peaks are found in acceleration.
  const amplitudes = spectra[kind === 'velocity' ? 'acceleration' : kind];
  const {resolutionHz} = spectra;
  const firstLine = Math.max(2, Math.floor(minHz / resolutionHz));
  const lastLine = Math.min(
    amplitudes.length - 2,
    Math.ceil(maxHz / resolutionHz),
  );
  const peaks: Peak[] = [];
  for (let line = firstLine; line <= lastLine; line++) {
    const height = amplitudes[line];
    if (height <= amplitudes[line - 1] || height < amplitudes[line + 1]) {
      continue;
    }
    if (!isProminent(amplitudes, line)) {
      continue;
    }
    const tone = interpolateTone(amplitudes, line);
    const frequencyHz = tone.position * resolutionHz;
    if (frequencyHz >= minHz && frequencyHz <= maxHz) {
      const prominence = height / getLocalNoiseFloor(amplitudes, line);
      const amplitude =
        kind === 'velocity'
          ? convertToVelocity(tone.amplitude, frequencyHz)
          : tone.amplitude;
      peaks.push({frequencyHz, amplitude, prominence});
    }
  }
  return peaks;
}

/** Returns the largest velocity peak within the share `tolerance`, or half a line, of `frequencyHz`. */
export function findPeakNear(
  spectra: Spectra,
  frequencyHz: number,
  tolerance: number,
): Peak | undefined {
  const toleranceHz = Math.max(
    frequencyHz * tolerance,
    spectra.resolutionHz / 2,
  );
  return maxBy(
    findPeaks(
      spectra,
      'velocity',
      frequencyHz - toleranceHz,
      frequencyHz + toleranceHz,
    ),
    'amplitude',
  );
}
