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
export function getLocalNoiseFloor(
  amplitudes: Float64Array,
  line: number,
): number {
  return computeMedian(
    amplitudes.subarray(
      Math.max(1, line - NOISE_FLOOR_HALF_WIDTH_LINES),
      line + NOISE_FLOOR_HALF_WIDTH_LINES + 1,
    ),
  );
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
    const prominence = height / getLocalNoiseFloor(amplitudes, line);
    const tone = interpolateTone(amplitudes, line);
    const frequencyHz = tone.position * resolutionHz;
    if (
      prominence >= MIN_PROMINENCE &&
      frequencyHz >= minHz &&
      frequencyHz <= maxHz
    ) {
      const amplitude =
        kind === 'velocity'
          ? convertToVelocity(tone.amplitude, frequencyHz)
          : tone.amplitude;
      peaks.push({frequencyHz, amplitude, prominence});
    }
  }
  return peaks;
}
