import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {MAX_LENGTHS} from '../../domain/fieldLimits';
import {
  createThemedStyles,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
  TEXT_STYLES,
  useTheme,
} from '../../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {MAX_TEXT_SCALE} from './textScale';

interface Props {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({
  placeholder,
  value,
  onChange,
  ref,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_LENGTHS.title}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.surface,
  },
  input: {
    ...TEXT_STYLES.input,
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    color: colors.text,
  },
}));
