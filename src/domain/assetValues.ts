/** The conversion between an asset and the values of its form. */
import {
  EMPTY_BEARING,
  getCompleteBearing,
  type PartialBearing,
} from './bearing';
import type {Node} from './records';

export type AssetFields = Pick<
  Node,
  | 'parentId'
  | 'name'
  | 'assetType'
  | 'criticality'
  | 'rpm'
  | 'tagCode'
  | 'bearing'
>;

export interface AssetValues extends Omit<AssetFields, 'tagCode' | 'bearing'> {
  tagCode: string;
  bearing: PartialBearing;
}

export const CRITICALITY_LEVELS = [1, 2, 3, 4, 5];

export const NEW_ASSET_FIELDS: AssetFields = {
  parentId: null,
  name: '',
  assetType: 'rotating',
  criticality: 3,
  rpm: null,
  tagCode: null,
  bearing: null,
};

export function getAssetValues(asset: AssetFields): AssetValues {
  return {
    parentId: asset.parentId,
    name: asset.name,
    assetType: asset.assetType,
    criticality: asset.criticality,
    rpm: asset.rpm,
    tagCode: asset.tagCode ?? '',
    bearing: asset.bearing ?? EMPTY_BEARING,
  };
}

/** A static asset keeps neither `rpm` nor `bearing`. */
export function getAssetFields(values: AssetValues): AssetFields {
  const isRotating = values.assetType === 'rotating';
  return {
    parentId: values.parentId,
    name: values.name.trim(),
    assetType: values.assetType,
    criticality: values.criticality,
    rpm: isRotating ? values.rpm : null,
    tagCode: values.tagCode.trim() || null,
    bearing: isRotating ? getCompleteBearing(values.bearing) : null,
  };
}
