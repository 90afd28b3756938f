import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {FIXED_COLORS, GRADIENTS, RADII, SHADOWS} from '../../theme';
import {GradientFill} from './GradientFill';

const SIZE = 64;

export function Logo(): ReactElement {
  return (
    <View aria-hidden style={styles.logo}>
      <GradientFill stops={GRADIENTS.accent} radius={RADII.surface} />
      <View>
        <Svg width={SIZE} height={SIZE}>
          <G
            fill="none"
            stroke={FIXED_COLORS.onGradient}
            strokeWidth={2.8}
            strokeLinecap="round"
            strokeLinejoin="round">
            <Circle cx={32} cy={32} r={19} />
            <Path d="M19 32h6l4-9 6 18 4-9h6" />
          </G>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: SIZE,
    height: SIZE,
    borderRadius: RADII.surface,
    boxShadow: SHADOWS.accent,
  },
});
