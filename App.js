import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppProviders } from './src/bootstrap/AppProviders';
import { createStore } from './src/bootstrap/createStore';
import { AppNavigation } from './src/navigation/AppNavigation';
import { fontAssets } from './src/shared/theme/typography';

SplashScreen.preventAutoHideAsync();

/** `services` holds `apiUrl` and the device adapters. `children` render above every screen. */
export function App({ services, children }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [store, setStore] = useState(null);

  useEffect(() => {
    createStore(services).then(setStore);
  }, [services]);

  if (!store || !(areFontsLoaded || fontError)) return null;
  return (
    <AppProviders store={store} services={services}>
      <AppNavigation onReady={SplashScreen.hide} />
      {children}
    </AppProviders>
  );
}
