import type {ScreenGroup} from '../types';

export type TransferParams = {
  ImportRegister: undefined;
  /** Without an id, the scope is the selected site. */
  Export: {assetId?: string; pointId?: string};
  Report: undefined;
};

export const TRANSFER_SCREENS: ScreenGroup<TransferParams> = {};
