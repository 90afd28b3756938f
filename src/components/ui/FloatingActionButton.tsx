import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FIXED_COLORS, GRADIENTS, RADII, SHADOWS, SPACING} from '../../theme';
import {GradientFill} from './GradientFill';
import {Touchable} from './Touchable';

const SIZE = 60;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + 2 * SPACING.lg;

interface Props {
  label: string;
  onPress: () => void;
}

export function FloatingActionButton(props: Props): ReactElement {
  return (
    <Touchable style={styles.button} {...props}>
      <GradientFill stops={GRADIENTS.accent} radius={RADII.surface} />
      <View>
        <Plus color={FIXED_COLORS.onGradient} size={26} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: SIZE,
    height: SIZE,
    borderRadius: RADII.surface,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOWS.accent,
  },
});
