import {useNavigation} from '@react-navigation/native';
import {FORM_ERROR, type ValidationErrors} from 'final-form';
import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Form, useForm, useFormState} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {AppBar, Banner, Button, ScreenLayout} from '../../../components/ui';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useDiscardConfirmation} from '../useDiscardConfirmation';

interface LayoutProps<Result> {
  title: string;
  subtitle?: string;
  submitLabel?: string;
  /** Runs after a successful save. By default the screen closes. */
  onSaved?: (result: Result) => void;
  /** A button before the submit button. */
  secondaryButton?: ReactNode;
  children: ReactNode;
}

interface Props<Values, Result> extends LayoutProps<Result> {
  /** Read once, so that a synced change cannot replace what the user is typing. */
  initialValues: Values;
  /** Rules across fields. Each field checks its own text. */
  validate?: (values: Values) => ValidationErrors;
  onSubmit: (values: Values) => Promise<Result>;
}

function FormLayout<Result>({
  saved,
  ...props
}: LayoutProps<Result> & {saved: {result: Result} | null}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const form = useForm();
  const state = useFormState({
    subscription: {
      dirty: true,
      submitting: true,
      submitFailed: true,
      hasValidationErrors: true,
      submitError: true,
    },
  });
  useDiscardConfirmation(Boolean(state.dirty) && saved === null);
  const handleSaved = useEffectEvent((result: Result) =>
    props.onSaved ? props.onSaved(result) : navigation.goBack(),
  );
  useEffect(() => {
    if (saved) {
      handleSaved(saved.result);
    }
  }, [saved]);

  function submitForm() {
    // The keyboard would cover a field's error, and the snackbar after a save.
    Keyboard.dismiss();
    void form.submit();
  }

  const problem = state.hasValidationErrors
    ? t('common.form.fixErrors')
    : state.submitError;
  return (
    <ScreenLayout
      header={
        <>
          <AppBar
            title={props.title}
            subtitle={props.subtitle}
            onClose={navigation.goBack}
          />
          {state.submitFailed && problem ? (
            <Banner
              tone="alarm"
              title={t('common.form.saveFailed')}
              message={problem}
            />
          ) : null}
        </>
      }
      footer={
        <>
          {props.secondaryButton}
          <Button
            grow
            label={props.submitLabel ?? t('common.save')}
            isBusy={state.submitting || saved !== null}
            onPress={submitForm}
          />
        </>
      }>
      {props.children}
    </ScreenLayout>
  );
}

/** A form with a docked Save button. It says why Save failed and asks before discarding. */
export function FormScreen<Values extends object, Result>({
  initialValues,
  validate,
  onSubmit,
  ...layoutProps
}: Props<Values, Result>): ReactElement {
  const getErrorMessage = useErrorMessage();
  const [firstValues] = useState(initialValues);
  const [saved, setSaved] = useState<{result: Result} | null>(null);

  async function submitValues(values: Values) {
    try {
      setSaved({result: await onSubmit(values)});
    } catch (error) {
      return {[FORM_ERROR]: getErrorMessage(error)};
    }
  }

  return (
    <Form<Values>
      initialValues={firstValues}
      validate={validate}
      onSubmit={submitValues}
      subscription={{}}>
      {() => <FormLayout saved={saved} {...layoutProps} />}
    </Form>
  );
}
