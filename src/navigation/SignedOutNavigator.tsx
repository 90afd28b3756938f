import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {SignInCodeScreen} from '../screens/auth/SignInCodeScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {useStackOptions} from './useStackOptions';

export type SignedOutParamList = {
  SignIn: undefined;
  /** `email` is set after a link was requested, and `code` after a link was opened. */
  SignInCode: {email?: string; code?: string};
};

export type SignedOutScreenProps<Name extends keyof SignedOutParamList> =
  NativeStackScreenProps<SignedOutParamList, Name>;

const Stack = createNativeStackNavigator<SignedOutParamList>();

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
