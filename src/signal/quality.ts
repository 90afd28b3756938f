import type {QualityFlag, VibrationMetrics} from '../domain/records';
import {
  computeBandRms,
  OVERALL_MIN_FREQUENCY_HZ,
  type Spectra,
} from './spectrum';
import {MIN_RESOLVED_LINE} from './speed';
import {computeExtent} from './statistics';

const FULL_SCALE_COUNT = 32767;
const MAX_FLAT_RANGE_COUNTS = 2;
const MAX_STOPPED_VELOCITY = 0.15;
const MAX_STOPPED_ACCELERATION_G = 0.01;
const SKI_SLOPE_LAST_LINE = 2;
const MIN_SKI_SLOPE_VELOCITY = 5;
const MIN_SKI_SLOPE_RATIO = 3;

// At a fine resolution, even the few mg of a sound sensor's drift integrate to 10 mm/s.
const MIN_SKI_SLOPE_ACCELERATION_G = 0.02;

interface QualityInput {
  samples: Int16Array;
  spectra: Spectra;
  overall: number;
  metrics: VibrationMetrics;
}

/** A settling or loosely mounted sensor drifts, which integrates to a huge velocity near 0 Hz. */
function hasSkiSlope({velocity, acceleration, resolutionHz}: Spectra): boolean {
  const edgeHz = SKI_SLOPE_LAST_LINE * resolutionHz;
  const driftG = computeBandRms(acceleration, resolutionHz, 0, edgeHz);
  const slope = computeBandRms(velocity, resolutionHz, 0, edgeHz);
  const remainder = computeBandRms(
    velocity,
    resolutionHz,
    edgeHz + resolutionHz,
  );
  return (
    driftG >= MIN_SKI_SLOPE_ACCELERATION_G &&
    slope >= MIN_SKI_SLOPE_VELOCITY &&
    slope >= MIN_SKI_SLOPE_RATIO * remainder
  );
}

export function getQualityFlags({
  samples,
  spectra,
  overall,
  metrics,
}: QualityInput): QualityFlag[] {
  const {min: minCount, max: maxCount} = computeExtent(samples);
  if (maxCount - minCount <= MAX_FLAT_RANGE_COUNTS) {
    return ['flat'];
  }
  const flags: QualityFlag[] = [];
  if (Math.max(maxCount, -minCount) >= FULL_SCALE_COUNT) {
    flags.push('clipped');
  }
  const isSpeedUnresolved =
    metrics.rpm !== null &&
    metrics.rpm / 60 <= MIN_RESOLVED_LINE * spectra.resolutionHz;
  if (isSpeedUnresolved) {
    flags.push('low_resolution');
  } else if (hasSkiSlope(spectra)) {
    flags.push('ski_slope');
  }
  if (
    metrics.rpm !== null &&
    overall <= MAX_STOPPED_VELOCITY &&
    metrics.accelerationRms <= MAX_STOPPED_ACCELERATION_G
  ) {
    flags.push('machine_stopped');
  }
  return flags;
}

/** True if the overall value leaves out the vibration at running speed. */
export function isSpeedOutsideOverallBand(rpm: number, fmax: number): boolean {
  return rpm / 60 < OVERALL_MIN_FREQUENCY_HZ || rpm / 60 > fmax;
}
