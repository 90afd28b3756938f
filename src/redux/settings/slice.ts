import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  Language,
  ThemePreference,
  UnitPreferences,
} from '../../domain/preferences';

export interface RememberedSensor {
  deviceId: string;
  name: string;
}

export interface SettingsState extends UnitPreferences {
  /** Null follows the device. */
  language: Language | null;
  theme: ThemePreference;
  lastVibrationSensor: RememberedSensor | null;
  lastThermometer: RememberedSensor | null;
  savesGoodCaptures: boolean;
}

const initialState: SettingsState = {
  velocityUnit: 'mm/s',
  temperatureUnit: '°C',
  language: null,
  theme: 'system',
  lastVibrationSensor: null,
  lastThermometer: null,
  savesGoodCaptures: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings(state, {payload}: PayloadAction<Partial<SettingsState>>) {
      return {...state, ...payload};
    },
  },
});

export const {updateSettings} = settingsSlice.actions;
