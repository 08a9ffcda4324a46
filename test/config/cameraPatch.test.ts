import { readFileSync } from 'node:fs';

import { runExpoTool } from './runExpoTool';

const CAMERA_VIEW_PATH =
  'node_modules/expo-camera/android/src/main/java/expo/modules/camera/ExpoCameraView.kt';

describe('expo-camera patch', () => {
  it('makes the installed Android preview a TextureView', () => {
    expect(readFileSync(CAMERA_VIEW_PATH, 'utf8')).toMatch(
      /PreviewView\(context\)\.apply \{[^}]*implementationMode = PreviewView\.ImplementationMode\.COMPATIBLE/,
    );
  });

  it('is compiled instead of the prebuilt Android module', () => {
    const { configuration } = runExpoTool('autolinking', ['resolve', '--platform', 'android']);

    expect(configuration.buildFromSource).toContain('expo-camera');
  });
});
