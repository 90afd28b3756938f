/** Synthetic acceleration signals of machines, in the sensor's format. */
import seedrandom from 'seedrandom';
import {
  getSampleCount,
  getSampleRate,
  type CaptureSettings,
  type Waveform,
} from '../../src/domain/capture';
import type {Axis, Bearing} from '../../src/domain/records';
import {convertToVelocity} from '../../src/signal/spectrum';

const FULL_SCALE_G = 16;
const SCALE = FULL_SCALE_G / 32768;
const GRAVITY_G = 1;
const RESONANCE_HZ = 1450;
const RESONANCE_DECAY_PER_S = 700;
const IMPACT_DURATION_S = 0.01;
const SLIP_SHARE = 0.01;
const NOISE_CORNER_HZ = 20;

export const SINE_FREQUENCY_HZ = 24.67;
export const DEFAULT_BEARING: Bearing = {
  bpfo: 3.5848,
  bpfi: 5.4152,
  bsf: 2.3567,
  ftf: 0.3983,
};

export const MACHINE_CONDITIONS = [
  'healthy',
  'imbalance',
  'misalignment',
  'looseness',
  'outerRace',
  'innerRace',
  'stopped',
] as const;
export type MachineCondition = (typeof MACHINE_CONDITIONS)[number];

export interface Tone {
  frequencyHz: number;
  /** mm/s RMS. */
  velocity: number;
}

export interface Machine {
  rpm: number;
  bearing: Bearing;
  condition: MachineCondition;
  /** 0 is healthy, and 1 is a fault near 7.5 mm/s. */
  severity: number;
  axis: Axis;
  seed: string;
}

/** Velocities at 1×, 2×, … of shaft speed that each fault adds at severity 1. */
const FAULT_HARMONICS: Partial<Record<MachineCondition, number[]>> = {
  imbalance: [7.3],
  misalignment: [2.6, 5, 1],
  looseness: [2.8, 3, 2.8, 2.2, 1.9, 1.4, 1, 0.7],
  outerRace: [3.2, 0.8],
  innerRace: [2.6, 0.6],
};
/** The tone at 6× is the vane pass of a pump or fan. */
const HEALTHY_HARMONICS = [1, 0.35, 0.08, 0, 0, 0.85];
const DEFECT_HARMONICS = [3.9, 2.5, 1.9, 1.2];

export function quantize(
  signal: Float64Array,
  settings: CaptureSettings,
): Waveform {
  const samples = Int16Array.from(signal, value =>
    Math.max(-32768, Math.min(32767, Math.round((value + GRAVITY_G) / SCALE))),
  );
  return {samples, scale: SCALE, sampleRate: getSampleRate(settings)};
}

/** Tones above Fmax are left out, as the sensor's anti-aliasing filter does. */
export function sumTones(
  tones: Tone[],
  settings: CaptureSettings,
): Float64Array {
  const signal = new Float64Array(getSampleCount(settings));
  for (const {frequencyHz, velocity} of tones.filter(
    tone => tone.frequencyHz <= settings.fmax,
  )) {
    const peakG = (Math.SQRT2 * velocity) / convertToVelocity(1, frequencyHz);
    const step = (2 * Math.PI * frequencyHz) / getSampleRate(settings);
    for (let index = 0; index < signal.length; index++) {
      signal[index] += peakG * Math.sin(step * index + frequencyHz);
    }
  }
  return signal;
}

/** Returns `tones` on top of gravity, without noise. */
export function synthesizeTones(
  tones: Tone[],
  settings: CaptureSettings,
): Waveform {
  return quantize(sumTones(tones, settings), settings);
}

/** Adds the ringing of each ball that hits the defect. An inner-race defect turns through the load zone. */
function addImpacts(
  signal: Float64Array,
  machine: Machine,
  defectHz: number,
  settings: CaptureSettings,
  random: () => number,
) {
  const sampleRate = getSampleRate(settings);
  const resonanceHz = Math.min(RESONANCE_HZ, 0.75 * settings.fmax);
  for (
    let impactIndex = 0;
    impactIndex / defectHz < signal.length / sampleRate;
    impactIndex++
  ) {
    const startS = (impactIndex + SLIP_SHARE * random()) / defectHz;
    const load =
      machine.condition === 'innerRace'
        ? 0.6 + 0.4 * Math.cos((2 * Math.PI * startS * machine.rpm) / 60)
        : 1;
    const endIndex = Math.min(
      signal.length,
      (startS + IMPACT_DURATION_S) * sampleRate,
    );
    for (
      let index = Math.ceil(startS * sampleRate);
      index < endIndex;
      index++
    ) {
      const elapsedS = index / sampleRate - startS;
      signal[index] +=
        1.6 *
        machine.severity *
        load *
        Math.exp(-RESONANCE_DECAY_PER_S * elapsedS) *
        Math.sin(2 * Math.PI * resonanceHz * elapsedS);
    }
  }
}

/** Adds noise that falls off below 20 Hz. White noise would integrate to a spike near 0 Hz. */
export function addNoise(
  signal: Float64Array,
  rmsG: number,
  settings: CaptureSettings,
  random: () => number,
): void {
  const smoothing =
    1 - Math.exp((-2 * Math.PI * NOISE_CORNER_HZ) / getSampleRate(settings));
  // Two first-order high-pass filters, each of which subtracts a moving average.
  let firstAverage = 0;
  let secondAverage = 0;
  for (let index = 0; index < signal.length; index++) {
    // The sum of three uniform numbers is close to normally distributed.
    const white = 2 * rmsG * (random() + random() + random() - 1.5);
    firstAverage += smoothing * (white - firstAverage);
    const filtered = white - firstAverage;
    secondAverage += smoothing * (filtered - secondAverage);
    signal[index] += filtered - secondAverage;
  }
}

export function synthesizeMachine(
  machine: Machine,
  settings: CaptureSettings,
): Waveform {
  const {condition, severity, bearing, axis} = machine;
  const random = seedrandom(machine.seed);
  const speedHz = machine.rpm / 60;
  const axisGain = axis === 'A' && condition !== 'misalignment' ? 0.5 : 1;
  const createHarmonics = (
    baseHz: number,
    velocities: number[],
    gain: number,
  ) =>
    velocities.map((velocity, index) => ({
      frequencyHz: baseHz * (index + 1),
      velocity: velocity * gain * axisGain * (0.96 + 0.08 * random()),
    }));
  const defectOrder = {outerRace: bearing.bpfo, innerRace: bearing.bpfi}[
    condition as string
  ];
  const tones = [
    ...createHarmonics(speedHz, HEALTHY_HARMONICS, 1),
    ...createHarmonics(speedHz, FAULT_HARMONICS[condition] ?? [], severity),
    ...(defectOrder
      ? createHarmonics(defectOrder * speedHz, DEFECT_HARMONICS, severity ** 2)
      : []),
  ];
  const signal = sumTones(condition === 'stopped' ? [] : tones, settings);
  if (defectOrder) {
    addImpacts(signal, machine, defectOrder * speedHz, settings, random);
  }
  const wear = condition === 'healthy' ? 0 : severity;
  const noiseG = condition === 'stopped' ? 0.002 : 0.035 * (1 + 0.3 * wear);
  addNoise(signal, noiseG, settings, random);
  return quantize(signal, settings);
}
