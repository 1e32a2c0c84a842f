// Provides the palette for the chosen theme: light, dark or system.
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES } from '../constants/colors';

const THEMES = {
  light: { isDark: false, colors: PALETTES.light },
  dark: { isDark: true, colors: PALETTES.dark },
};

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ preference, children }) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'dark' ? THEMES.dark : THEMES.light}>{children}</ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet `buildStyles(colors)`, created once per palette. */
export function createThemedStyles(buildStyles) {
  const styleSheets = new Map();
  return function useStyles() {
    const { colors } = useTheme();
    if (!styleSheets.has(colors)) styleSheets.set(colors, StyleSheet.create(buildStyles(colors)));
    return styleSheets.get(colors);
  };
}
