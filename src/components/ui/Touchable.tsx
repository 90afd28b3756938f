import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {SIZES} from '../../theme';

interface Props extends Omit<PressableProps, 'style'> {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, at least 48 dp, and dimmed while pressed. */
export function Touchable({
  label,
  style,
  disabled,
  ...props
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
