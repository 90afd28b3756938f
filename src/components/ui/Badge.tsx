import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, SIZES, SPACING, useTheme, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Icon, type LucideIcon} from './Icon';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({label, tone = 'neutral', icon}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.badge, {backgroundColor: colors[`${tone}Fill`]}]}>
      {icon && <Icon icon={icon} color={tone} size={SIZES.smallIcon} />}
      <AppText variant="label" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: {flexShrink: 1},
});
