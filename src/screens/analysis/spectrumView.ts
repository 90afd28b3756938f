import range from 'lodash/range';
import type {SpectrumMarker} from '../../components/charts/SpectrumChart';
import type {Bearing} from '../../domain/records';

const CONTENT_POWER_SHARE = 0.98;
const MIN_VISIBLE_ORDER = 10;
const RANGE_ENDS_HZ = [100, 200, 400, 600, 1000, 2000, 3000, 5000];

export function listMarkers(
  rpm: number | null,
  bearing: Bearing | null,
): SpectrumMarker[] {
  if (rpm === null) {
    return [];
  }
  const speedHz = rpm / 60;
  const orderMarkers = range(1, 4).map(order => ({
    kind: 'order' as const,
    label: `${order}×`,
    frequencyHz: order * speedHz,
  }));
  const bearingMarkers = (['bpfo', 'bpfi'] as const).flatMap(name =>
    bearing
      ? [
          {
            kind: 'bearing' as const,
            label: name.toUpperCase(),
            frequencyHz: bearing[name] * speedHz,
          },
        ]
      : [],
  );
  return [...orderMarkers, ...bearingMarkers];
}

/** Returns a round frequency below which the spectrum has nearly all of its power. */
export function getContentMaxHz(
  amplitudes: Float64Array,
  resolutionHz: number,
  rpm: number | null,
): number {
  const totalPower = amplitudes.reduce((sum, value) => sum + value ** 2, 0);
  let power = 0;
  const lastLine = amplitudes.findIndex(value => {
    power += value ** 2;
    return power >= CONTENT_POWER_SHARE * totalPower;
  });
  const contentHz = Math.max(
    lastLine * resolutionHz * 1.1,
    (MIN_VISIBLE_ORDER * (rpm ?? 0)) / 60,
  );
  const fmax = (amplitudes.length - 1) * resolutionHz;
  return Math.min(
    fmax,
    RANGE_ENDS_HZ.find(endHz => endHz >= contentHz) ?? fmax,
  );
}
