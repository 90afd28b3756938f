import type {ReactElement, ReactNode} from 'react';
import {useForm, useFormState} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Surface} from '../../../components/ui';

/** The fields of the enclosing form between its "Sign-in failed" banner and its button. */
export function SignInForm({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const form = useForm();
  const {submitting, submitError} = useFormState();
  return (
    <Surface>
      {submitError && (
        <Banner tone="alarm" title={t('auth.failed')} message={submitError} />
      )}
      {children}
      <Button
        label={t(submitError ? 'common.retry' : 'auth.signIn')}
        isBusy={submitting}
        onPress={form.submit}
      />
    </Surface>
  );
}
