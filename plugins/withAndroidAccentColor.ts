import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} from 'expo/config-plugins';

import { COLORS, type ColorScheme } from '../constants/colors';

const COLOR_NAME = 'colorAccent';
const COLOR_MODS = { light: withAndroidColors, dark: withAndroidColorsNight };

function withColorResource(config: ExpoConfig, colorScheme: ColorScheme): ExpoConfig {
  return COLOR_MODS[colorScheme](config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value: COLORS[colorScheme].accent,
    });
    return modConfig;
  });
}

function withThemeAttribute(config: ExpoConfig): ExpoConfig {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
}

/** Replaces AppCompat's teal in the date and time dialogs and the text selection handles. */
export default function withAndroidAccentColor(config: ExpoConfig): ExpoConfig {
  return withPlugins(config, [
    [withColorResource, 'light'],
    [withColorResource, 'dark'],
    withThemeAttribute,
  ]);
}
