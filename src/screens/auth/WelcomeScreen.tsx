import {FORM_ERROR} from 'final-form';
import type {ReactElement} from 'react';
import {Form} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Surface, TextButton} from '../../components/ui';
import type {User} from '../../domain/records';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useServices} from '../../hooks/useServices';
import {dismissPasswordPrompt} from '../../redux/session/slice';
import {useAppDispatch} from '../../redux/store';
import {AuthLayout} from './components/AuthLayout';
import {
  NewPasswordField,
  validateNewPassword,
} from './components/NewPasswordField';

interface Props {
  serverUrl: string;
  user: User;
}

/** Offers a password to a user who signed in by link and has none. */
export function WelcomeScreen({serverUrl, user}: Props): ReactElement {
  const {t} = useTranslation();
  const {createApi, tokenStore} = useServices();
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();

  async function savePassword({newPassword}: {newPassword: string}) {
    try {
      const api = createApi({serverUrl, tokenStore});
      await api.changePassword({currentPassword: null, newPassword});
      dispatch(dismissPasswordPrompt());
    } catch (error) {
      return {[FORM_ERROR]: getErrorMessage(error)};
    }
  }

  return (
    <AuthLayout
      title={t('auth.welcome', {name: user.displayName})}
      message={t('auth.welcomeMessage', {email: user.email})}>
      <Form
        validate={values => validateNewPassword(values, t)}
        onSubmit={savePassword}>
        {({form, submitting, submitError}) => (
          <Surface>
            {submitError && (
              <Banner
                tone="alarm"
                title={t('common.form.saveFailed')}
                message={submitError}
              />
            )}
            <NewPasswordField />
            <Button
              label={t('auth.savePassword')}
              isBusy={submitting}
              onPress={form.submit}
            />
          </Surface>
        )}
      </Form>
      <TextButton
        label={t('auth.skipPassword')}
        onPress={() => dispatch(dismissPasswordPrompt())}
      />
    </AuthLayout>
  );
}
