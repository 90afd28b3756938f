import {SyncScreen} from '../../screens/sync/SyncScreen';
import type {ScreenGroup} from '../types';

export type SyncParams = {
  Sync: undefined;
};

export const SYNC_SCREENS: ScreenGroup<SyncParams> = {Sync: SyncScreen};
