import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles, RADII, SHADOWS, SPACING} from '../../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export interface Option<T> {
  value: T;
  label: string;
}

export interface ChoiceProps<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
}

export function SegmentedControl<T>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="control"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.neutralFill,
    borderRadius: RADII.control,
    paddingHorizontal: SPACING.xs,
  },
  target: {flexGrow: 1, paddingVertical: SPACING.xs},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADII.tile,
    paddingHorizontal: 6,
  },
  selected: {backgroundColor: colors.raisedFill, boxShadow: SHADOWS.surface},
}));
