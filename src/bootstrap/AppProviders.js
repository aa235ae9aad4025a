import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ServicesContext } from '../shared/config/services';
import { LanguageProvider } from '../shared/i18n/LanguageProvider';
import { AppearanceProvider } from '../shared/theme/AppearanceProvider';
import { Snackbar } from '../shared/ui';
import { subscribeToDeviceState } from './subscribeToDeviceState';

export function AppProviders({ store, services, children }) {
  useEffect(() => subscribeToDeviceState(store, services), [store, services]);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <LanguageProvider>
                <AppearanceProvider>
                  {children}
                  <Snackbar />
                </AppearanceProvider>
              </LanguageProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
