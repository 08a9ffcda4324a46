import { startOfMinute } from 'date-fns/startOfMinute';

import { insertRows } from '@/lib/db/insertRows';
import { deletePhotoRows } from '@/lib/db/photoQueries';
import { photoTable } from '@/lib/db/schema';
import type { Dependencies } from '@/lib/dependencies';
import type { Photo } from '@/lib/domain/entities';
import { isImageOversized } from '@/lib/domain/image';
import {
  findRemovedPhotos,
  isDraftPhoto,
  resolveTakenAt,
  type DraftPhoto,
  type FormPhoto,
} from '@/lib/domain/photo';

import { deleteDraftFiles, deleteStoredFiles, storeImages } from './imageFiles';
import type { ServiceContext } from './serviceContext';

interface PhotoChanges extends Pick<Photo, 'biteId' | 'checkInId'> {
  storedPhotos: Photo[];
  formPhotos: FormPhoto[];
}

/** Replaces `storedPhotos` with `formPhotos` in the same transaction as `writeRecord`. */
export async function commitWithPhotos(
  context: ServiceContext,
  { biteId, checkInId, storedPhotos, formPhotos }: PhotoChanges,
  writeRecord: () => void,
): Promise<void> {
  const { database } = context;
  const removedPhotos = findRemovedPhotos(storedPhotos, formPhotos);

  await storeImages(context, formPhotos.filter(isDraftPhoto), (images) => {
    const addedPhotos = images.map(({ id, path, width, height, draft }) => ({
      id,
      biteId,
      checkInId,
      fileUri: path,
      takenAt: startOfMinute(draft.takenAt).toISOString(),
      inverted: draft.inverted,
      width,
      height,
    }));
    database.transaction(() => {
      writeRecord();
      deletePhotoRows(database, removedPhotos);
      insertRows(database, photoTable, addedPhotos);
    });
  });
  await deleteStoredFiles(
    context,
    removedPhotos.map((photo) => photo.fileUri),
  );
}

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
  await deleteDraftFiles(dependencies, oversizedImages);

  const now = dependencies.getCurrentTime();
  const photos = images
    .filter((image) => !isImageOversized(image))
    .map(({ uri, exifDateTime }) => ({
      uri,
      takenAt: resolveTakenAt(exifDateTime, now).toISOString(),
      inverted: false,
    }));
  return { photos, hasOversizedImage: oversizedImages.length > 0 };
}
