import {useTranslation} from 'react-i18next';
import type {AxisUnit} from '../../components/charts/axes';
import type {SpectrumKind} from '../../domain/records';
import {createPlainUnit, STORED_UNITS} from '../../domain/units';
import {useMeasurementFormat} from '../../hooks/useMeasurementFormat';
import {useFormat} from '../../i18n/format';

export type FrequencyUnit = 'hertz' | 'cpm' | 'orders';

export interface SpectrumFormat {
  /** "mm/s RMS" or "g RMS". */
  amplitudeLabel: string;
  amplitudeFactor: number;
  frequencyAxisUnit: AxisUnit;
  formatAmplitude: (amplitude: number) => string;
  /** In the chosen unit. */
  formatFrequency: (frequencyHz: number) => string;
  /** In orders, or in Hz if orders are the chosen unit. Null without a speed. */
  formatAlternateFrequency: (frequencyHz: number) => string | null;
}

export function useSpectrumFormat(
  kind: SpectrumKind,
  frequencyUnit: FrequencyUnit,
  rpm: number | null,
): SpectrumFormat {
  const {t} = useTranslation();
  const {formatNumber, formatSignificant} = useFormat();
  const {getUnit} = useMeasurementFormat();
  const unit =
    kind === 'velocity'
      ? getUnit({technique: 'vibration', unit: STORED_UNITS.vibration})
      : createPlainUnit('g');
  const axisUnits: Record<FrequencyUnit, AxisUnit> = {
    hertz: {symbol: 'Hz', factor: 1},
    cpm: {symbol: 'CPM', factor: 60},
    orders: {symbol: '×', factor: 60 / (rpm ?? 60)},
  };

  function formatIn(name: FrequencyUnit, frequencyHz: number) {
    const {symbol, factor} = axisUnits[name];
    return name === 'orders'
      ? t('point.order', {order: formatNumber(frequencyHz * factor, 2)})
      : `${formatNumber(frequencyHz * factor, name === 'hertz' ? 1 : 0)} ${symbol}`;
  }

  return {
    amplitudeLabel: t('common.rms', {unit: unit.symbol}),
    amplitudeFactor: unit.toDisplay(1),
    frequencyAxisUnit: axisUnits[frequencyUnit],
    formatAmplitude: amplitude =>
      `${formatSignificant(unit.toDisplay(amplitude), 3)} ${unit.symbol}`,
    formatFrequency: frequencyHz => formatIn(frequencyUnit, frequencyHz),
    formatAlternateFrequency: frequencyHz =>
      rpm === null
        ? null
        : formatIn(
            frequencyUnit === 'orders' ? 'hertz' : 'orders',
            frequencyHz,
          ),
  };
}
