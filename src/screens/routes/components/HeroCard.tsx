import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Column,
  GradientFill,
  Row,
  Touchable,
} from '../../../components/ui';
import {
  FIXED_COLORS,
  GRADIENTS,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
} from '../../../theme';

interface Props {
  overline: string;
  badge: string | null;
  title: string;
  subtitle: string;
  caption: string;
  /** From 0 to 1. Without it there is no bar. */
  progress?: number;
  buttonLabel: string;
  onPress: () => void;
}

/** The saturated card of the route to walk now. */
export function HeroCard(props: Props): ReactElement {
  return (
    <View style={styles.card}>
      <GradientFill stops={GRADIENTS.hero} radius={RADII.surface} />
      <Column gap="sm" style={styles.content}>
        <Row wrap gap="xs" style={styles.header}>
          <AppText variant="secondary" style={styles.text}>
            {props.overline}
          </AppText>
          {props.badge !== null && (
            <View style={styles.badge}>
              <AppText variant="label" style={styles.text}>
                {props.badge}
              </AppText>
            </View>
          )}
        </Row>
        <View>
          <AppText variant="heading" numberOfLines={2} style={styles.text}>
            {props.title}
          </AppText>
          <AppText variant="secondary" numberOfLines={2} style={styles.text}>
            {props.subtitle}
          </AppText>
        </View>
        <Row wrap>
          <Column gap="sm" style={styles.status}>
            <AppText variant="secondary" style={styles.text}>
              {props.caption}
            </AppText>
            {props.progress !== undefined && (
              <View style={styles.track}>
                <View
                  style={[styles.bar, {width: `${props.progress * 100}%`}]}
                />
              </View>
            )}
          </Column>
          <Touchable
            label={`${props.buttonLabel}, ${props.title}`}
            onPress={props.onPress}
            style={styles.button}>
            <Play
              color={FIXED_COLORS.gradientButtonText}
              size={18}
              strokeWidth={SIZES.iconStroke}
            />
            <AppText variant="rowTitle" style={styles.buttonLabel}>
              {props.buttonLabel}
            </AppText>
          </Touchable>
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.surface, boxShadow: SHADOWS.accent},
  content: {padding: SPACING.lg},
  header: {justifyContent: 'space-between'},
  text: {color: FIXED_COLORS.onGradient},
  badge: {
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.gradientBadge,
  },
  status: {flexGrow: 1, flexBasis: 96},
  track: {
    height: 6,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.gradientTrack,
  },
  bar: {height: '100%', backgroundColor: FIXED_COLORS.onGradient},
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: FIXED_COLORS.onGradient,
  },
  buttonLabel: {color: FIXED_COLORS.gradientButtonText},
});
