import type {Capture} from '../domain/capture';
import type {QualityFlag, VibrationMetrics} from '../domain/records';
import {computeEnvelope, computeTaperedFft, getEnvelopeBand} from './envelope';
import {getQualityFlags} from './quality';
import {
  computeAmplitudeSpectrum,
  computeBandRms,
  convertToVelocity,
  getAcceleration,
  OVERALL_MIN_FREQUENCY_HZ,
  type Spectra,
} from './spectrum';
import {findFirstOrderPeak, resolveSpeed, type SpeedInput} from './speed';
import {
  computeAbsolutePeak,
  computeMedian,
  computeRms,
  subtractMean,
} from './statistics';

const ISO_BAND_MAX_FREQUENCY_HZ = 1000;

export interface CaptureAnalysis {
  spectra: Spectra;
  /** RMS velocity from 10 Hz to Fmax, in mm/s. */
  overall: number;
  metrics: VibrationMetrics;
  qualityFlags: QualityFlag[];
}

/** Returns the 1× peak's velocity, or the line at running speed if there is no peak. */
function getFirstOrderVelocity(spectra: Spectra, rpm: number): number | null {
  const speedHz = rpm / 60;
  const peak = findFirstOrderPeak(spectra, speedHz);
  const line = Math.round(speedHz / spectra.resolutionHz);
  return peak?.amplitude ?? spectra.velocity.at(line) ?? null;
}

export function analyzeCapture(
  capture: Capture,
  speedInput: SpeedInput,
): CaptureAnalysis {
  const {lines, samples} = capture;
  const resolutionHz = capture.fmax / lines;
  const signal = getAcceleration(capture);
  const envelope = subtractMean(
    computeEnvelope(
      computeTaperedFft(signal),
      getEnvelopeBand(lines, resolutionHz),
      signal.length,
    ),
  );
  const acceleration = computeAmplitudeSpectrum(signal, lines);
  const velocity = acceleration.map((amplitude, line) =>
    convertToVelocity(amplitude, line * resolutionHz),
  );
  const spectra: Spectra = {
    resolutionHz,
    velocity,
    acceleration,
    envelope: computeAmplitudeSpectrum(envelope, lines),
  };

  const overall = computeBandRms(
    velocity,
    resolutionHz,
    OVERALL_MIN_FREQUENCY_HZ,
  );
  const speed = resolveSpeed(spectra, speedInput);
  const accelerationRms = computeRms(signal);
  const accelerationPeak = computeAbsolutePeak(signal);
  const metrics: VibrationMetrics = {
    ...speed,
    accelerationRms,
    accelerationPeak,
    crestFactor: accelerationRms === 0 ? 0 : accelerationPeak / accelerationRms,
    envelopeRms: computeRms(envelope),
    noiseFloor: computeMedian(acceleration),
    firstOrderVelocity:
      speed.rpm === null ? null : getFirstOrderVelocity(spectra, speed.rpm),
    isoBandVelocity: computeBandRms(
      velocity,
      resolutionHz,
      OVERALL_MIN_FREQUENCY_HZ,
      ISO_BAND_MAX_FREQUENCY_HZ,
    ),
  };
  const qualityFlags = getQualityFlags({samples, spectra, overall, metrics});
  return {spectra, overall, metrics, qualityFlags};
}
