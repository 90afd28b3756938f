import X from 'lucide-react-native/icons/x';
import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, useWindowDimensions} from 'react-native';
import ActionSheet, {
  ScrollView,
  type ActionSheetRef,
} from 'react-native-actions-sheet';
import {createThemedStyles, RADII, SIZES, SPACING, useTheme} from '../../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row} from './Stack';

/** Closes the sheet. `onClosed` runs once it is unmounted, since iOS shows one modal at a time. */
export type CloseSheet = (onClosed?: () => void) => void;

interface Props {
  title: string;
  /** Called once the sheet has closed. The parent then unmounts it. */
  onClose: () => void;
  children: (closeSheet: CloseSheet) => ReactNode;
}

/** A bottom sheet that opens when it is mounted. */
export function ModalSheet({title, onClose, children}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  // The library does not lay out again after a rotation, so a new width mounts it anew.
  const {width} = useWindowDimensions();
  const sheet = useRef<ActionSheetRef>(null);
  const afterClose = useRef<(() => void) | undefined>(undefined);

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.show();
  }, [width]);
  // The sheet's native modal is still presented during `onClose`, and iOS would present a picker on it.
  useEffect(() => () => afterClose.current?.(), []);

  const closeSheet: CloseSheet = onClosed => {
    afterClose.current = onClosed;
    sheet.current?.hide();
  };

  return (
    <ActionSheet
      key={width}
      ref={sheet}
      gestureEnabled
      onClose={onClose}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={1}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}>
      <Row style={styles.header}>
        <AppText
          variant="section"
          role="heading"
          numberOfLines={2}
          style={styles.title}>
          {title}
        </AppText>
        <IconButton
          variant="plain"
          icon={X}
          label={t('common.close')}
          onPress={() => closeSheet()}
        />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children(closeSheet)}
      </ScrollView>
    </ActionSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    maxWidth: SIZES.maxContentWidth,
    maxHeight: '90%',
  },
  indicator: {
    backgroundColor: colors.divider,
    width: 40,
    height: 5,
    marginTop: SPACING.sm,
  },
  header: {paddingLeft: SPACING.lg, paddingRight: SPACING.xs},
  title: {flex: 1},
  content: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
}));
