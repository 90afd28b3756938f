import {scaleLinear, scaleTime} from 'd3-scale';
import range from 'lodash/range';
import type {Format} from '../../i18n/format';
import {getSpan, type Interval} from './viewport';

const DAY_MS = 86_400_000;
const LOG_DECADE_COUNT = 4;

export interface Tick {
  value: number;
  label: string;
}

/** `domain` and the ticks' values are in the unit of the data. */
export interface Axis {
  domain: Interval;
  ticks: Tick[];
  isLogarithmic?: boolean;
}

/** The unit of an axis's labels: a data value times `factor`. */
export interface AxisUnit {
  symbol: string;
  factor: number;
}

type FormatTick = (value: number) => string;

/** Returns an axis whose ends are round numbers around `min` and `max`. */
export function createValueAxis(
  [min, max]: Interval,
  formatTick: FormatTick,
  factor = 1,
): Axis {
  const scale = scaleLinear(
    [min * factor, (max > min ? max : min + 1) * factor],
    [0, 1],
  ).nice(3);
  const [start, end] = scale.domain();
  return {
    domain: [start / factor, end / factor],
    ticks: scale
      .ticks(3)
      .map(value => ({value: value / factor, label: formatTick(value)})),
  };
}

/** Returns an axis of four decades that ends at the power of ten above `max`. */
export function createLogAxis(
  max: number,
  formatTick: FormatTick,
  factor = 1,
): Axis {
  const topExponent = max > 0 ? Math.ceil(Math.log10(max * factor)) : 0;
  const ticks = range(topExponent - LOG_DECADE_COUNT, topExponent + 1).map(
    exponent => ({
      value: 10 ** exponent / factor,
      label: exponent < -4 ? `1e${exponent}` : formatTick(10 ** exponent),
    }),
  );
  return {
    domain: [ticks[0].value, ticks[LOG_DECADE_COUNT].value],
    ticks,
    isLogarithmic: true,
  };
}

/** Returns an axis over exactly `domain`. Its last tick carries the unit. */
export function createUnitAxis(
  domain: Interval,
  {symbol, factor}: AxisUnit,
  formatTick: FormatTick,
): Axis {
  const values = scaleLinear(
    [domain[0] * factor, domain[1] * factor],
    [0, 1],
  ).ticks(4);
  return {
    domain,
    ticks: values.map((value, index) => ({
      value: value / factor,
      label:
        index === values.length - 1
          ? `${formatTick(value)} ${symbol}`
          : formatTick(value),
    })),
  };
}

/** `domain` is in epoch milliseconds. On a long axis, January is labelled with its year. */
export function createTimeAxis(
  domain: Interval,
  {formatDate, formatMonth}: Format,
): Axis {
  const dates = scaleTime(domain, [0, 1]).ticks(5);
  const isMonthly =
    getSpan(domain) > 60 * DAY_MS && dates.every(date => date.getDate() === 1);
  const formatMonthOrYear = (date: Date) =>
    date.getMonth() === 0 ? String(date.getFullYear()) : formatMonth(date);
  return {
    domain,
    ticks: dates.map(date => ({
      value: date.getTime(),
      label: isMonthly ? formatMonthOrYear(date) : formatDate(date),
    })),
  };
}

/** Returns the function from a value of `axis` to a pixel position. */
export function createScale(
  {domain: [min, max], isLogarithmic}: Axis,
  [startPx, endPx]: Interval,
): (value: number) => number {
  if (isLogarithmic) {
    const pxPerLog = (endPx - startPx) / Math.log(max / min);
    return value => startPx + Math.log(Math.max(value, min) / min) * pxPerLog;
  }
  const pxPerUnit = (endPx - startPx) / (max - min);
  return value => startPx + (value - min) * pxPerUnit;
}
