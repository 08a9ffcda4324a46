// Lets this file and the local plugins import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { COLORS } from './constants/colors';
import englishLocale from './locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.tickmark.journal';

const config: ExpoConfig = {
  name: 'Tickmark',
  slug: 'tickmark',
  version,
  scheme: 'tickmark',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: COLORS.dark.background,
  icon: './assets/icons/icon.png',
  locales: { en: './locales/en.json', de: './locales/de.json' },
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...englishLocale.ios },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/monochrome-icon.png',
      backgroundColor: COLORS.dark.background,
    },
  },
  plugins: [
    // Mods run in reverse order, so this entry must precede expo-notifications.
    './plugins/withoutPushEntitlement.ts',
    './plugins/withoutReleaseInternet.ts',
    './plugins/withoutUnusedPermissions.ts',
    './plugins/withJournalBackupExclusion.ts',
    './plugins/withAndroidAccentColor.ts',
    // iOS 27 terminates an app built with Xcode 27 unless it adopts the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    // `cameraPermission: false` would remove CAMERA from the whole app.
    ['expo-image-picker', { microphonePermission: false }],
    // The motion text stays: expo-location links motion APIs, and Apple rejects an upload without it.
    [
      'expo-location',
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false },
    ],
    ['expo-localization', { supportedLocales: ['en', 'de'], supportsRTL: false }],
    [
      'expo-notifications',
      { icon: './assets/icons/notification-icon.png', color: COLORS.dark.accent },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-icon.png',
        imageWidth: 180,
        backgroundColor: COLORS.dark.background,
      },
    ],
  ],
};

export default config;
