import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, SPACING} from '../../theme';
import {AppModal} from './AppModal';
import {AppText} from './AppText';
import {Button} from './Button';
import {Row} from './Stack';
import {Surface} from './Surface';

export interface Confirmation {
  /** A question. */
  title: string;
  message?: string;
  /** A verb. */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Props extends Confirmation {
  onConfirm: () => void;
  onCancel: () => void;
  isConfirmDisabled?: boolean;
  /** Fields below the message. */
  children?: ReactNode;
}

/** A dialog that is open for as long as it is mounted. */
export function AlertDialog(props: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const verticalPadding = {
    paddingTop: insets.top + SPACING.xl,
    paddingBottom: insets.bottom + SPACING.xl,
  };
  return (
    <AppModal transparent onRequestClose={props.onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, verticalPadding]}>
          <Surface
            role="alertdialog"
            aria-label={props.title}
            style={styles.dialog}>
            <AppText variant="heading" role="heading">
              {props.title}
            </AppText>
            {props.message ? (
              <AppText color="textSecondary">{props.message}</AppText>
            ) : null}
            {props.children}
            <Row wrap style={styles.buttons}>
              <Button
                grow
                variant="secondary"
                label={props.cancelLabel ?? t('common.cancel')}
                onPress={props.onCancel}
              />
              <Button
                grow
                variant={props.isDestructive ? 'destructive' : 'primary'}
                label={props.confirmLabel}
                disabled={props.isConfirmDisabled}
                onPress={props.onConfirm}
              />
            </Row>
          </Surface>
        </ScrollView>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

interface OpenDialog {
  confirmation: Confirmation;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation>(
  async () => false,
);

export function ConfirmationProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation => new Promise(resolve => setDialog({confirmation, resolve})),
    [],
  );

  function closeDialog(isConfirmed: boolean) {
    setDialog(null);
    dialog?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {dialog && (
        <AlertDialog
          {...dialog.confirmation}
          onConfirm={() => closeDialog(true)}
          onCancel={() => closeDialog(false)}
        />
      )}
    </ConfirmationContext>
  );
}

export function useConfirmation(): RequestConfirmation {
  return useContext(ConfirmationContext);
}

const useStyles = createThemedStyles(colors => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    padding: SPACING.xl,
  },
  buttons: {marginTop: SPACING.sm},
}));
