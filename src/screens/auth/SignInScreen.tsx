import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import {useRef, type ReactElement} from 'react';
import {Form} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {Banner, Column, TextButton} from '../../components/ui';
import {MAX_LENGTHS} from '../../domain/fieldLimits';
import type {Schemas} from '../../domain/records';
import type {SignedOutScreenProps} from '../../navigation/SignedOutNavigator';
import {useAppSelector} from '../../redux/store';
import {FormTextField} from '../shared/form/fields';
import {AuthLayout} from './components/AuthLayout';
import {RequestLinkButton} from './components/RequestLinkButton';
import {SignInForm} from './components/SignInForm';
import {useServerPrompt} from './useServerPrompt';
import {useSignInSubmit} from './useSignInSubmit';

const EMPTY_CREDENTIALS: Schemas['Credentials'] = {email: '', password: ''};

export function SignInScreen({
  navigation,
}: SignedOutScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const serverPrompt = useServerPrompt();
  const submit = useSignInSubmit(serverPrompt, t('auth.wrongCredentials'));
  const hasExpired = useAppSelector(state => state.session.hasExpired);
  const passwordInput = useRef<TextInput>(null);

  return (
    <AuthLayout
      title={t('common.appName')}
      message={t('auth.tagline')}
      serverPrompt={serverPrompt}>
      {hasExpired && (
        <Banner title={t('auth.expired')} message={t('auth.expiredHint')} />
      )}
      <Form<Schemas['Credentials']>
        initialValues={EMPTY_CREDENTIALS}
        onSubmit={credentials => submit(api => api.signIn(credentials))}>
        {({form, values: {email}}) => (
          <>
            <SignInForm>
              <FormTextField
                name="email"
                label={t('auth.email')}
                icon={Mail}
                maxLength={MAX_LENGTHS.email}
                inputMode="email"
                autoComplete="username"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => passwordInput.current?.focus()}
              />
              <FormTextField
                ref={passwordInput}
                name="password"
                label={t('auth.password')}
                icon={Lock}
                maxLength={MAX_LENGTHS.password}
                secureTextEntry
                autoComplete="current-password"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="go"
                onSubmitEditing={form.submit}
              />
            </SignInForm>
            <Column gap="none">
              <RequestLinkButton
                label={t('auth.requestLink')}
                email={email}
                serverPrompt={serverPrompt}
                onSent={() =>
                  navigation.navigate('SignInCode', {email: email.trim()})
                }
              />
              <TextButton
                icon={KeyRound}
                label={t('auth.enterCode')}
                onPress={() => navigation.navigate('SignInCode', {})}
              />
            </Column>
          </>
        )}
      </Form>
    </AuthLayout>
  );
}
