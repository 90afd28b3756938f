import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppBar,
  FloatingActionButton,
  ScreenLayout,
  SearchField,
} from '../../components/ui';
import {useSessionLoad} from '../../hooks/useLiveQuery';
import type {Session} from '../../sync/session';
import {AsyncContent} from '../shared/AsyncContent';
import {RoleScreen} from '../shared/RoleScreen';
import {UserList} from './components/UserList';

function loadUsers({api}: Session) {
  return api.listUsers();
}

function UserDirectory() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const result = useSessionLoad(loadUsers);
  const [query, setQuery] = useState('');
  const {data: users, retry: reloadUsers} = result;
  const title = t('accounts.users.title');

  useEffect(
    () => navigation.addListener('focus', reloadUsers),
    [navigation, reloadUsers],
  );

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

export function UserListScreen(): ReactElement {
  return (
    <RoleScreen permission="manageUsers">
      <UserDirectory />
    </RoleScreen>
  );
}
