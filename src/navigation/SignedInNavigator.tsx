import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {ScreenLayout} from '../components/ui';
import type {User} from '../domain/records';
import {useOpenSession} from '../hooks/useOpenSession';
import {SessionContext, UserContext} from '../hooks/useSession';
import {CaptureScreen} from '../screens/capture/CaptureScreen';
import {PointDetailScreen} from '../screens/point/PointDetailScreen';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function SignedInNavigator({
  serverUrl,
  user,
}: {
  serverUrl: string;
  user: User;
}): ReactElement {
  const session = useOpenSession(serverUrl, user.id);
  if (session === null) {
    return <ScreenLayout />;
  }
  return (
    <SessionContext value={session}>
      <UserContext value={user}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="PointDetail" component={PointDetailScreen} />
          <Stack.Screen name="Capture" component={CaptureScreen} />
        </Stack.Navigator>
      </UserContext>
    </SessionContext>
  );
}
