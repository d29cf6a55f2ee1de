import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/constants/colors';
import { usePreferencesStore } from '@/stores/preferencesStore';

const ThemeContext = createContext<ColorScheme>('light');

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    // The native root view shows during transitions and behind the keyboard.
    void setBackgroundColorAsync(COLORS[colorScheme].page);
  }, [colorScheme]);

  return (
    <ThemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useActiveColorScheme(): ColorScheme {
  return use(ThemeContext);
}

export function useColors(): Colors {
  return COLORS[useActiveColorScheme()];
}

/** Builds a style sheet once per colour scheme, and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useActiveColorScheme()];
  };
}
