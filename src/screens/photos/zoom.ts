/** The geometry of the photo viewer. The functions run on the UI thread. */

export const MAX_SCALE = 5;
export const STEP_SCALE = 2.5;

// A swipe counts as if it continued at its final velocity for this time.
const PROJECTION_SECONDS = 0.2;
const PAGE_TURN_WIDTH_FRACTION = 0.3;

/** Limits a pan along one axis, so that the scaled content still covers the viewport. */
export function clampOffset(
  offsetPx: number,
  viewportPx: number,
  scale: number,
): number {
  'worklet';
  const maxOffsetPx = (viewportPx * (scale - 1)) / 2;
  return Math.min(maxOffsetPx, Math.max(-maxOffsetPx, offsetPx));
}

/** Returns the offset that keeps the content at `focusPx` from the centre in place. */
export function getZoomedOffset(
  offsetPx: number,
  focusPx: number,
  scaleRatio: number,
): number {
  'worklet';
  return focusPx - (focusPx - offsetPx) * scaleRatio;
}

/** Returns 1 for a swipe to the next page, -1 to the previous one and 0 for a short one. */
export function getPageStep(
  translationPx: number,
  velocityPxPerSecond: number,
  pageWidthPx: number,
): number {
  'worklet';
  const projectedPx = translationPx + velocityPxPerSecond * PROJECTION_SECONDS;
  return Math.abs(projectedPx) < pageWidthPx * PAGE_TURN_WIDTH_FRACTION
    ? 0
    : -Math.sign(projectedPx);
}
