import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../components/ui';
import {useSignInLink} from '../hooks/useSignInLink';
import {useAppSelector} from '../redux/store';
import {WelcomeScreen} from '../screens/auth/WelcomeScreen';
import {useTheme} from '../theme';
import {SignedInNavigator} from './SignedInNavigator';
import {
  SignedOutNavigator,
  type SignedOutParamList,
} from './SignedOutNavigator';

export function RootNavigator(): ReactElement {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const {isDark, colors} = useTheme();
  const user = useAppSelector(state => state.session.user);
  const serverUrl = useAppSelector(state => state.session.serverUrl);
  const needsPassword = useAppSelector(state => state.session.needsPassword);
  const navigation = useNavigationContainerRef<SignedOutParamList>();
  const isSignedIn = user !== null && serverUrl !== null;

  useSignInLink(code => {
    if (isSignedIn) {
      showSnackbar(t('auth.alreadySignedIn', {email: user.email}));
    } else {
      navigation.navigate('SignInCode', {code}, {merge: true});
    }
  });

  if (isSignedIn && needsPassword) {
    return <WelcomeScreen serverUrl={serverUrl} user={user} />;
  }
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      key={user?.id}
      ref={navigation}
      documentTitle={{enabled: false}}
      theme={{
        ...baseTheme,
        colors: {...baseTheme.colors, background: colors.page},
      }}>
      {isSignedIn ? (
        <SignedInNavigator serverUrl={serverUrl} user={user} />
      ) : (
        <SignedOutNavigator />
      )}
    </NavigationContainer>
  );
}
