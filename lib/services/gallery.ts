import type { Dependencies } from '@/lib/dependencies';
import { isImageOversized } from '@/lib/domain/image';
import { resolveTakenAt, type DraftPhoto } from '@/lib/domain/photo';

import { deleteTemporaryFiles } from './imageFiles';

interface GallerySelection {
  photos: DraftPhoto[];
  hasOversizedImage: boolean;
}

export async function pickGalleryPhotos(
  dependencies: Dependencies,
  maxCount: number,
): Promise<GallerySelection> {
  const images = await dependencies.imagePicker.pickImages(maxCount);
  const oversizedImages = images.filter(isImageOversized);
  await deleteTemporaryFiles(
    dependencies,
    oversizedImages.map(({ uri }) => uri),
  );

  const now = dependencies.getCurrentTime();
  const photos = images
    .filter((image) => !isImageOversized(image))
    .map(({ uri, exifDateTime }) => ({
      uri,
      takenAt: resolveTakenAt(exifDateTime, now),
      inverted: false,
      isFromGallery: true,
    }));
  return { photos, hasOversizedImage: oversizedImages.length > 0 };
}
