// Loads the stored state, then mounts the router inside the providers.
import { useEffect, useMemo, useState } from 'react';
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import { FONT_ASSETS } from './constants/fonts';
import { ServicesContext } from './contexts/ServicesContext';
import { SessionFactoryContext } from './contexts/SessionFactoryContext';
import { ThemeProvider } from './contexts/ThemeContext';
import { createSessionFactory } from './live/sessionFactory';
import LoadFailureScreen from './screens/LoadFailureScreen';
import { loadStore } from './store';
import { selectSettings } from './store/settings';

function StoredThemeProvider({ children }) {
  const preference = useSelector((state) => selectSettings(state).theme);
  return <ThemeProvider preference={preference}>{children}</ThemeProvider>;
}

/** Resolves with `{ store }` or `{ error }`. A font that fails to load leaves the system's in use. */
export async function loadApp(services) {
  const [storeResult] = await Promise.allSettled([loadStore(services), loadFonts(FONT_ASSETS)]);
  return { store: storeResult.value, error: storeResult.reason };
}

/** `initialLoad` is a promise from loadApp. */
export function AppProviders({ services, initialLoad, children }) {
  const [{ store, error }, setLoadResult] = useState({});
  const sessionFactory = useMemo(() => createSessionFactory(services), [services]);
  const isReady = Boolean(store || error);

  useEffect(() => {
    initialLoad.then(setLoadResult);
  }, [initialLoad]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (error) {
    return (
      <ThemeProvider preference="system">
        <LoadFailureScreen error={error} onRetry={() => loadApp(services).then(setLoadResult)} />
      </ThemeProvider>
    );
  }
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <SessionFactoryContext value={sessionFactory}>
          <StoredThemeProvider>{children}</StoredThemeProvider>
        </SessionFactoryContext>
      </StoreProvider>
    </ServicesContext>
  );
}

export function startApp(services) {
  // Storage and fonts load while the router's modules are evaluated.
  const initialLoad = loadApp(services);
  const routes = require.context('./app');
  SplashScreen.preventAutoHideAsync();
  registerRootComponent(function Sightglass() {
    return (
      <AppProviders services={services} initialLoad={initialLoad}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  });
}
