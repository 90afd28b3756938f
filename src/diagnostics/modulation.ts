/** Measures how strongly each repetition rate modulates a capture, whatever its level. */
import {computeEnvelope, type Band} from '../signal/envelope';
import {
  computeMagnitudes,
  computeRealFft,
  createComplexArray,
  type ComplexArray,
} from '../signal/fft';
import {
  computeMedian,
  computeRunningMedian,
  subtractMean,
} from '../signal/statistics';

/** Zero padding gives two values a line, so that a rate between two lines is not missed. */
export const VALUES_PER_LINE = 2;

// As shares of Fmax. The lowest tenth holds the shaft's own harmonics.
const BANDS = [
  [0.1, 0.55],
  [0.55, 1],
];
const FLOOR_HALF_WIDTH_LINES = 50;
const MAX_WHITENED_MAGNITUDE = 3;

// A local median scatters by this factor, so only a higher one shows a raised floor.
const LOCAL_FLOOR_MARGIN = 1.2;

// Above this signal-to-noise ratio a level grows logarithmically, so several harmonics outweigh one.
const COMPRESSION_KNEE = 12;

/**
 * Divides each bin by the noise floor and caps the result, keeping its phase. Impacts then
 * add up over the whole band, and neither a resonance nor a gear tone dominates it.
 */
function whitenTransform(transform: ComplexArray, lines: number): ComplexArray {
  const magnitudes = computeMagnitudes(transform, lines + 1);
  const floors = computeRunningMedian(magnitudes, FLOOR_HALF_WIDTH_LINES);
  const {real, imaginary} = createComplexArray(transform.real.length);
  for (let bin = 1; bin <= lines; bin++) {
    const divisor = Math.max(
      floors[bin],
      magnitudes[bin] / MAX_WHITENED_MAGNITUDE,
    );
    real[bin] = transform.real[bin] / divisor;
    imaginary[bin] = transform.imaginary[bin] / divisor;
  }
  return {real, imaginary};
}

/** Returns the spectrum of the band's envelope, scaled so that white noise gives a flat one. */
function computeEnvelopeSpectrum(whitened: ComplexArray, band: Band) {
  const sampleCount = (whitened.real.length - 1) / 2;
  const padded = new Float64Array(VALUES_PER_LINE * sampleCount);
  padded.set(subtractMean(computeEnvelope(whitened, band, sampleCount)));
  const amplitudes = computeMagnitudes(computeRealFft(padded));
  // Rate k arises from the pairs of bins that lie k apart, whose number falls linearly.
  const bandWidth = VALUES_PER_LINE * (band.lastBin - band.firstBin + 1);
  for (let index = 0; index < amplitudes.length; index++) {
    amplitudes[index] /= Math.sqrt(1 - index / bandWidth);
  }
  return amplitudes;
}

function compressPower(power: number): number {
  return COMPRESSION_KNEE * Math.log1p(power / COMPRESSION_KNEE);
}

/**
 * Returns a level for each rate: about 0 for noise, and above 3 for a visible peak. Index k
 * lies at line k / `VALUES_PER_LINE`. `transform` is the capture's real FFT.
 */
export function computeModulationLevels(
  transform: ComplexArray,
  lines: number,
): Float64Array {
  const whitened = whitenTransform(transform, lines);
  const spectra = BANDS.map(([startShare, endShare]) =>
    computeEnvelopeSpectrum(whitened, {
      firstBin: Math.round(startShare * lines),
      lastBin: Math.round(endShare * lines) - 1,
    }),
  );
  const levels = new Float64Array(spectra[0].length);
  const noiseLevel = compressPower(1);
  for (const amplitudes of spectra) {
    // The median of all rates is the steadier estimate, but a single knock raises the low rates.
    const globalFloor = computeMedian(amplitudes);
    const localFloors = computeRunningMedian(
      amplitudes,
      VALUES_PER_LINE * FLOOR_HALF_WIDTH_LINES,
    );
    for (let index = 0; index < levels.length; index++) {
      const ratio =
        amplitudes[index] /
        Math.max(globalFloor, localFloors[index] / LOCAL_FLOOR_MARGIN);
      // The median power of noise is ln 2 times its mean power.
      const power = Math.LN2 * ratio * ratio;
      levels[index] += (compressPower(power) - noiseLevel) / BANDS.length;
    }
  }
  return levels;
}
