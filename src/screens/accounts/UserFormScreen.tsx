import UserX from 'lucide-react-native/icons/user-x';
import pick from 'lodash/pick';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Surface} from '../../components/ui';
import type {ManagedUser} from '../../domain/accounts';
import {MAX_LENGTHS} from '../../domain/fieldLimits';
import {useSession} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import {updateUser} from '../../operations/editUsers';
import {FormTextField} from '../shared/form/fields';
import {FormScreen} from '../shared/form/FormScreen';
import {RoleField, SitesField} from './components/AccessFields';
import {AccountActions} from './components/AccountActions';
import {useFieldRefusal} from './useFieldRefusal';

type Values = Pick<ManagedUser, 'displayName' | 'role' | 'siteIds'>;

export function UserFormScreen({
  navigation,
  route,
}: RootScreenProps<'UserForm'>): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const {user} = route.params;
  const {getErrors, throwRefusal} = useFieldRefusal<Values>(
    ({code}, {role}) =>
      code === 'last_admin' && {
        field: role === 'admin' ? 'siteIds' : 'role',
        message: t('accounts.user.lastAdmin'),
      },
  );

  return (
    <FormScreen<Values, void>
      title={user.displayName}
      subtitle={user.email}
      initialValues={pick(user, 'displayName', 'role', 'siteIds')}
      validate={getErrors}
      onSubmit={values =>
        updateUser(session, user, values).catch(error =>
          throwRefusal(error, values),
        )
      }>
      {!user.isActive && (
        <Banner
          tone="neutral"
          icon={UserX}
          title={t('accounts.user.inactive')}
          message={t('accounts.user.inactiveHint')}
        />
      )}
      {user.hasOtherSites ? (
        <>
          <Banner
            title={t('accounts.user.otherSites', {
              role: t(`common.role.${user.role}`),
            })}
            message={t('accounts.user.otherSitesHint')}
          />
          <SitesField isOptional />
        </>
      ) : (
        <>
          <Surface>
            <FormTextField
              name="displayName"
              label={t('accounts.name')}
              maxLength={MAX_LENGTHS.name}
              autoCapitalize="words"
            />
          </Surface>
          <RoleField />
          {/* Only the first admin is without a site, until they create one. */}
          {user.siteIds.length > 0 && <SitesField />}
          <AccountActions
            user={user}
            onChanged={changedUser => navigation.setParams({user: changedUser})}
          />
        </>
      )}
    </FormScreen>
  );
}
