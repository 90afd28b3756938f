import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';
import {ScreenLayout} from '../components/ui';
import type {User} from '../domain/records';
import {useOpenSession} from '../hooks/useOpenSession';
import {SessionContext, UserContext} from '../hooks/useSession';
import {ACCOUNT_SCREENS} from './groups/account';
import {ACTION_SCREENS} from './groups/action';
import {ANALYSIS_SCREENS} from './groups/analysis';
import {ASSET_SCREENS} from './groups/asset';
import {ATTENTION_SCREENS} from './groups/attention';
import {ENTRY_SCREENS} from './groups/entry';
import {ROUTE_SCREENS} from './groups/route';
import {SETTINGS_SCREENS} from './groups/settings';
import {SYNC_SCREENS} from './groups/sync';
import {TRANSFER_SCREENS} from './groups/transfer';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';
import {useStackOptions} from './useStackOptions';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREENS = Object.entries({
  ...ACCOUNT_SCREENS,
  ...ACTION_SCREENS,
  ...ANALYSIS_SCREENS,
  ...ASSET_SCREENS,
  ...ATTENTION_SCREENS,
  ...ENTRY_SCREENS,
  ...ROUTE_SCREENS,
  ...SETTINGS_SCREENS,
  ...SYNC_SCREENS,
  ...TRANSFER_SCREENS,
}) as [keyof RootStackParamList, ComponentType][];

export function SignedInNavigator({
  serverUrl,
  user,
}: {
  serverUrl: string;
  user: User;
}): ReactElement {
  const session = useOpenSession(serverUrl, user.id);
  const stackOptions = useStackOptions();
  if (session === null) {
    return <ScreenLayout />;
  }
  return (
    <SessionContext value={session}>
      <UserContext value={user}>
        <Stack.Navigator screenOptions={stackOptions}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {SCREENS.map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </UserContext>
    </SessionContext>
  );
}
