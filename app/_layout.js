// The root stack. Setup closes by itself once a workspace is open.
import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ToastHost } from '../components/kit';
import { useTheme } from '../contexts/ThemeContext';
import { useHasWorkspace } from '../hooks/useHasWorkspace';
import SaveFailureBanner from '../screens/SaveFailureBanner';
import UnexpectedErrorScreen from '../screens/UnexpectedErrorScreen';

// The router's own boundary would wrap this layout, and an error would unmount the navigator.
function wrapScreen({ children }) {
  const renderFallback = (error, clearError) => (
    <UnexpectedErrorScreen error={error} onLeave={clearError} />
  );
  return <ErrorBoundary renderFallback={renderFallback}>{children}</ErrorBoundary>;
}

export default function RootLayout() {
  const { colors, isDark } = useTheme();
  const hasWorkspace = useHasWorkspace();

  return (
    <NavigationThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenLayout={wrapScreen}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={!hasWorkspace}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
      </Stack>
      <SaveFailureBanner />
      <ToastHost />
    </NavigationThemeProvider>
  );
}
