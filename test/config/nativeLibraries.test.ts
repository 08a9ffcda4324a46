import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '@/package.json';

import { runExpoTool } from './runExpoTool';

const PATCHED_PACKAGES = readdirSync('patches').map((fileName) =>
  path.basename(fileName, '.patch').split('+'),
);

function readInstalledFile(relativePath) {
  return readFileSync(`node_modules/${relativePath}`, 'utf8');
}

describe('package.json', () => {
  it.each(PATCHED_PACKAGES)('pins %s to %s, the version of its patch', (packageName, version) => {
    expect(packageJson.dependencies[packageName]).toBe(version);
  });
});

describe('expo-camera on Android', () => {
  const cameraView = readInstalledFile(
    'expo-camera/android/src/main/java/expo/modules/camera/ExpoCameraView.kt',
  );

  it('previews in a TextureView', () => {
    expect(cameraView).toMatch(
      /PreviewView\(context\)\.apply \{[^}]*implementationMode = PreviewView\.ImplementationMode\.COMPATIBLE/,
    );
  });

  it('raises a maximum of at most 8 to the power of zoom', () => {
    expect(cameraView).toContain('min(maxZoomRatio, 8f).pow(value.coerceIn(0f, 1f))');
  });

  it('imports pow', () => {
    expect(cameraView).toContain('import kotlin.math.pow');
  });

  it('is compiled instead of the prebuilt module', () => {
    const { configuration } = runExpoTool('autolinking', ['resolve', '--platform', 'android']);

    expect(configuration.buildFromSource).toContain('expo-camera');
  });
});

describe('react-native-screens on Android', () => {
  it('creates its removal listener under a lock', () => {
    expect(readInstalledFile('react-native-screens/android/src/main/cpp/NativeProxy.cpp')).toMatch(
      /lock\(coordinatorsMutex_\);\s+!screenRemovalListener_/,
    );
  });

  it('skips the header update of a screen without a stack', () => {
    const headerConfig = readInstalledFile(
      'react-native-screens/android/src/main/java/com/swmansion/rnscreens/ScreenStackHeaderConfig.kt',
    );

    expect(headerConfig).toContain('val isTop = stack != null && stack.topScreen == parent');
  });
});

describe('react-native-nitro-modules on iOS', () => {
  it.each(['ios/utils/RuntimeError.hpp', 'cpp/core/Promise.hpp'])(
    'does not call std::make_exception_ptr in %s',
    (headerPath) => {
      expect(readInstalledFile(`react-native-nitro-modules/${headerPath}`)).not.toContain(
        'std::make_exception_ptr',
      );
    },
  );
});

describe('react-native-reanimated', () => {
  it('evicts a settled value only after React has received it', () => {
    const registry = readInstalledFile(
      'react-native-reanimated/Common/cpp/reanimated/Fabric/updates/AnimatedPropsRegistry.cpp',
    );

    expect(registry).toMatch(
      /if \(syncedTags_\.contains\(viewTag\)\) \{[^}]*updatesRegistry_\.erase/,
    );
  });

  it('is excluded from the version check of expo install', () => {
    expect(packageJson.expo.install.exclude).toContain('react-native-reanimated');
  });
});
