import KeyRound from 'lucide-react-native/icons/key-round';
import Send from 'lucide-react-native/icons/send';
import {useEffect, type ReactElement} from 'react';
import {Form, useForm} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {AppBar, TextButton, useSnackbar} from '../../components/ui';
import {extractSignInCode} from '../../domain/accounts';
import {MAX_LENGTHS} from '../../domain/fieldLimits';
import type {SignedOutScreenProps} from '../../navigation/SignedOutNavigator';
import {FormTextField} from '../shared/form/fields';
import {AuthLayout} from './components/AuthLayout';
import {RequestLinkButton} from './components/RequestLinkButton';
import {SignInForm} from './components/SignInForm';
import {useServerPrompt} from './useServerPrompt';
import {useSignInSubmit} from './useSignInSubmit';

/** Submits the code of an opened link at once. */
function CodeField({linkCode}: {linkCode: string | undefined}) {
  const {t} = useTranslation();
  const form = useForm();
  useEffect(() => {
    if (linkCode) {
      form.change('code', linkCode);
      void form.submit();
    }
  }, [form, linkCode]);
  return (
    <FormTextField
      name="code"
      label={t('auth.code')}
      hint={t('auth.codeHint')}
      icon={KeyRound}
      maxLength={MAX_LENGTHS.shortText}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={form.submit}
    />
  );
}

export function SignInCodeScreen({
  navigation,
  route,
}: SignedOutScreenProps<'SignInCode'>): ReactElement {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const serverPrompt = useServerPrompt();
  const submit = useSignInSubmit(serverPrompt, t('auth.wrongCode'));
  const {email, code: linkCode} = route.params;

  return (
    <AuthLayout
      header={<AppBar title="" onBack={navigation.goBack} />}
      title={t(email ? 'auth.checkMail' : 'auth.codeTitle')}
      message={email ? t('auth.linkSent', {email}) : t('auth.codeMessage')}
      serverPrompt={serverPrompt}>
      <Form<{code: string}>
        // A new form submits the link's code again after the server address is set.
        key={linkCode && serverPrompt.serverUrl}
        onSubmit={({code}) =>
          submit(api => api.verifyMagicCode(extractSignInCode(code)))
        }>
        {() => (
          <SignInForm>
            <CodeField linkCode={linkCode} />
          </SignInForm>
        )}
      </Form>
      {email ? (
        <RequestLinkButton
          label={t('auth.resendLink')}
          email={email}
          serverPrompt={serverPrompt}
          onSent={() => showSnackbar(t('auth.linkResent'))}
        />
      ) : (
        <TextButton
          icon={Send}
          label={t('auth.getNewLink')}
          onPress={navigation.goBack}
        />
      )}
    </AuthLayout>
  );
}
