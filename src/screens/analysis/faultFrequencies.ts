import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import type {ChartMarker} from '../../components/charts/ChartMarkers';
import type {MachineData} from '../../domain/capture';
import type {Finding} from '../../domain/records';

const MATCH_TOLERANCE = 0.02;
/** At high orders, 2 % would cover much of the gap between two shaft harmonics. */
const MAX_SHAFT_ORDER_ERROR = 0.1;
const SHAFT_MARKER_COUNT = 3;

/** A base frequency and its harmonics. */
export type FrequencyFamily = 'speed' | 'bpfo' | 'bpfi' | 'bsf' | 'ftf';

const HARMONIC_COUNTS: Record<FrequencyFamily, number> = {
  speed: 10,
  bpfo: 6,
  bpfi: 6,
  bsf: 6,
  ftf: 2,
};
const COMPONENT_FAMILIES = {outer: 'bpfo', inner: 'bpfi', ball: 'bsf'} as const;

export interface FaultFrequency {
  family: FrequencyFamily;
  harmonic: number;
  frequencyHz: number;
  /** "2×", "BPFO" or "2×BPFO". */
  name: string;
}

function getHarmonicName(family: FrequencyFamily, harmonic: number): string {
  const baseName = family === 'speed' ? '' : family.toUpperCase();
  return harmonic === 1 && baseName ? baseName : `${harmonic}×${baseName}`;
}

export function listFaultFrequencies({
  rpm,
  bearing,
}: MachineData): FaultFrequency[] {
  if (rpm === null) {
    return [];
  }
  return (Object.keys(HARMONIC_COUNTS) as FrequencyFamily[]).flatMap(family => {
    const order = family === 'speed' ? 1 : bearing?.[family];
    return order
      ? range(1, HARMONIC_COUNTS[family] + 1).map(harmonic => ({
          family,
          harmonic,
          frequencyHz: (harmonic * order * rpm) / 60,
          name: getHarmonicName(family, harmonic),
        }))
      : [];
  });
}

/** Returns the closest of `candidates` within 2 % of `frequencyHz`. */
export function findMatch(
  frequencyHz: number,
  candidates: FaultFrequency[],
): FaultFrequency | undefined {
  const getError = (candidate: FaultFrequency) =>
    Math.abs(frequencyHz / candidate.frequencyHz - 1);
  const getTolerance = ({family, harmonic}: FaultFrequency) =>
    family === 'speed'
      ? Math.min(MATCH_TOLERANCE, MAX_SHAFT_ORDER_ERROR / harmonic)
      : MATCH_TOLERANCE;
  return minBy(
    candidates.filter(
      candidate => getError(candidate) <= getTolerance(candidate),
    ),
    getError,
  );
}

/** Returns the markers of `families`, in the order in which their labels get space. */
export function listMarkers(
  faultFrequencies: FaultFrequency[],
  families: FrequencyFamily[],
): ChartMarker[] {
  const hasOneBearingFamily =
    families.filter(family => family !== 'speed').length === 1;
  const shown = faultFrequencies.filter(
    ({family, harmonic}) =>
      families.includes(family) &&
      (family !== 'speed' || harmonic <= SHAFT_MARKER_COUNT),
  );
  return sortBy(shown, ({family, harmonic}) =>
    family === 'speed' ? 0 : harmonic,
  ).map(({family, harmonic, frequencyHz, name}) => ({
    value: frequencyHz,
    label:
      family !== 'speed' && harmonic > 1 && hasOneBearingFamily
        ? String(harmonic)
        : name,
    color: family === 'speed' ? 'orderMarker' : 'bearingMarker',
  }));
}

/** Returns running speed, and the bearing frequency that `finding` is about, by default BPFO. */
export function getMarkerFamilies(
  finding: Pick<Finding, 'component'> | undefined,
): FrequencyFamily[] {
  return ['speed', COMPONENT_FAMILIES[finding?.component ?? 'outer']];
}
