import clamp from 'lodash/clamp';

export type Interval = [start: number, end: number];

export interface ViewportLimits {
  /** The whole range of the data. */
  bounds: Interval;
  minSpan: number;
}

export function getSpan([start, end]: Interval): number {
  return end - start;
}

export function isInInterval(value: number, [start, end]: Interval): boolean {
  return value >= start && value <= end;
}

/** Returns the interval of `span` from `start`, moved and shortened to lie within `bounds`. */
export function fitInterval(
  start: number,
  span: number,
  bounds: Interval,
): Interval {
  if (span >= getSpan(bounds)) {
    return bounds;
  }
  return start + span >= bounds[1]
    ? [bounds[1] - span, bounds[1]]
    : [Math.max(start, bounds[0]), Math.max(start, bounds[0]) + span];
}

/** Magnifies by `factor` and keeps `anchor` at its position on the screen. */
export function zoomInterval(
  interval: Interval,
  factor: number,
  anchor: number,
  {bounds, minSpan}: ViewportLimits,
): Interval {
  const span = clamp(getSpan(interval) / factor, minSpan, getSpan(bounds));
  const anchorShare = (anchor - interval[0]) / getSpan(interval);
  return fitInterval(anchor - anchorShare * span, span, bounds);
}

/** Moves `interval` by `spanShare` of its own span. */
export function panInterval(
  interval: Interval,
  spanShare: number,
  bounds: Interval,
): Interval {
  const span = getSpan(interval);
  return fitInterval(interval[0] + spanShare * span, span, bounds);
}

/** Centres `interval` on `value`, unless it already contains it. */
export function revealValue(
  interval: Interval,
  value: number,
  bounds: Interval,
): Interval {
  const span = getSpan(interval);
  return isInInterval(value, interval)
    ? interval
    : fitInterval(value - span / 2, span, bounds);
}
