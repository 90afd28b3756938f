import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Point, Reading} from '../domain/records';
import type {Limits} from '../domain/status';
import {
  getDisplayDecimals,
  getDisplayUnit,
  type DisplayUnit,
} from '../domain/units';
import {useFormat} from '../i18n/format';
import {useAppSelector} from '../redux/store';

type Measured = Pick<Point, 'technique' | 'unit'>;

/** Formats stored values in the user's units and language. */
export interface MeasurementFormat {
  getUnit(point: Measured): DisplayUnit;
  /** The unit of a main value or an axis: "mm/s RMS" for vibration. */
  getUnitLabel(point: Measured): string;
  /** "7.50", with more decimals where rounding would contradict the status. */
  formatValue(storedValue: number, point: Measured & Limits): string;
  /** "7.50 mm/s", "Pass" or "Logged". */
  formatReading(
    reading: Pick<Reading, 'overall' | 'fields'>,
    point: Measured & Limits,
  ): string;
}

export function useMeasurementFormat(): MeasurementFormat {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const velocityUnit = useAppSelector(state => state.settings.velocityUnit);
  const temperatureUnit = useAppSelector(
    state => state.settings.temperatureUnit,
  );

  return useMemo(() => {
    function getUnit(point: Measured) {
      return getDisplayUnit(point, {velocityUnit, temperatureUnit});
    }

    function formatValue(storedValue: number, point: Measured & Limits) {
      const unit = getUnit(point);
      const decimals = getDisplayDecimals(storedValue, unit, point);
      return formatNumber(unit.toDisplay(storedValue), decimals);
    }

    return {
      getUnit,
      formatValue,
      getUnitLabel(point) {
        const unit = getUnit(point).symbol;
        return point.technique === 'vibration' ? t('common.rms', {unit}) : unit;
      },
      formatReading({overall, fields}, point) {
        if (point.technique === 'visual') {
          return t(fields.passed ? 'common.pass' : 'common.fail');
        }
        return overall === null
          ? t('common.logged')
          : `${formatValue(overall, point)} ${getUnit(point).symbol}`.trim();
      },
    };
  }, [t, formatNumber, velocityUnit, temperatureUnit]);
}
