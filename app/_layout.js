// The root stack. Without a workspace only setup and import are reachable.
import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ToastHost } from '../components/kit';
import { useTheme } from '../contexts/ThemeContext';
import { useAppEffects } from '../hooks/useAppEffects';
import { useHasWorkspace } from '../hooks/useHasWorkspace';
import SaveFailureBanner from '../screens/SaveFailureBanner';

export { default as ErrorBoundary } from '../screens/UnexpectedErrorScreen';

export default function RootLayout() {
  const { colors, isDark } = useTheme();
  const hasWorkspace = useHasWorkspace();
  useAppEffects();

  return (
    <NavigationThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
        <Stack.Protected guard={hasWorkspace}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="poi/[id]" />
        </Stack.Protected>
        <Stack.Protected guard={!hasWorkspace}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
      </Stack>
      <SaveFailureBanner />
      <ToastHost />
    </NavigationThemeProvider>
  );
}
