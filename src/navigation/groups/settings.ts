import type {Technique} from '../../domain/records';
import {AlarmDefaultScreen} from '../../screens/settings/AlarmDefaultScreen';
import {AlarmsScreen} from '../../screens/settings/AlarmsScreen';
import {PointLimitsScreen} from '../../screens/settings/PointLimitsScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import type {ScreenGroup} from '../types';

export type SettingsParams = {
  Settings: undefined;
  Alarms: undefined;
  AlarmDefault: {technique: Technique};
  PointLimits: {pointId: string};
};

export const SETTINGS_SCREENS: ScreenGroup<SettingsParams> = {
  Settings: SettingsScreen,
  Alarms: AlarmsScreen,
  AlarmDefault: AlarmDefaultScreen,
  PointLimits: PointLimitsScreen,
};
