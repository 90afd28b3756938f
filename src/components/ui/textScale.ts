import {PixelRatio} from 'react-native';

export const MAX_TEXT_SCALE = 2;

/**
 * The system's text size at start-up, from 1 to `MAX_TEXT_SCALE`. A `flexBasis`
 * multiplied by it wraps a row before the row's words have to break.
 */
export const TEXT_SCALE = Math.min(
  Math.max(PixelRatio.getFontScale(), 1),
  MAX_TEXT_SCALE,
);
