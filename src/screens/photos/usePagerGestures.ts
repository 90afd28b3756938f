import {useEffect, useState} from 'react';
import type {ViewStyle} from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  clampOffset,
  getPageStep,
  getZoomedOffset,
  MAX_SCALE,
  STEP_SCALE,
} from './zoom';

const MAX_TAP_DISTANCE_PX = 24;

export interface PagerOptions {
  index: number;
  pageCount: number;
  width: number;
  height: number;
  onChangeIndex: (index: number) => void;
}

export interface PagerGestures {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  /** Moves the row of pages. */
  stripStyle: AnimatedStyle<ViewStyle>;
  /** Scales and pans the current page. */
  zoomStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom: () => void;
}

/** Pinch and double tap zoom. A drag pans a zoomed page, and otherwise turns the page. */
export function usePagerGestures({
  index,
  pageCount,
  width,
  height,
  onChangeIndex,
}: PagerOptions): PagerGestures {
  /** The page index at the left edge of the viewport, fractional during a swipe. */
  const position = useSharedValue(index);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const hasPinched = useSharedValue(false);
  const [isZoomed, setIsZoomed] = useState(false);

  useEffect(() => {
    position.set(withTiming(index));
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
    setIsZoomed(false);
  }, [index, position, scale, offsetX, offsetY]);

  /** Returns the offsets at `nextScale` that keep the viewport's point (x, y) in place. */
  function getOffsets(nextScale: number, x: number, y: number) {
    'worklet';
    const ratio = nextScale / scale.get();
    const nextX = getZoomedOffset(offsetX.get(), x - width / 2, ratio);
    const nextY = getZoomedOffset(offsetY.get(), y - height / 2, ratio);
    return [
      clampOffset(nextX, width, nextScale),
      clampOffset(nextY, height, nextScale),
    ];
  }

  function toggleZoomAt(x: number, y: number) {
    'worklet';
    const nextScale = scale.get() > 1 ? 1 : STEP_SCALE;
    const [nextX, nextY] = getOffsets(nextScale, x, y);
    offsetX.set(withTiming(nextX));
    offsetY.set(withTiming(nextY));
    scale.set(withTiming(nextScale));
    scheduleOnRN(setIsZoomed, nextScale > 1);
  }

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const [nextX, nextY] = getOffsets(nextScale, focalX, focalY);
      offsetX.set(nextX);
      offsetY.set(nextY);
      scale.set(nextScale);
      hasPinched.set(true);
    },
    onDeactivate: () => scheduleOnRN(setIsZoomed, scale.get() > 1),
  });

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => hasPinched.set(false),
    onUpdate: ({changeX, changeY, translationX}) => {
      if (scale.get() > 1 || hasPinched.get()) {
        offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
        offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
      } else {
        position.set(clamp(index - translationX / width, 0, pageCount - 1));
      }
    },
    onDeactivate: ({translationX, velocityX}) => {
      const isSwipe = scale.get() === 1 && !hasPinched.get();
      const step = isSwipe ? getPageStep(translationX, velocityX, width) : 0;
      const nextIndex = clamp(index + step, 0, pageCount - 1);
      position.set(withTiming(nextIndex));
      scheduleOnRN(onChangeIndex, nextIndex);
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE_PX,
    onActivate: ({x, y}) => toggleZoomAt(x, y),
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    stripStyle: useAnimatedStyle(() => ({
      transform: [{translateX: -position.get() * width}],
    })),
    zoomStyle: useAnimatedStyle(() => ({
      transform: [
        {translateX: offsetX.get()},
        {translateY: offsetY.get()},
        {scale: scale.get()},
      ],
    })),
    isZoomed,
    toggleZoom: () => toggleZoomAt(width / 2, height / 2),
  };
}
