import {useState} from 'react';
import {
  panInterval,
  revealValue,
  zoomInterval,
  type Interval,
  type ViewportLimits,
} from './viewport';

/** The visible part of a chart's horizontal axis. */
export interface Viewport extends ViewportLimits {
  interval: Interval;
  isDefault: boolean;
  /** Null returns to the default interval. */
  setInterval: (interval: Interval | null) => void;
  zoom: (factor: number, anchor: number) => void;
  pan: (spanShare: number) => void;
  reveal: (value: number) => void;
}

export function useViewport(
  defaultInterval: Interval,
  limits: ViewportLimits,
): Viewport {
  const [chosenInterval, setInterval] = useState<Interval | null>(null);

  // Several gesture events can arrive before a render, so each builds on the pending state.
  function updateInterval(update: (interval: Interval) => Interval) {
    setInterval(previous => {
      const next = update(previous ?? defaultInterval);
      return next === defaultInterval ? null : next;
    });
  }

  return {
    ...limits,
    interval: chosenInterval ?? defaultInterval,
    isDefault: chosenInterval === null,
    setInterval,
    zoom: (factor, anchor) =>
      updateInterval(interval =>
        zoomInterval(interval, factor, anchor, limits),
      ),
    pan: spanShare =>
      updateInterval(interval =>
        panInterval(interval, spanShare, limits.bounds),
      ),
    reveal: value =>
      updateInterval(interval => revealValue(interval, value, limits.bounds)),
  };
}
