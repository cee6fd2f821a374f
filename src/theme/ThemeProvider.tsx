import Ionicons from '@expo/vector-icons/Ionicons';
import { ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';

import { createNavigationTheme } from './navigationTheme';
import { createPaperTheme } from './paperTheme';
import { darkTheme, lightTheme, ThemeContext } from './theme';

const paperSettings: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} />
  ),
};

/** Applies the system's light or dark theme to the app, Paper and the navigator. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
      </PaperProvider>
    </ThemeContext>
  );
}
