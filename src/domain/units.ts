import round from 'lodash/round';
import type {UnitPreferences} from './preferences';
import type {Technique} from './records';
import {getReadingStatus, mapLimits, type Limits} from './status';

const MM_PER_INCH = 25.4;
const MAX_EXTRA_DECIMALS = 6;

/** The stored unit of each technique. A process point names its own. */
export const STORED_UNITS: Record<Technique, string> = {
  vibration: 'mm/s',
  temperature: '°C',
  visual: '',
  process: '',
  lubrication: 'g',
  oil: 'ppm',
};

/** How values of one stored unit are shown and typed. */
export interface DisplayUnit {
  symbol: string;
  /** Null shows a value with the decimals that it has. */
  decimals: number | null;
  toDisplay: (storedValue: number) => number;
  toStored: (displayValue: number) => number;
}

export function createPlainUnit(
  symbol: string,
  decimals: number | null = null,
): DisplayUnit {
  return {
    symbol,
    decimals,
    toDisplay: value => value,
    toStored: value => value,
  };
}

const CONVERTIBLE_UNITS = {
  'mm/s': createPlainUnit('mm/s', 2),
  'in/s': {
    symbol: 'in/s',
    decimals: 3,
    toDisplay: value => value / MM_PER_INCH,
    toStored: value => round(value * MM_PER_INCH, 9),
  },
  '°C': createPlainUnit('°C', 1),
  '°F': {
    symbol: '°F',
    decimals: 1,
    toDisplay: value => value * 1.8 + 32,
    toStored: value => round((value - 32) / 1.8, 9),
  },
} satisfies Record<string, DisplayUnit>;

export function getDisplayUnit(
  {technique, unit}: {technique: Technique; unit: string},
  preferences: UnitPreferences,
): DisplayUnit {
  switch (technique) {
    case 'vibration':
      return CONVERTIBLE_UNITS[preferences.velocityUnit];
    case 'temperature':
      return CONVERTIBLE_UNITS[preferences.temperatureUnit];
    default:
      return createPlainUnit(unit);
  }
}

/** Returns the fewest decimals at which the rounded `storedValue` keeps its status. */
export function getDisplayDecimals(
  storedValue: number,
  unit: DisplayUnit,
  limits: Limits,
): number | null {
  if (unit.decimals === null) {
    return null;
  }
  const status = getReadingStatus(storedValue, limits);
  const displayValue = unit.toDisplay(storedValue);
  const displayLimits = mapLimits(limits, limit =>
    round(unit.toDisplay(limit), MAX_EXTRA_DECIMALS),
  );
  const maxDecimals = unit.decimals + MAX_EXTRA_DECIMALS;
  let decimals = unit.decimals;
  while (
    decimals < maxDecimals &&
    getReadingStatus(round(displayValue, decimals), displayLimits) !== status
  ) {
    decimals += 1;
  }
  return decimals;
}
