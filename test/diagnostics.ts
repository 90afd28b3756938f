/** Synthetic readings of a machine at 1480 RPM, for the tests of the diagnostic rules. */
import seedrandom from 'seedrandom';
import {
  addNoise,
  DEFAULT_BEARING,
  quantize,
  sumTones,
} from '../dev/sensor/signals';
import {diagnoseReading} from '../src/diagnostics/diagnoseReading';
import {getSampleRate} from '../src/domain/capture';
import {analyzeCapture} from '../src/signal/analysis';

const RPM = 1480;
const RINGING_SAMPLE_COUNT = 40;

export const SPEED_HZ = RPM / 60;

/** Returns a tone at `order` times the shaft's speed. `velocity` is in mm/s RMS. */
export function createTone(order, velocity) {
  return {frequencyHz: order * SPEED_HZ, velocity};
}

/** Returns impacts of `peakG` that repeat at `order` times the shaft's speed, for 2 s. */
export function createPeriodicImpacts(order, peakG) {
  const random = seedrandom('slip');
  const rateHz = order * SPEED_HZ;
  return Array.from({length: 2 * rateHz}, (_, index) => ({
    timeS: (index + 0.02 * random()) / rateHz,
    peakG,
  }));
}

/** Returns 60 impacts of `peakG` at random times within 2 s. */
export function createRandomImpacts(peakG) {
  const random = seedrandom('impacts');
  return Array.from({length: 60}, () => ({timeS: 2 * random(), peakG}));
}

function addImpacts(signal, impacts, sampleRate) {
  for (const {timeS, peakG} of impacts) {
    const start = Math.ceil(timeS * sampleRate);
    const end = Math.min(signal.length, start + RINGING_SAMPLE_COUNT);
    for (let index = start; index < end; index++) {
      // Rings at a quarter of the sample rate, which is 64 % of Fmax.
      const age = index - timeS * sampleRate;
      signal[index] +=
        peakG * Math.exp(-age / 4) * Math.sin((Math.PI / 2) * age);
    }
  }
}

export function createCapture({
  tones = [],
  impacts = [],
  noiseG = 0.03,
  fmax = 2000,
  lines = 1600,
  axis = 'H',
} = {}) {
  const settings = {fmax, lines};
  const signal = sumTones(tones, settings);
  addImpacts(signal, impacts, getSampleRate(settings));
  addNoise(signal, noiseG, settings, seedrandom('noise'));
  return {
    ...quantize(signal, settings),
    ...settings,
    axis,
    sensorId: 'TR-2041',
  };
}

/** Returns the assessed reading, which can be passed on as `baseline` or among `readings`. */
export function assessSignal({
  rpm = RPM,
  bearing = DEFAULT_BEARING,
  warnLimit = null,
  baseline = null,
  readings = [],
  ...signal
} = {}) {
  const waveform = createCapture(signal);
  const analysis = analyzeCapture(waveform, {nominalRpm: rpm, typedRpm: null});
  const {diagnoses, skippedChecks} = diagnoseReading({
    ...analysis,
    waveform,
    speedHz: analysis.metrics.rpm / 60,
    axis: waveform.axis,
    bearing,
    warnLimit,
    history: {baseline, readings},
  });
  const findings = diagnoses.map(diagnosis => ({
    ...diagnosis,
    dismissedAt: null,
  }));
  return {...waveform, ...analysis, findings, skippedChecks};
}

/** Returns "finding", "pattern" or "none". */
export function getVerdict(fault, options) {
  const finding = assessSignal(options).findings.find(
    item => item.fault === fault,
  );
  if (!finding) {
    return 'none';
  }
  return finding.confidence >= 0.5 ? 'finding' : 'pattern';
}

/** Returns the bearing finding with a confidence of 0.5 or more, if there is one. */
export function findBearingFinding(options) {
  return assessSignal(options).findings.find(
    ({fault, confidence}) => fault === 'bearing' && confidence >= 0.5,
  );
}
