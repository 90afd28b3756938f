import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ListGroupSegment,
  ListRow,
  SectionHeader,
  useContentStyle,
} from '../../../components/ui';
import {
  getAccountStatus,
  type AccountStatus,
  type ManagedUser,
} from '../../../domain/accounts';
import {createSearchMatcher} from '../../../domain/search';
import {useUser} from '../../../hooks/useSession';
import {SPACING} from '../../../theme';
import {NoMatchPlaceholder} from '../../shared/NoMatchPlaceholder';
import {Avatar} from './Avatar';

const STATUSES: AccountStatus[] = ['invited', 'active', 'deactivated'];

type Item =
  | {type: 'header'; status: AccountStatus; userCount: number}
  | {type: 'user'; user: ManagedUser; isFirst: boolean; isLast: boolean};

function listItems(users: ManagedUser[]): Item[] {
  return STATUSES.flatMap(status => {
    const group = users.filter(user => getAccountStatus(user) === status);
    const header: Item = {type: 'header', status, userCount: group.length};
    const rows = group.map((user, index): Item => ({
      type: 'user',
      user,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    }));
    return rows.length > 0 ? [header, ...rows] : [];
  });
}

function UserRow({user}: {user: ManagedUser}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSelf = useUser().id === user.id;
  const role = t(`common.role.${user.role}`);
  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={
        isSelf
          ? t('accounts.users.self', {name: user.displayName})
          : user.displayName
      }
      subtitle={`${role} · ${user.email}`}
      hasChevron
      onPress={() => navigation.navigate('UserForm', {user})}
    />
  );
}

interface Props {
  users: ManagedUser[];
  query: string;
}

export function UserList({users, query}: Props): ReactElement {
  const {t} = useTranslation();
  const contentStyle = useContentStyle(true);
  const isMatch = createSearchMatcher(query);
  const matches = users.filter(user =>
    isMatch([user.displayName, user.email, t(`common.role.${user.role}`)]),
  );
  return (
    <FlashList
      data={listItems(matches)}
      keyExtractor={item => (item.type === 'user' ? item.user.id : item.status)}
      getItemType={item => item.type}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      ListEmptyComponent={NoMatchPlaceholder}
      renderItem={({item}) =>
        item.type === 'header' ? (
          <View style={styles.header}>
            <SectionHeader
              title={t(`accounts.status.${item.status}`)}
              detail={String(item.userCount)}
            />
          </View>
        ) : (
          <ListGroupSegment isFirst={item.isFirst} isLast={item.isLast}>
            <UserRow user={item.user} />
          </ListGroupSegment>
        )
      }
    />
  );
}

const styles = StyleSheet.create({header: {paddingBottom: SPACING.md}});
