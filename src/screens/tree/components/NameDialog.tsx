import {FORM_ERROR} from 'final-form';
import type {ReactElement} from 'react';
import {Form} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {AlertDialog, Banner} from '../../../components/ui';
import {MAX_LENGTHS} from '../../../domain/fieldLimits';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {FormTextField} from '../../shared/form/fields';

export interface NameRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  initialName: string;
  onSubmit: (name: string) => Promise<unknown>;
}

/** Asks for the name of a new area, or for a new name. */
export function NameDialog({
  initialName,
  onSubmit,
  onClose,
  ...dialogProps
}: NameRequest & {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();

  async function submitName({name}: {name: string}) {
    try {
      if (name.trim() !== initialName) {
        await onSubmit(name.trim());
      }
      onClose();
    } catch (error) {
      return {[FORM_ERROR]: getErrorMessage(error)};
    }
  }

  return (
    <Form initialValues={{name: initialName}} onSubmit={submitName}>
      {({form, submitting, submitError}) => (
        <AlertDialog
          {...dialogProps}
          isConfirmDisabled={submitting}
          onConfirm={form.submit}
          onCancel={onClose}>
          <FormTextField
            name="name"
            autoFocus
            label={t('assets.name')}
            maxLength={MAX_LENGTHS.name}
            enterKeyHint="done"
            onSubmitEditing={form.submit}
          />
          {submitError && (
            <Banner
              tone="alarm"
              title={t('common.form.saveFailed')}
              message={submitError}
            />
          )}
        </AlertDialog>
      )}
    </Form>
  );
}
