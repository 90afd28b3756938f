import type {ScreenGroup} from '../types';

export type SettingsParams = {
  Settings: undefined;
  Alarms: undefined;
  PointLimits: {pointId: string};
};

export const SETTINGS_SCREENS: ScreenGroup<SettingsParams> = {};
