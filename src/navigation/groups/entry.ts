import {AdHocPointScreen} from '../../screens/entry/AdHocPointScreen';
import {ManualEntryScreen} from '../../screens/entry/ManualEntryScreen';
import {OffRouteScreen} from '../../screens/entry/OffRouteScreen';
import type {ScreenGroup} from '../types';

export type EntryParams = {
  ManualEntry: {pointId: string};
  OffRoute: undefined;
  AdHocPoint: {assetId: string};
};

export const ENTRY_SCREENS: ScreenGroup<EntryParams> = {
  ManualEntry: ManualEntryScreen,
  OffRoute: OffRouteScreen,
  AdHocPoint: AdHocPointScreen,
};
