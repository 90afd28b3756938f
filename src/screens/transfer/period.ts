import {subDays} from 'date-fns/subDays';

const PRESET_DAY_COUNTS = {week: 7, month: 30, quarter: 90, year: 365};

// The server's earliest date.
const FIRST_DAY = new Date(1970, 0, 1);

export type PeriodPreset = keyof typeof PRESET_DAY_COUNTS | 'all';

/** Both days are included. `preset` is null once the user has picked a date. */
export interface Period {
  preset: PeriodPreset | null;
  start: Date;
  end: Date;
}

export function createPeriod(preset: PeriodPreset, today: Date): Period {
  const start =
    preset === 'all'
      ? FIRST_DAY
      : subDays(today, PRESET_DAY_COUNTS[preset] - 1);
  return {preset, start, end: today};
}
