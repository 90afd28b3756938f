import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {RADII, SPACING, useTheme, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Icon, type LucideIcon} from './Icon';
import {Column, Row} from './Stack';

interface Props {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Buttons below the message. */
  children?: ReactNode;
}

export function Banner({
  title,
  message,
  tone = 'brand',
  icon,
  children,
}: Props): ReactElement {
  const {colors} = useTheme();
  const isProblem = tone === 'alarm' || tone === 'warning';
  // Phones do not announce a view for its alert role.
  useEffect(() => {
    if (tone === 'alarm') {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [tone, title]);
  return (
    <Row
      role={isProblem ? 'alert' : undefined}
      style={[styles.banner, {backgroundColor: colors[`${tone}Fill`]}]}>
      <Icon
        icon={icon ?? (isProblem ? TriangleAlert : Info)}
        color={tone}
        size={24}
      />
      <Column gap="none" grow>
        <AppText variant="rowTitle" color={tone}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" color={tone}>
            {message}
          </AppText>
        ) : null}
        {children ? (
          <Row gap="xl" wrap>
            {children}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {borderRadius: RADII.surface, padding: SPACING.lg},
});
