import type {ScreenGroup} from '../types';

export type AssetParams = {
  AssetDetail: {assetId: string};
  AssetForm: {assetId?: string; parentId?: string};
  PointForm: {pointId: string} | {assetId: string};
};

export const ASSET_SCREENS: ScreenGroup<AssetParams> = {};
