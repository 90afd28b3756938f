import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {RADII, SIZES, SPACING, useTheme, type ColorName} from '../../theme';
import {AppText} from './AppText';
import {Icon, type LucideIcon} from './Icon';
import {TEXT_SCALE} from './textScale';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {fill: 'brand', text: 'onBrand'},
  secondary: {fill: 'neutralFill', text: 'text'},
  tinted: {fill: 'brandFill', text: 'brand'},
  destructive: {fill: 'alarmFill', text: 'alarm'},
} satisfies Record<string, {fill: ColorName; text: ColorName}>;

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  disabled?: boolean;
}

interface ButtonProps extends TextButtonProps {
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isBusy = false,
  grow,
  disabled,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {fill, text} = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : () => onPress()}
      disabled={disabled}
      aria-busy={isBusy}
      style={[
        styles.content,
        styles.button,
        grow && styles.grow,
        {backgroundColor: colors[fill]},
      ]}>
      {isBusy ? (
        <ActivityIndicator color={colors[text]} />
      ) : (
        icon && <Icon icon={icon} color={text} />
      )}
      <AppText
        variant="rowTitle"
        color={text}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TextButton({
  label,
  icon,
  onPress,
  disabled,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.content}>
      {icon && <Icon icon={icon} color="brand" size={18} />}
      <AppText variant="control" color="brand" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  button: {
    minHeight: SIZES.button,
    borderRadius: RADII.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    maxWidth: '100%',
  },
  grow: {flexGrow: 1, flexBasis: 140 * TEXT_SCALE},
  label: {flexShrink: 1},
});
