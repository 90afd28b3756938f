import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import memoize from 'lodash/memoize';
import {
  DARK_COLORS,
  GRADIENTS,
  LIGHT_COLORS,
  type Colors,
  type GradientStops,
} from './colors';

export * from './colors';
export * from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  pageGradient: GradientStops;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  pageGradient: GRADIENTS.lightPage,
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  pageGradient: GRADIENTS.darkPage,
};

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that depends on the theme's colours. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  defineStyles: (colors: Colors) => T,
): () => T {
  const getStyles = memoize((colors: Colors) =>
    StyleSheet.create(defineStyles(colors)),
  );
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
