import { StatusBar } from 'expo-status-bar';
import { createContext, type PropsWithChildren, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Theme, themes } from '@/constants/theme';
import { useSettingsStore } from '@/store/settings';

export const ThemeContext = createContext<Theme>(themes.light);

export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useSettingsStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'auto' ? systemScheme : appearance];
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme at module load and returns the hook that selects one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (
    colors: Theme['colors'],
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create<Styles>(defineStyles(themes.light.colors)),
    dark: StyleSheet.create<Styles>(defineStyles(themes.dark.colors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
