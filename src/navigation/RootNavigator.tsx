import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useAppSelector} from '../redux/store';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {useTheme} from '../theme';
import {SignedInNavigator} from './SignedInNavigator';

export function RootNavigator(): ReactElement {
  const {isDark, colors} = useTheme();
  const user = useAppSelector(state => state.session.user);
  const serverUrl = useAppSelector(state => state.session.serverUrl);
  if (user === null || serverUrl === null) {
    return <SignInScreen />;
  }
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      key={user.id}
      documentTitle={{enabled: false}}
      theme={{
        ...baseTheme,
        colors: {...baseTheme.colors, background: colors.page},
      }}>
      <SignedInNavigator serverUrl={serverUrl} user={user} />
    </NavigationContainer>
  );
}
