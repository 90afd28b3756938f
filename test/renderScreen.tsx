import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render, waitFor} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {ServicesContext} from '../src/hooks/useServices';
import {SessionContext, UserContext} from '../src/hooks/useSession';
import {i18n} from '../src/i18n';
import {updateSettings} from '../src/redux/settings/slice';
import {createAppStore} from '../src/redux/store';
import {createPhone, openPhoneSession} from './phone';

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

/**
 * Renders one pushed screen on a synced phone, which is faster than the whole app.
 */
export async function renderScreen(server, component, params, settings = {}) {
  const phone = await createPhone(server);
  const session = await openPhoneSession(phone);
  const {store} = createAppStore(phone.services.settingsStorage);
  store.dispatch(updateSettings(settings));
  await i18n.changeLanguage(settings.language ?? 'en');
  const navigation = createNavigationContainerRef();
  render(
    <Provider store={store}>
      <ServicesContext value={phone.services}>
        <SessionContext value={session}>
          <UserContext value={server.user}>
            <NavigationContainer
              ref={navigation}
              initialState={{
                routes: [{name: 'Tabs'}, {name: 'Tested', params}],
              }}>
              <Stack.Navigator screenOptions={{headerShown: false}}>
                <Stack.Screen name="Tabs" component={EmptyScreen} />
                <Stack.Screen name="AssetDetail" component={EmptyScreen} />
                <Stack.Screen name="Tested" component={component} />
              </Stack.Navigator>
            </NavigationContainer>
          </UserContext>
        </SessionContext>
      </ServicesContext>
    </Provider>,
  );
  return {
    /** Waits until the screen has closed, then uploads its writes. */
    async waitForSave() {
      await waitFor(() =>
        expect(navigation.getCurrentRoute().name).not.toBe('Tested'),
      );
      await act(() => session.syncLoop.requestSync());
    },
  };
}
