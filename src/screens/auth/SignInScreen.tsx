import {FORM_ERROR} from 'final-form';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Server from 'lucide-react-native/icons/server';
import {useState, type ReactElement} from 'react';
import {Form} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ApiError} from '../../api/ApiError';
import {
  AppText,
  Badge,
  Banner,
  Button,
  Column,
  Logo,
  Row,
  ScreenLayout,
  Surface,
  TextButton,
} from '../../components/ui';
import {MAX_LENGTHS} from '../../domain/fieldLimits';
import type {Schemas} from '../../domain/records';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useServerUrl, useSignIn} from '../../hooks/useSignIn';
import {useAppSelector} from '../../redux/store';
import {SPACING} from '../../theme';
import {FormTextField} from '../shared/form/fields';
import {ServerAddressDialog} from './components/ServerAddressDialog';

export function SignInScreen(): ReactElement {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const signIn = useSignIn();
  const serverUrl = useServerUrl();
  const hasExpired = useAppSelector(state => state.session.hasExpired);
  const [isEditingServer, setIsEditingServer] = useState(false);

  async function submitCredentials(credentials: Schemas['Credentials']) {
    if (serverUrl === null) {
      setIsEditingServer(true);
      return;
    }
    try {
      await signIn(serverUrl, api => api.signIn(credentials));
    } catch (error) {
      const isRefused = error instanceof ApiError && error.status === 401;
      return {
        [FORM_ERROR]: isRefused
          ? t('auth.wrongCredentials')
          : getErrorMessage(error),
      };
    }
  }

  return (
    <ScreenLayout>
      <Column gap="xs" style={styles.brand}>
        <Logo />
        <AppText variant="pageTitle" role="heading" style={styles.name}>
          {t('common.appName')}
        </AppText>
        <AppText color="textSecondary">{t('auth.tagline')}</AppText>
      </Column>
      {hasExpired && (
        <Banner title={t('auth.expired')} message={t('auth.expiredHint')} />
      )}
      <Form onSubmit={submitCredentials}>
        {({form, submitting, submitError}) => (
          <Surface>
            {submitError && (
              <Banner
                tone="alarm"
                title={t('auth.failed')}
                message={submitError}
              />
            )}
            <FormTextField
              name="email"
              label={t('auth.email')}
              icon={Mail}
              maxLength={MAX_LENGTHS.email}
              inputMode="email"
              autoComplete="username"
              autoCapitalize="none"
              autoCorrect={false}
            />
            <FormTextField
              name="password"
              label={t('auth.password')}
              icon={Lock}
              maxLength={MAX_LENGTHS.password}
              secureTextEntry
              autoComplete="current-password"
              autoCapitalize="none"
              onSubmitEditing={form.submit}
            />
            <Button
              label={t(submitError ? 'common.retry' : 'auth.signIn')}
              isBusy={submitting}
              onPress={form.submit}
            />
          </Surface>
        )}
      </Form>
      <Row wrap style={styles.footer}>
        <TextButton
          icon={Server}
          label={serverUrl?.split('/')[2] ?? t('auth.serverMissing')}
          onPress={() => setIsEditingServer(true)}
        />
        <Badge tone="brand" label={t('common.earlyAccess')} />
      </Row>
      {isEditingServer && (
        <ServerAddressDialog onClose={() => setIsEditingServer(false)} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  brand: {marginTop: 64, marginBottom: SPACING.md},
  name: {marginTop: SPACING.md},
  footer: {marginTop: 'auto', justifyContent: 'space-between'},
});
