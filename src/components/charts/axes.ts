import {scaleLinear} from 'd3-scale';
import type {Axis} from './ChartFrame';

type FormatTick = (value: number) => string;

/** Returns an axis whose ends are round numbers around `min` and `max`. */
export function createValueAxis(
  min: number,
  max: number,
  formatTick: FormatTick,
): Axis {
  const scale = scaleLinear([min, max > min ? max : min + 1], [0, 1]).nice(3);
  const [start, end] = scale.domain();
  return {
    domain: [start, end],
    ticks: scale.ticks(3).map(value => ({value, label: formatTick(value)})),
  };
}

/** Returns an axis over exactly `domain`. Its last tick carries `unit`. */
export function createUnitAxis(
  domain: [number, number],
  unit: string,
  formatTick: FormatTick,
): Axis {
  const values = scaleLinear(domain, [0, 1]).ticks(4);
  return {
    domain,
    ticks: values.map((value, index) => ({
      value,
      label:
        index === values.length - 1
          ? `${formatTick(value)} ${unit}`
          : formatTick(value),
    })),
  };
}
