export const LANGUAGES = ['en', 'es', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export type ThemePreference = 'system' | 'light' | 'dark';

export interface UnitPreferences {
  velocityUnit: 'mm/s' | 'in/s';
  temperatureUnit: '°C' | '°F';
}
