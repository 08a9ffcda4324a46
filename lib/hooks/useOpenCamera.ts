import { router } from 'expo-router';

import type { DraftPhoto } from '@/lib/domain/photo';

import { useDraftStore } from './useDrafts';

/** Returns a function that opens the camera, which passes one photo to `onPhoto` and closes. */
export function useOpenCamera(
  purpose: 'form' | 'analysis',
  onPhoto: (photo: DraftPhoto) => void,
): () => void {
  const { setPhotoListener } = useDraftStore();
  return function openCamera() {
    setPhotoListener(onPhoto);
    router.navigate({ pathname: '/camera', params: { purpose } });
  };
}
