/** The rules across fields of the asset, point and limit forms. Each field checks its own value. */
import type {ValidationErrors} from 'final-form';
import type {TFunction} from 'i18next';
import type {AssetValues} from '../../domain/assetValues';
import {listMissingOrders, type PartialBearing} from '../../domain/bearing';
import {listLimitConflicts, pickLimits} from '../../domain/limits';
import type {PointValues} from '../../domain/pointValues';
import type {Technique} from '../../domain/records';
import type {Limits} from '../../domain/status';

function validateBearing(t: TFunction, bearing: PartialBearing) {
  return Object.fromEntries(
    listMissingOrders(bearing).map(name => [name, t('assets.orderMissing')]),
  );
}

/** Marks both limits of a conflict, since the user may have edited either. */
export function validateLimits(
  t: TFunction,
  values: Limits,
  technique: Technique,
): ValidationErrors {
  return Object.fromEntries(
    listLimitConflicts(pickLimits(values, technique)).flatMap(
      ({lower, upper}) => [
        [lower, t('assets.mustBeBelow', {limit: t(`common.limit.${upper}`)})],
        [upper, t('assets.mustBeAbove', {limit: t(`common.limit.${lower}`)})],
      ],
    ),
  );
}

/** `tagCodeOwner` is another asset of the site that has the typed tag code. */
export function validateAsset(
  t: TFunction,
  values: AssetValues,
  tagCodeOwner: {name: string} | null,
): ValidationErrors {
  return {
    tagCode: tagCodeOwner
      ? t('assets.tagCodeInUse', {name: tagCodeOwner.name})
      : undefined,
    bearing:
      values.assetType === 'rotating'
        ? validateBearing(t, values.bearing)
        : undefined,
  };
}

export function validatePoint(
  t: TFunction,
  values: PointValues,
): ValidationErrors {
  return {
    ...validateLimits(t, values, values.technique),
    bearing:
      values.technique === 'vibration' && values.hasOwnMachineData
        ? validateBearing(t, values.bearing)
        : undefined,
  };
}
