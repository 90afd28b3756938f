import {computeEnvelope, getEnvelopeBand} from '../signal/envelope';
import type {ComplexArray} from '../signal/fft';
import type {Spectra} from '../signal/spectrum';

// Leaves out the capture's faded ends.
const EDGE_SHARE = 0.02;

/** A narrow-band signal's kurtosis is 1.5 times that of its envelope about zero. */
function getSignalKurtosis(envelope: Float64Array): number {
  const {length} = envelope;
  let powerSum = 0;
  let squaredPowerSum = 0;
  for (let index = 0; index < length; index++) {
    const power = envelope[index] * envelope[index];
    powerSum += power;
    squaredPowerSum += power * power;
  }
  return powerSum === 0 ? 0 : (1.5 * length * squaredPowerSum) / powerSum ** 2;
}

/**
 * Returns the kurtosis above 500 Hz, which is 3 for noise and more for impacts. It is the
 * lower value of the capture's two halves, so that a single knock does not count.
 */
export function computeKurtosis(
  transform: ComplexArray,
  {acceleration, resolutionHz}: Spectra,
): number {
  const sampleCount = transform.real.length - 1;
  const band = getEnvelopeBand(acceleration.length - 1, resolutionHz);
  const envelope = computeEnvelope(transform, band, sampleCount);
  const edgeCount = Math.ceil(EDGE_SHARE * sampleCount);
  return Math.min(
    getSignalKurtosis(envelope.subarray(edgeCount, sampleCount / 2)),
    getSignalKurtosis(envelope.subarray(sampleCount / 2, -edgeCount)),
  );
}
