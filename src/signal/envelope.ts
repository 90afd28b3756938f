import {computeFft, type ComplexArray} from './fft';

/**
 * Returns the magnitude of the analytic signal of bins `firstBin` to `lastBin`.
 * `transform` is the result of `computeRealFft`.
 */
export function computeEnvelope(
  transform: ComplexArray,
  firstBin: number,
  lastBin: number,
): Float64Array {
  const size = 2 * (transform.real.length - 1);
  const conjugate = {
    real: new Float64Array(size),
    imaginary: new Float64Array(size),
  };
  for (let bin = firstBin; bin <= lastBin; bin++) {
    conjugate.real[bin] = transform.real[bin];
    conjugate.imaginary[bin] = -transform.imaginary[bin];
  }
  // The forward transform of the conjugate has the magnitude of the inverse transform.
  const {real, imaginary} = computeFft(conjugate);
  return real.map(
    (value, index) => (2 * Math.hypot(value, imaginary[index])) / size,
  );
}
