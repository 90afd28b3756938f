import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {AppBar, Surface, useSnackbar} from '../../components/ui';
import {isEmailAddress, isSameEmail} from '../../domain/accounts';
import {MAX_LENGTHS} from '../../domain/fieldLimits';
import type {Schemas} from '../../domain/records';
import {useLanguage} from '../../hooks/useLanguage';
import {useSession} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import {inviteUser} from '../../operations/editUsers';
import {FormTextField} from '../shared/form/fields';
import {FormScreen} from '../shared/form/FormScreen';
import {SiteScreen} from '../shared/SiteScreen';
import {RoleField, SitesField} from './components/AccessFields';
import {useFieldRefusal} from './useFieldRefusal';

type Values = Omit<Schemas['Invitation'], 'id' | 'language'>;

export function InviteUserScreen({
  navigation,
  route,
}: RootScreenProps<'InviteUser'>): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const language = useLanguage();
  const showSnackbar = useSnackbar();
  const {getErrors, throwRefusal} = useFieldRefusal<Values>(
    ({code, field}) =>
      field === 'email' && {
        field,
        message: t(
          code === 'email_in_use'
            ? 'accounts.invite.emailInUse'
            : 'accounts.invite.emailInvalid',
        ),
      },
  );
  const title = t('accounts.invite.title');

  function validateValues(values: Values) {
    if (!isEmailAddress(values.email)) {
      return {email: t('accounts.invite.emailInvalid')};
    }
    return route.params.listedEmails.some(email =>
      isSameEmail(email, values.email),
    )
      ? {email: t('accounts.invite.emailListed')}
      : getErrors(values);
  }

  return (
    <SiteScreen header={<AppBar title={title} onClose={navigation.goBack} />}>
      {site => (
        <FormScreen
          title={title}
          submitLabel={t('accounts.invite.submit')}
          initialValues={{
            email: '',
            displayName: '',
            role: 'technician',
            siteIds: [site.id],
          }}
          validate={validateValues}
          onSubmit={values =>
            inviteUser(session, {...values, id: createUuid(), language}).catch(
              error => throwRefusal(error, values),
            )
          }
          onSaved={({email}) => {
            showSnackbar(t('accounts.invite.sent', {email}));
            navigation.goBack();
          }}>
          <Surface>
            <FormTextField
              name="displayName"
              label={t('accounts.name')}
              maxLength={MAX_LENGTHS.name}
              autoCapitalize="words"
            />
            <FormTextField
              name="email"
              label={t('auth.email')}
              hint={t('accounts.invite.emailHint')}
              icon={Mail}
              maxLength={MAX_LENGTHS.email}
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
            />
          </Surface>
          <RoleField />
          <SitesField />
        </FormScreen>
      )}
    </SiteScreen>
  );
}
