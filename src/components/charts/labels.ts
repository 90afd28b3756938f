/** Label layout. SVG text cannot be measured before it is drawn, so widths are estimated. */
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type {Vertex} from './paths';
import type {Interval} from './viewport';

const TICK_GAP_PX = 8;
const MARKER_GAP_PX = 3;
const MAX_MARKER_OFFSET_PX = 8;
const LINE_LABEL_STEP_PX = 12;

export const LINE_LABEL_HEIGHT_PX = 14;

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

/** True if `trace` passes through the label box that stands on the line at `y`. */
function isCrossed(
  {left, right}: LabelBox,
  y: number,
  trace: Vertex[],
): boolean {
  return trace.some((end, index) => {
    const start = trace[Math.max(0, index - 1)];
    if (end.x < left || start.x > right) {
      return false;
    }
    const [firstY, secondY] = [left, right].map(
      x =>
        start.y +
        (end.y - start.y) * clamp((x - start.x) / (end.x - start.x || 1), 0, 1),
    );
    return (
      Math.min(firstY, secondY) <= y &&
      Math.max(firstY, secondY) >= y - LINE_LABEL_HEIGHT_PX
    );
  });
}

/** Puts the label of each horizontal line as far left as it is clear of the others and, if possible, of `trace`. */
export function layOutLineLabels<T extends {label: string; y: number}>(
  lines: T[],
  [minX, maxX]: Interval,
  trace: Vertex[],
): (T & LabelBox)[] {
  const boxes: (T & LabelBox)[] = [];
  for (const line of lines) {
    const width = estimateTextWidth(line.label);
    const neighbors = boxes.filter(
      ({y}) => Math.abs(y - line.y) < LINE_LABEL_HEIGHT_PX,
    );
    const candidates = range(minX, maxX - width, LINE_LABEL_STEP_PX)
      .map(left => ({left, right: left + width}))
      .filter(candidate => isClear(candidate, neighbors, TICK_GAP_PX));
    const box =
      candidates.find(candidate => !isCrossed(candidate, line.y, trace)) ??
      candidates.at(0);
    if (box) {
      boxes.push({...line, ...box});
    }
  }
  return boxes;
}
