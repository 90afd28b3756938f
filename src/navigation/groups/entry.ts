import type {ScreenGroup} from '../types';

export type EntryParams = {
  ManualEntry: {pointId: string};
  OffRoute: undefined;
};

export const ENTRY_SCREENS: ScreenGroup<EntryParams> = {};
