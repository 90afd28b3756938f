import type {ScreenGroup} from '../types';

export type SyncParams = {
  Sync: undefined;
};

export const SYNC_SCREENS: ScreenGroup<SyncParams> = {};
