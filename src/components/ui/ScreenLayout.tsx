import {useContext, type ReactElement, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  createThemedStyles,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
  useTheme,
} from '../../theme';
import {FLOATING_BUTTON_CLEARANCE} from './FloatingActionButton';
import {GradientFill} from './GradientFill';
import {Row} from './Stack';

export interface Refresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

interface Props {
  /** An `AppBar`, and whatever else stays in place above the content. */
  header?: ReactNode;
  /** Buttons for the docked bar. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** False if `children` is a list that scrolls itself and uses `useContentStyle`. */
  isScrollable?: boolean;
  refresh?: Refresh;
  children?: ReactNode;
}

/** The gutters of scrolling content, and the space that keeps its end clear of the bars. */
export function useContentStyle(hasFloatingButton = false): {
  paddingHorizontal: number;
  paddingBottom: number;
} {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const clearance = hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.xxl;
  return {
    paddingHorizontal: SPACING.lg,
    paddingBottom: clearance + (isInTab ? 0 : insets.bottom),
  };
}

export function DockedBar({children}: {children: ReactNode}): ReactElement {
  const themedStyles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return (
    <View style={[themedStyles.dockedBar, {paddingBottom}]}>
      <View style={styles.centered}>{children}</View>
    </View>
  );
}

export function ScreenLayout({
  header,
  footer,
  floatingButton,
  isScrollable = true,
  refresh,
  children,
}: Props): ReactElement {
  const {pageGradient} = useTheme();
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle(Boolean(floatingButton));
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bodyInsets = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={styles.fill}>
      <GradientFill stops={pageGradient} direction="vertical" />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, styles.centered, bodyInsets]}>
          {header ? <View style={styles.header}>{header}</View> : null}
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, contentStyle]}
              refreshControl={
                refresh && (
                  <RefreshControl
                    refreshing={refresh.isRefreshing}
                    onRefresh={refresh.onRefresh}
                  />
                )
              }>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {floatingButton ? (
            <View
              style={{bottom: isInTab || footer ? undefined : insets.bottom}}>
              {floatingButton}
            </View>
          ) : null}
        </View>
        {footer ? (
          <DockedBar>
            <Row wrap style={styles.footer}>
              {footer}
            </Row>
          </DockedBar>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  centered: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
  },
  header: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    gap: SPACING.md,
  },
  content: {flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs},
  footer: {paddingHorizontal: SPACING.lg},
});

const useStyles = createThemedStyles(colors => ({
  dockedBar: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.dockedBar,
    borderTopRightRadius: RADII.dockedBar,
    boxShadow: SHADOWS.dockedBar,
    paddingTop: SPACING.md,
  },
}));
