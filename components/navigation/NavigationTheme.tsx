import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { useTheme } from '@/lib/hooks/useTheme';

interface NavigationThemeProps {
  children: ReactNode;
}

/** Applies the palette to the navigators, the status bar and the root view. */
export function NavigationTheme({ children }: NavigationThemeProps): ReactElement {
  const { colors, colorScheme } = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.separator,
      notification: colors.red,
    },
  };
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
