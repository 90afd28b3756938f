import type {ReactElement, ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {createThemedStyles, RADII, SHADOWS, SPACING} from '../../theme';
import {AppText} from './AppText';

interface Props extends ViewProps {
  title?: string;
  /** Secondary text opposite the title. */
  detail?: string;
  children: ReactNode;
}

export function Surface({
  title,
  detail,
  style,
  children,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, style]} {...props}>
      {title ? (
        <View style={styles.header}>
          <AppText variant="rowTitle" role="heading">
            {title}
          </AppText>
          {detail ? <AppText variant="secondary">{detail}</AppText> : null}
        </View>
      ) : null}
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(colors => ({
  surface: {
    backgroundColor: colors.surface,
    borderRadius: RADII.surface,
    boxShadow: SHADOWS.surface,
    padding: SPACING.lg,
    gap: SPACING.md,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  divider: {height: 1, backgroundColor: colors.divider},
}));
