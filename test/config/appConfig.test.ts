import { COLORS } from '@/constants/colors';
import germanLocale from '@/locales/de.json';
import englishLocale from '@/locales/en.json';

import { runExpoTool } from './runExpoTool';

const config = runExpoTool('cli', ['config', '--type', 'introspect']);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

function listPermissions(mergeRule) {
  return manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] === mergeRule)
    .map((permission) => permission.$['android:name'])
    .sort();
}

describe('resolved Android config', () => {
  it('turns cloud backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('declares only the camera, foreground location, vibration and INTERNET for Metro', () => {
    expect(listPermissions(undefined)).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it.each([
    'android.permission.ACCESS_BACKGROUND_LOCATION',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('removes %s from library manifests', (permission) => {
    expect(listPermissions('remove')).toContain(permission);
  });

  it('applies the plugin that removes INTERNET from release builds', () => {
    expect(config.plugins).toContain('./plugins/withoutReleaseInternet.ts');
  });

  it('links no barcode library', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'expo.camera.barcode-scanner-enabled',
      value: 'false',
    });
  });

  it.each([
    ['light', 'colors'],
    ['dark', 'colorsNight'],
  ])('gives native dialogs the %s accent colour', (colorScheme, resourceName) => {
    expect(android[resourceName].resources.color).toContainEqual({
      $: { name: 'colorAccent' },
      _: COLORS[colorScheme].accent,
    });
  });
});

describe('resolved iOS config', () => {
  it('has no push entitlement or any other', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('adopts the scene life cycle, which iOS 27 requires at launch', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  it('has no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('applies the plugin that excludes the journal from iCloud backup', () => {
    expect(config.plugins).toContain('./plugins/withJournalBackupExclusion.ts');
  });

  it('declares no microphone or background location usage', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      // expo-dev-client removes this key from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('replaces the default permission texts with the English ones', () => {
    expect(ios.infoPlist).toMatchObject(englishLocale.ios);
  });

  it('has every permission text in German', () => {
    expect(Object.keys(germanLocale.ios)).toEqual(Object.keys(englishLocale.ios));
  });

  it('has a permission text file for each supported language', () => {
    expect(Object.keys(config.locales)).toEqual(ios.infoPlist.CFBundleLocalizations);
  });

  it('links no barcode library', () => {
    expect(ios.podfileProperties['expo.camera.barcode-scanner-enabled']).toBe('false');
  });
});

describe('resolved app config', () => {
  it('follows the system colour scheme', () => {
    expect(config.userInterfaceStyle).toBe('automatic');
  });

  it('has no sitemap route', () => {
    expect(config.extra.router.sitemap).toBe(false);
  });
});
