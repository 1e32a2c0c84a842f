// Lets the Expo CLI run with no internet and no terminal.
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // The dev server cannot serve a lazy chunk from outside dev/, its project root.
  EXPO_NO_METRO_LAZY: '1',
};
