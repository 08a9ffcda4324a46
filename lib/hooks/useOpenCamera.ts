import { router } from 'expo-router';

import type { DraftPhoto } from '@/lib/domain/photo';

import { useDraftStore } from './useDrafts';

/**
 * Every purpose except `inspect` returns the photo to the screen that opened the camera.
 * `replacement` asks first, because that screen then discards its earlier capture.
 */
export type CameraPurpose = 'inspect' | 'form' | 'analysis' | 'replacement';

/** Returns a function that opens the camera, which passes one photo to `onPhoto` and closes. */
export function useOpenCamera(
  purpose: Exclude<CameraPurpose, 'inspect'>,
  onPhoto: (photo: DraftPhoto) => void,
): () => void {
  const { setPhotoListener } = useDraftStore();
  return function openCamera() {
    setPhotoListener(onPhoto);
    router.navigate({ pathname: '/camera', params: { purpose } });
  };
}
