import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {createThemedStyles, SPACING, TEXT_STYLES, useTheme} from '../../theme';
import {AppText} from './AppText';
import {
  FieldFrame,
  useFieldBoxStyles,
  type FieldFrameProps,
} from './FieldFrame';
import {Icon, type LucideIcon} from './Icon';
import {IconButton} from './IconButton';
import {MAX_TEXT_SCALE} from './textScale';

export * from './FieldFrame';

export interface TextInputFieldProps extends FieldFrameProps, TextInputProps {
  icon?: LucideIcon;
  /** A unit after the text. */
  suffix?: string;
  /** An icon button at the trailing edge. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextInputField({
  label,
  hint,
  error,
  isOptional,
  icon,
  suffix,
  accessory,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputFieldProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const boxStyles = useFieldBoxStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const trailingButton = secureTextEntry ? (
    <IconButton
      variant="plain"
      icon={isRevealed ? EyeOff : Eye}
      label={t(
        isRevealed ? 'common.form.hidePassword' : 'common.form.showPassword',
      )}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  ) : (
    accessory
  );
  return (
    <FieldFrame label={label} hint={hint} error={error} isOptional={isOptional}>
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focused,
          !!error && boxStyles.invalid,
        ]}>
        {icon && <Icon icon={icon} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? <AppText variant="secondary">{suffix}</AppText> : null}
        {trailingButton ? (
          <View style={styles.accessory}>{trailingButton}</View>
        ) : null}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    ...TEXT_STYLES.input,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    color: colors.text,
  },
  multiline: {
    minHeight: 104,
    paddingVertical: SPACING.md,
    verticalAlign: 'top',
  },
  accessory: {marginRight: -SPACING.md},
}));
