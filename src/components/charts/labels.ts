/** Label layout. SVG text cannot be measured before it is drawn, so widths are estimated. */
import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

const TICK_GAP_PX = 8;
const MARKER_GAP_PX = 3;
const MAX_MARKER_OFFSET_PX = 8;

export interface Label {
  label: string;
  /** The position that the label describes. */
  x: number;
}

export interface LabelBox {
  left: number;
  right: number;
}

function getCharacterWidth(character: string): number {
  if (/[ .,]/.test(character)) {
    return 3;
  }
  if (/[MWm]/.test(character)) {
    return 10.5;
  }
  return /[A-Z]/.test(character) ? 7.6 : 6.4;
}

/** Returns an upper estimate of the width of `text` in the tick font. */
export function estimateTextWidth(text: string): number {
  return sumBy([...text], getCharacterWidth);
}

function centerLabel({label, x}: Label, chartWidth: number): LabelBox {
  const width = estimateTextWidth(label);
  const left = clamp(x - width / 2, 0, chartWidth - width);
  return {left, right: left + width};
}

function isClear(box: LabelBox, others: LabelBox[], gapPx: number): boolean {
  return others.every(
    other => box.left >= other.right + gapPx || box.right + gapPx <= other.left,
  );
}

/** Keeps every nth tick, counted from the last, with the smallest n at which none overlap. */
export function layOutTickLabels<T extends Label>(
  ticks: T[],
  chartWidth: number,
): (T & LabelBox)[] {
  const boxes = ticks.map(tick => ({
    ...tick,
    ...centerLabel(tick, chartWidth),
  }));
  for (let stride = 1; ; stride++) {
    const kept = boxes.filter(
      (_, index) => (boxes.length - 1 - index) % stride === 0,
    );
    if (
      kept.every((box, index) =>
        isClear(box, kept.slice(index + 1), TICK_GAP_PX),
      )
    ) {
      return kept;
    }
  }
}

/**
 * Lays out `markers` in order of priority. A label moves aside for an earlier one,
 * and is left out if it would then be too far from its own marker.
 */
export function layOutMarkerLabels<T extends Label>(
  markers: T[],
  chartWidth: number,
): (T & LabelBox)[] {
  const boxes: (T & LabelBox)[] = [];
  for (const marker of markers) {
    const centered = centerLabel(marker, chartWidth);
    const width = centered.right - centered.left;
    const adjacent = boxes.flatMap(({left, right}) => [
      {left: right + MARKER_GAP_PX, right: right + MARKER_GAP_PX + width},
      {left: left - MARKER_GAP_PX - width, right: left - MARKER_GAP_PX},
    ]);
    const box = sortBy([centered, ...adjacent], ({left}) =>
      Math.abs(left - centered.left),
    ).find(
      candidate =>
        candidate.left >= 0 &&
        candidate.right <= chartWidth + 0.5 &&
        marker.x >= candidate.left - MAX_MARKER_OFFSET_PX &&
        marker.x <= candidate.right + MAX_MARKER_OFFSET_PX &&
        // Half the gap absorbs the rounding error of an adjacent candidate.
        isClear(candidate, boxes, MARKER_GAP_PX / 2),
    );
    if (box) {
      boxes.push({...marker, ...box});
    }
  }
  return boxes;
}
