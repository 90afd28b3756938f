import {FORM_ERROR} from 'final-form';
import {useState, type ReactElement} from 'react';
import {Form} from 'react-final-form';
import {AlertDialog, AppText, type Confirmation} from '../../../components/ui';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {FormTextField} from '../../shared/form/fields';

interface Props extends Confirmation {
  label: string;
  maxLength: number;
  multiline?: boolean;
  initialText: string | null;
  /** Receives null for empty text. The dialog closes when it resolves. */
  onSubmit: (text: string | null) => Promise<void>;
  onClose: () => void;
}

/** A dialog with one optional text field. It stays open and keeps the text if saving fails. */
export function TextDialog({
  label,
  maxLength,
  multiline,
  initialText,
  onSubmit,
  onClose,
  ...confirmation
}: Props): ReactElement {
  const getErrorMessage = useErrorMessage();
  const [initialValues] = useState({text: initialText ?? ''});

  async function submitText({text}: {text: string}) {
    try {
      await onSubmit(text.trim() || null);
      onClose();
    } catch (error) {
      return {[FORM_ERROR]: getErrorMessage(error)};
    }
  }

  return (
    <Form initialValues={initialValues} onSubmit={submitText}>
      {({form, submitting, submitError}) => (
        <AlertDialog
          {...confirmation}
          isConfirmDisabled={submitting}
          onConfirm={form.submit}
          onCancel={onClose}>
          <FormTextField
            name="text"
            isOptional
            autoFocus={!multiline}
            label={label}
            maxLength={maxLength}
            multiline={multiline}
            onSubmitEditing={multiline ? undefined : form.submit}
          />
          {submitError ? (
            <AppText variant="secondary" color="alarm" role="alert">
              {submitError}
            </AppText>
          ) : null}
        </AlertDialog>
      )}
    </Form>
  );
}
