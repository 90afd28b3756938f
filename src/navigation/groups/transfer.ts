import {ExportScreen} from '../../screens/transfer/ExportScreen';
import {ImportRegisterScreen} from '../../screens/transfer/ImportRegisterScreen';
import {ReportScreen} from '../../screens/transfer/ReportScreen';
import type {ScreenGroup} from '../types';

export type TransferParams = {
  ImportRegister: undefined;
  /** Without an id, the scope is the selected site. */
  Export: {assetId?: string; pointId?: string};
  Report: undefined;
};

export const TRANSFER_SCREENS: ScreenGroup<TransferParams> = {
  ImportRegister: ImportRegisterScreen,
  Export: ExportScreen,
  Report: ReportScreen,
};
