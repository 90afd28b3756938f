import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppBar,
  Banner,
  ScreenLayout,
  Surface,
  useSnackbar,
} from '../../components/ui';
import {MAX_LENGTHS} from '../../domain/fieldLimits';
import type {Schemas} from '../../domain/records';
import {useSessionLoad} from '../../hooks/useLiveQuery';
import {useSession, useUser} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import type {Session} from '../../sync/session';
import {
  NewPasswordField,
  validateNewPassword,
} from '../auth/components/NewPasswordField';
import {AsyncContent} from '../shared/AsyncContent';
import {FormTextField} from '../shared/form/fields';
import {FormScreen} from '../shared/form/FormScreen';
import {useFieldRefusal} from './useFieldRefusal';

type Values = Schemas['PasswordChange'];

function loadPasswordState({api}: Session) {
  return api.getPasswordState();
}

export function ChangePasswordScreen({
  navigation,
}: RootScreenProps<'ChangePassword'>): ReactElement {
  const {t} = useTranslation();
  const {api} = useSession();
  const {email} = useUser();
  const showSnackbar = useSnackbar();
  const state = useSessionLoad(loadPasswordState);
  const {hasRefusal, getErrors, throwRefusal} = useFieldRefusal<Values>(
    ({field}) =>
      field === 'currentPassword' && {
        field,
        message: t('accounts.password.wrong'),
      },
  );
  const title = t('accounts.password.title');

  if (!state.data) {
    return (
      <ScreenLayout
        header={
          <AppBar title={title} subtitle={email} onClose={navigation.goBack} />
        }>
        <AsyncContent
          result={state}
          errorTitle={t('accounts.password.loadFailed')}>
          {() => null}
        </AsyncContent>
      </ScreenLayout>
    );
  }
  // A sign-in link replaces the current password only for a while, which can end on this screen.
  const requiresCurrentPassword =
    state.data.requiresCurrentPassword || hasRefusal;
  return (
    <FormScreen<Values, void>
      title={title}
      subtitle={email}
      initialValues={{currentPassword: '', newPassword: ''}}
      validate={values => ({
        ...validateNewPassword(values, t),
        ...getErrors(values),
      })}
      onSubmit={values =>
        api.changePassword(values).catch(error => throwRefusal(error, values))
      }
      onSaved={() => {
        showSnackbar(t('accounts.password.saved'));
        navigation.goBack();
      }}>
      <Surface>
        {requiresCurrentPassword && (
          <FormTextField
            name="currentPassword"
            label={t('accounts.password.current')}
            hint={t('accounts.password.currentHint')}
            icon={Lock}
            maxLength={MAX_LENGTHS.password}
            secureTextEntry
            autoComplete="current-password"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <NewPasswordField />
      </Surface>
      <Banner
        title={t('accounts.password.otherPhones')}
        message={t('accounts.password.otherPhonesHint')}
      />
    </FormScreen>
  );
}
