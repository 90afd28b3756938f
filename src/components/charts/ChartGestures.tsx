import clamp from 'lodash/clamp';
import type {ReactElement} from 'react';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type {Viewport} from './useViewport';
import {getSpan, type Interval} from './viewport';

const TOUCH_SLOP_PX = 10;

/** Receives the axis value under the finger, and how much of the axis one pixel covers. */
export type PointerHandler = (value: number, valuePerPx: number) => void;

export interface ChartInteraction {
  /** Prefixes the test ids of the gestures. */
  name: string;
  onTap: PointerHandler;
  /** A horizontal drag of one finger. */
  onDrag?: PointerHandler;
  /** Two fingers zoom and pan it. */
  viewport?: Viewport;
}

interface Props extends ChartInteraction {
  domain: Interval;
  rangePx: Interval;
  children: ReactElement;
}

/** A drag that starts vertically fails here, which leaves it to the screen's scroll view. */
export function ChartGestures({
  name,
  onTap,
  onDrag,
  viewport,
  domain,
  rangePx,
  children,
}: Props): ReactElement {
  const valuePerPx = getSpan(domain) / getSpan(rangePx);
  const getValue = (x: number) =>
    domain[0] + (clamp(x, ...rangePx) - rangePx[0]) * valuePerPx;

  // The handlers set React state, so they run on the JavaScript thread.
  const tap = useTapGesture({
    testID: `${name}-tap`,
    disableReanimated: true,
    maxDistance: TOUCH_SLOP_PX,
    onActivate: ({x}) => onTap(getValue(x), valuePerPx),
  });
  const drag = usePanGesture({
    testID: `${name}-drag`,
    disableReanimated: true,
    enabled: onDrag !== undefined,
    maxPointers: 1,
    activeOffsetX: [-TOUCH_SLOP_PX, TOUCH_SLOP_PX],
    failOffsetY: [-TOUCH_SLOP_PX, TOUCH_SLOP_PX],
    onUpdate: ({x}) => onDrag?.(getValue(x), valuePerPx),
  });
  const pan = usePanGesture({
    testID: `${name}-pan`,
    disableReanimated: true,
    enabled: viewport !== undefined,
    minPointers: 2,
    averageTouches: true,
    activeOffsetX: [-TOUCH_SLOP_PX, TOUCH_SLOP_PX],
    onUpdate: ({changeX}) => viewport?.pan(-changeX / getSpan(rangePx)),
  });
  const pinch = usePinchGesture({
    testID: `${name}-pinch`,
    disableReanimated: true,
    enabled: viewport !== undefined,
    onUpdate: ({scaleChange, focalX}) =>
      viewport?.zoom(scaleChange, getValue(focalX)),
  });
  const gesture = useSimultaneousGestures(tap, drag, pan, pinch);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      {children}
    </GestureDetector>
  );
}
