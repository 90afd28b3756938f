import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppBar,
  FloatingActionButton,
  ScreenLayout,
  SearchField,
} from '../../components/ui';
import {useSessionLoad} from '../../hooks/useLiveQuery';
import {usePermission} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import type {Session} from '../../sync/session';
import {AsyncContent} from '../shared/AsyncContent';
import {AdminOnlyScreen} from './components/AdminOnlyScreen';
import {UserList} from './components/UserList';

function loadUsers({api}: Session) {
  return api.listUsers();
}

export function UserListScreen({
  navigation,
}: RootScreenProps<'Users'>): ReactElement {
  const {t} = useTranslation();
  const canManage = usePermission('manageUsers');
  const result = useSessionLoad(loadUsers);
  const [query, setQuery] = useState('');
  const {data: users, retry: reloadUsers} = result;
  const title = t('accounts.users.title');

  useEffect(
    () => navigation.addListener('focus', reloadUsers),
    [navigation, reloadUsers],
  );

  if (!canManage) {
    return <AdminOnlyScreen title={title} />;
  }
  return (
    <ScreenLayout
      isScrollable={!users}
      header={
        <>
          <AppBar title={title} onBack={navigation.goBack} />
          {!result.error && (
            <SearchField
              placeholder={t('accounts.users.search')}
              value={query}
              onChange={setQuery}
            />
          )}
        </>
      }
      floatingButton={
        users && (
          <FloatingActionButton
            label={t('accounts.invite.title')}
            onPress={() =>
              navigation.navigate('InviteUser', {
                listedEmails: users.map(user => user.email),
              })
            }
          />
        )
      }>
      <AsyncContent result={result} errorTitle={t('accounts.users.loadFailed')}>
        {loadedUsers => <UserList users={loadedUsers} query={query} />}
      </AsyncContent>
    </ScreenLayout>
  );
}
