// Loads the stored state, then mounts the router inside the providers.
import { useCallback, useEffect, useMemo, useState } from 'react';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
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

export function AppProviders({ services, children }) {
  const [{ store, error }, setLoadResult] = useState({});
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const sessionFactory = useMemo(() => createSessionFactory(services), [services]);
  const isReady = Boolean((store || error) && (areFontsLoaded || fontError));

  const loadState = useCallback(() => {
    loadStore(services).then(
      (loadedStore) => setLoadResult({ store: loadedStore }),
      (loadError) => setLoadResult({ error: loadError }),
    );
  }, [services]);

  useEffect(loadState, [loadState]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (error) {
    return (
      <ThemeProvider preference="system">
        <LoadFailureScreen error={error} onRetry={loadState} />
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
  const routes = require.context('./app');
  SplashScreen.preventAutoHideAsync();
  registerRootComponent(function Sightglass() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  });
}
