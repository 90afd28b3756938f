import {
  computeFft,
  computeMagnitudes,
  computeRealFft,
  createComplexArray,
  type ComplexArray,
} from './fft';

const TAPER_SHARE = 0.01;

const ENVELOPE_MIN_FREQUENCY_HZ = 500;

/** Bins `firstBin` to `lastBin` of a transform, both included. */
export interface Band {
  firstBin: number;
  lastBin: number;
}

/**
 * Returns the transform of `signal` with its first and last 1 % faded. Without that, the
 * step between the two ends would show in every envelope as an impact.
 */
export function computeTaperedFft(signal: Float64Array): ComplexArray {
  const tapered = signal.slice();
  const taperLength = Math.floor(signal.length * TAPER_SHARE);
  for (let index = 0; index < taperLength; index++) {
    const gain = 0.5 - 0.5 * Math.cos((Math.PI * (index + 0.5)) / taperLength);
    tapered[index] *= gain;
    tapered[signal.length - 1 - index] *= gain;
  }
  return computeRealFft(tapered);
}

/** Returns the band from 500 Hz to Fmax. */
export function getEnvelopeBand(lines: number, resolutionHz: number): Band {
  const firstBin = Math.ceil(ENVELOPE_MIN_FREQUENCY_HZ / resolutionHz);
  return {firstBin, lastBin: lines};
}

/**
 * Returns the magnitude of the analytic signal of `band`, at `sampleCount` instants of the
 * capture. `transform` is the result of a real FFT. `sampleCount` is a power of two that
 * holds the band: shifting the band to 0 Hz leaves its envelope unchanged.
 */
export function computeEnvelope(
  transform: ComplexArray,
  {firstBin, lastBin}: Band,
  sampleCount: number,
): Float64Array {
  const {real, imaginary} = transform;
  const gain = 1 / (real.length - 1);
  const conjugate = createComplexArray(sampleCount);
  for (let bin = firstBin; bin <= lastBin; bin++) {
    conjugate.real[bin - firstBin] = gain * real[bin];
    conjugate.imaginary[bin - firstBin] = -gain * imaginary[bin];
  }
  // The forward transform of the conjugate has the magnitude of the inverse transform.
  return computeMagnitudes(computeFft(conjugate));
}
