import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, RADII, SHADOWS, SPACING} from '../../theme';
import {AppText} from './AppText';

const MIN_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 60;
const DOCKED_BAR_CLEARANCE = 92;

const SnackbarContext = createContext<(message: string) => void>(() => {});

export function SnackbarProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + DOCKED_BAR_CLEARANCE;
  const [message, setMessage] = useState<string | null>(null);

  useEffect(() => {
    if (message === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message);
    const durationMs = Math.max(
      MIN_DURATION_MS,
      message.length * DURATION_PER_CHARACTER_MS,
    );
    const timer = setTimeout(() => setMessage(null), durationMs);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SnackbarContext value={setMessage}>
      {children}
      {message !== null && (
        <View role="status" style={[styles.snackbar, {bottom}]}>
          <AppText variant="control" color="surface" align="center">
            {message}
          </AppText>
        </View>
      )}
    </SnackbarContext>
  );
}

/** Returns a function that shows a short message above the docked bar. */
export function useSnackbar(): (message: string) => void {
  return useContext(SnackbarContext);
}

const useStyles = createThemedStyles(colors => ({
  snackbar: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.dockedBar,
    pointerEvents: 'none',
  },
}));
