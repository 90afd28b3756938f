import {useEffect, useState, type ReactElement} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {ConfirmationProvider, SnackbarProvider} from './components/ui';
import {ServicesContext} from './hooks/useServices';
import {getDeviceLanguage, i18n} from './i18n';
import {RootNavigator} from './navigation/RootNavigator';
import type {Services} from './platform/Services';
import {createAppStore, useAppSelector} from './redux/store';
import {ErrorBoundary} from './screens/shared/ErrorBoundary';
import {createConnectionManager} from './sensors/connectionManager';
import {DARK_THEME, LIGHT_THEME, ThemeContext} from './theme';

function ThemedApp() {
  const systemScheme = useColorScheme();
  const theme = useAppSelector(state => state.settings.theme);
  const language = useAppSelector(state => state.settings.language);
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';

  useEffect(() => {
    void i18n.changeLanguage(language ?? getDeviceLanguage());
  }, [language]);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SnackbarProvider>
        <ConfirmationProvider>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </ConfirmationProvider>
      </SnackbarProvider>
    </ThemeContext>
  );
}

export function App({services}: {services: Services}): ReactElement {
  const [{store, persistor}] = useState(() =>
    createAppStore(services.settingsStorage),
  );
  const [appServices] = useState(() => ({
    ...services,
    connectionManager: createConnectionManager(services.sensorLink),
  }));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={appServices}>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <ThemedApp />
            </PersistGate>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
