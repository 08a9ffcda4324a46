import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/constants/colors';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

/** Fixes the colour scheme of a subtree, such as the controls over a photo. */
export const ColorSchemeOverride = createContext<ColorScheme | null>(null);

export function useTheme(): Theme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = use(ColorSchemeOverride) ?? systemScheme;
  return { colorScheme, colors: COLORS[colorScheme] };
}

/** Builds one style sheet per colour scheme and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().colorScheme];
  };
}
