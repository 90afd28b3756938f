import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {SPACING, type ColorName, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Icon, IconTile, type LucideIcon} from './Icon';
import {TEXT_SCALE} from './textScale';
import {Touchable} from './Touchable';

interface Props extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  icon?: LucideIcon;
  iconTone?: Tone;
  leading?: ReactNode;
  /** Moves below the text when both do not fit on one line. */
  trailing?: ReactNode;
  /** What `trailing` shows, for screen readers. */
  trailingLabel?: string;
  hasChevron?: boolean;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  trailingLabel,
  hasChevron,
  isSelected,
  onPress,
  ...props
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="rowTitle" color={titleColor} numberOfLines={3}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        </View>
        {trailing}
      </View>
      {isSelected !== undefined && (
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'brand' : 'outline'}
          size={24}
        />
      )}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={[title, subtitle, trailingLabel].filter(Boolean).join(', ')}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
      {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 62,
    paddingVertical: 10,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 96 * TEXT_SCALE},
});
