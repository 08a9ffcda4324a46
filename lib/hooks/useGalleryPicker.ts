import { useTranslation } from 'react-i18next';

import { MAX_IMAGE_MEGAPIXELS } from '@/lib/domain/image';
import type { DraftPhoto } from '@/lib/domain/photo';
import { pickGalleryPhotos } from '@/lib/services/gallery';

import { useDependencies } from './useDependencies';
import { useDraftStore } from './useDrafts';
import { useTask } from './useTask';

interface GalleryPicker {
  pickPhotos: (maxCount: number, onPicked: (photos: DraftPhoto[]) => void) => void;
  errorMessage?: string;
}

export function useGalleryPicker(): GalleryPicker {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { registerDraft } = useDraftStore();
  const { runTask, result, error } = useTask(async (maxCount: number) => {
    const selection = await pickGalleryPhotos(dependencies, maxCount);
    selection.photos.forEach((photo) => registerDraft(photo));
    return selection;
  });

  function pickPhotos(maxCount: number, onPicked: (photos: DraftPhoto[]) => void): void {
    runTask(maxCount, ({ photos }) => onPicked(photos));
  }

  if (error) {
    return { pickPhotos, errorMessage: t('photos.pickFailed') };
  }
  if (result?.hasOversizedImage) {
    return {
      pickPhotos,
      errorMessage: t('photos.oversized', { megapixels: MAX_IMAGE_MEGAPIXELS }),
    };
  }
  return { pickPhotos };
}
