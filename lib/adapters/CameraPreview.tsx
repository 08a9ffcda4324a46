import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { INVERSION_BLEND_COLOR } from '@/constants/inversionColors';
import type { CameraPreviewProps } from '@/lib/dependencies';
import type { ImageFile } from '@/lib/domain/image';

import { toNativeZoom } from './cameraZoom';

async function capturePhoto(camera: CameraView | null): Promise<ImageFile> {
  if (!camera) {
    throw new Error('capturePhoto was called after CameraPreview unmounted');
  }
  const { uri, width, height } = await camera.takePictureAsync();
  return { uri, width, height };
}

/**
 * iOS ignores the invert filter and Android 9 drops blend modes, so each platform has its own
 * inversion. The Android filter applies to the preview only with the patch in patches/.
 */
export function CameraPreview({
  ref,
  isInverted,
  isTorchOn,
  zoom,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ capturePhoto: () => capturePhoto(cameraRef.current) }), []);

  return (
    <View
      // Toggling the filter on a flattened view would reparent the camera.
      collapsable={false}
      style={[styles.fill, isInverted && Platform.OS === 'android' && styles.invertFilter]}
    >
      <CameraView
        ref={cameraRef}
        facing="back"
        enableTorch={isTorchOn}
        zoom={toNativeZoom(zoom)}
        // On Android, unmounting during the shutter animation leaves the window white.
        animateShutter={false}
        onCameraReady={onReady}
        onMountError={onError}
        style={styles.fill}
      />
      {isInverted && Platform.OS === 'ios' && <View style={[styles.fill, styles.blendOverlay]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0 },
  invertFilter: { filter: [{ invert: 1 }] },
  blendOverlay: {
    backgroundColor: INVERSION_BLEND_COLOR,
    mixBlendMode: 'difference',
    pointerEvents: 'none',
  },
});
