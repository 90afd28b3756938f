import type {Interval} from './viewport';

type Scale = (value: number) => number;

export interface Vertex {
  x: number;
  y: number;
}

/** Evenly spaced values: `values[index]` lies at `index × step`. */
export interface Series {
  values: ArrayLike<number>;
  step: number;
}

/** Returns the first and the last index of `series` inside `interval`. */
export function getIndexRange(
  {values, step}: Series,
  [start, end]: Interval,
): Interval {
  return [
    Math.max(0, Math.ceil(start / step)),
    Math.min(values.length - 1, Math.floor(end / step)),
  ];
}

/** Returns the largest magnitude inside `interval`, or 0 if it holds no value. */
export function getSeriesMax(series: Series, interval: Interval): number {
  const [firstIndex, lastIndex] = getIndexRange(series, interval);
  const {values} = series;
  let max = 0;
  for (let index = firstIndex; index <= lastIndex; index++) {
    const magnitude = values[index] < 0 ? -values[index] : values[index];
    max = magnitude > max ? magnitude : max;
  }
  return max;
}

function formatVertex(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/**
 * Returns an SVG path over `interval`, extended to the next value on each side.
 * Each pixel column keeps its minimum and maximum, so that no peak is lost.
 * The inner loop makes no call and no allocation, since Hermes has no JIT.
 */
export function createSeriesPath(
  series: Series,
  [start, end]: Interval,
  scaleX: Scale,
  scaleY: Scale,
): string {
  const {values, step} = series;
  const firstIndex = Math.max(0, Math.floor(start / step));
  const lastIndex = Math.min(values.length - 1, Math.ceil(end / step));
  const valuesPerPx = Math.max(1, 1 / (scaleX(step) - scaleX(0)));
  const vertices: string[] = [];
  let index = firstIndex;
  for (let column = 1; index <= lastIndex; column++) {
    const endIndex = Math.min(firstIndex + column * valuesPerPx, lastIndex + 1);
    let minIndex = index;
    let maxIndex = index;
    for (; index < endIndex; index++) {
      if (values[index] < values[minIndex]) {
        minIndex = index;
      } else if (values[index] > values[maxIndex]) {
        maxIndex = index;
      }
    }
    const left = Math.min(minIndex, maxIndex);
    const right = Math.max(minIndex, maxIndex);
    vertices.push(formatVertex(scaleX(left * step), scaleY(values[left])));
    if (right !== left) {
      vertices.push(formatVertex(scaleX(right * step), scaleY(values[right])));
    }
  }
  return vertices.length > 0 ? `M${vertices.join('L')}` : '';
}

export function createLinePath(vertices: Vertex[]): string {
  return `M${vertices.map(({x, y}) => formatVertex(x, y)).join('L')}`;
}

/** Closes the line `path` down to `baselineY`, between `left` and `right`. */
export function createAreaPath(
  path: string,
  [left, right]: Interval,
  baselineY: number,
): string {
  return (
    path &&
    `${path}L${formatVertex(right, baselineY)}L${formatVertex(left, baselineY)}Z`
  );
}

export type SymbolShape = 'circle' | 'diamond' | 'triangle';

export function createSymbolPath(
  shape: SymbolShape,
  {x, y}: Vertex,
  radius: number,
): string {
  const tip = radius + 1.5;
  switch (shape) {
    case 'circle':
      return `M${formatVertex(x - radius, y)}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
    case 'diamond':
      return `M${formatVertex(x, y - tip)}l${tip} ${tip}l${-tip} ${tip}l${-tip} ${-tip}Z`;
    case 'triangle':
      return `M${formatVertex(x, y - tip - 1)}l${tip + 1} ${2 * tip}h${-2 * tip - 2}Z`;
  }
}
