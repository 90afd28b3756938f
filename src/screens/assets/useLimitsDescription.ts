import round from 'lodash/round';
import {useTranslation} from 'react-i18next';
import {ASCENDING_LIMIT_NAMES} from '../../domain/limits';
import type {Point} from '../../domain/records';
import type {Limits} from '../../domain/status';
import {useMeasurementFormat} from '../../hooks/useMeasurementFormat';
import {joinParts, useFormat} from '../../i18n/format';

const MAX_DECIMALS = 4;

type LimitedPoint = Limits & Pick<Point, 'technique' | 'unit'>;

/** Returns a formatter of text such as "Warning 4.5 · Alarm 7.1 mm/s", in the user's units. */
export function useLimitsDescription(): (point: LimitedPoint) => string {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const {getUnit} = useMeasurementFormat();
  return point => {
    const unit = getUnit(point);
    const text = joinParts(
      ASCENDING_LIMIT_NAMES.map(name => {
        const limit = point[name];
        return (
          limit !== null &&
          `${t(`common.limit.${name}`)}\u00a0${formatNumber(round(unit.toDisplay(limit), MAX_DECIMALS))}`
        );
      }),
    );
    return text ? `${text}\u00a0${unit.symbol}`.trim() : t('assets.noLimits');
  };
}
