import {AssetDetailScreen} from '../../screens/assets/AssetDetailScreen';
import {AssetFormScreen} from '../../screens/assets/AssetFormScreen';
import {DuplicateAssetScreen} from '../../screens/assets/DuplicateAssetScreen';
import {PointFormScreen} from '../../screens/assets/PointFormScreen';
import {MoveScreen} from '../../screens/tree/MoveScreen';
import type {ScreenGroup} from '../types';

export type AssetParams = {
  AssetDetail: {assetId: string};
  AssetForm: {assetId?: string; parentId?: string};
  DuplicateAsset: {assetId: string};
  PointForm: {pointId: string} | {assetId: string};
  Move: {entity: 'node' | 'point'; id: string};
};

export const ASSET_SCREENS: ScreenGroup<AssetParams> = {
  AssetDetail: AssetDetailScreen,
  AssetForm: AssetFormScreen,
  DuplicateAsset: DuplicateAssetScreen,
  PointForm: PointFormScreen,
  Move: MoveScreen,
};
