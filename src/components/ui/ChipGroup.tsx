import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {createThemedStyles, RADII, SPACING} from '../../theme';
import {AppText} from './AppText';
import {Icon, type LucideIcon} from './Icon';
import type {ChoiceProps} from './SegmentedControl';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio' | 'button';
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  trailingIcon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'brand' : 'text';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="control" color={color}>
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
      </View>
    </Touchable>
  );
}

/** A single choice, in a row that scrolls past the gutters. */
export function ChipGroup<T>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.group}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  scroller: {flexGrow: 0, marginHorizontal: -SPACING.lg},
  group: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
  target: {justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 40,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: {
    backgroundColor: colors.brandFill,
    borderColor: colors.brandBorder,
  },
}));
