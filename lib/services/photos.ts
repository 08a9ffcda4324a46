import { requireBiteDetail } from '@/lib/db/biteDetailQueries';
import { insertRows } from '@/lib/db/insertRows';
import { deletePhotoRows } from '@/lib/db/photoQueries';
import { photoTable } from '@/lib/db/schema';
import type { Photo } from '@/lib/domain/entities';
import { MAX_BITE_PHOTO_COUNT } from '@/lib/domain/limits';
import {
  findRemovedPhotos,
  isDraftPhoto,
  selectBitePhotos,
  type DraftAnalysis,
  type DraftPhoto,
  type FormPhoto,
} from '@/lib/domain/photo';
import { recordTime } from '@/lib/domain/recordedTime';

import { attachAnalysis, insertAnalyses } from './analyses';
import { updateDerivedRows } from './derivedRows';
import { deleteStoredFiles, storeImages, type StoredImage } from './imageFiles';
import type { ServiceContext } from './serviceContext';

type PhotoOwner = Pick<Photo, 'biteId' | 'checkInId'>;

interface RecordChanges {
  /** The bites whose derived rows the change affects. */
  biteIds: string[];
  storedPhotos: Photo[];
  /** The photos that replace `storedPhotos`. */
  photoLists: (PhotoOwner & { photos: FormPhoto[] })[];
  analyses?: (DraftAnalysis & { biteId: string })[];
}

function insertPhotos(
  { database, getCurrentTime }: ServiceContext,
  images: StoredImage<DraftPhoto & PhotoOwner>[],
): void {
  const photos = images.map(({ id, path, width, height, draft }) => {
    // Without a capture time, `updateDerivedRows` replaces this time with that of the owner.
    const { at, atOffset } = recordTime(new Date(draft.takenAt ?? getCurrentTime()));
    return {
      id,
      biteId: draft.biteId,
      checkInId: draft.checkInId,
      fileUri: path,
      takenAt: at,
      takenAtOffset: atOffset,
      hasCaptureTime: draft.takenAt !== null,
      inverted: draft.inverted,
      width,
      height,
    };
  });
  insertRows(database, photoTable, photos);
}

/** Stores the new images, then runs `writeRecord` and writes the image and derived rows in one transaction. */
export async function commitWithPhotos(
  context: ServiceContext,
  { biteIds, storedPhotos, photoLists, analyses = [] }: RecordChanges,
  writeRecord?: () => void,
): Promise<void> {
  const { database } = context;
  const removedPhotos = findRemovedPhotos(
    storedPhotos,
    photoLists.flatMap(({ photos }) => photos),
  );
  const draftPhotos = photoLists.flatMap(({ photos, biteId, checkInId }) =>
    photos.filter(isDraftPhoto).map((photo) => ({ ...photo, biteId, checkInId })),
  );

  await storeImages(context, analyses, (analysisImages) =>
    storeImages(context, draftPhotos, (photoImages) => {
      database.transaction(() => {
        writeRecord?.();
        deletePhotoRows(database, removedPhotos);
        insertPhotos(context, photoImages);
        insertAnalyses(context, analysisImages);
        updateDerivedRows(context, biteIds);
      });
    }),
  );
  await deleteStoredFiles(
    context,
    removedPhotos.map((photo) => photo.fileUri),
  );
}

function isPhotoLimitReached({ database }: ServiceContext, biteId: string): boolean {
  const { photos } = requireBiteDetail(database, biteId);
  return selectBitePhotos(photos).length >= MAX_BITE_PHOTO_COUNT;
}

function buildPhotoAddition(biteId: string, photo: DraftPhoto): RecordChanges {
  return {
    biteIds: [biteId],
    storedPhotos: [],
    photoLists: [{ biteId, checkInId: null, photos: [photo] }],
  };
}

/** On `photoLimitReached`, nothing is stored and the file of `photo` is kept. */
export async function addBitePhoto(
  context: ServiceContext,
  biteId: string,
  photo: DraftPhoto,
): Promise<'saved' | 'photoLimitReached'> {
  if (isPhotoLimitReached(context, biteId)) {
    return 'photoLimitReached';
  }
  await commitWithPhotos(context, buildPhotoAddition(biteId, photo));
  return 'saved';
}

/** Stores `photo` and `analysis` in one transaction. A bite at its photo limit gets only `analysis`. */
export async function addAnalysedPhoto(
  context: ServiceContext,
  biteId: string,
  { photo, analysis }: { photo: DraftPhoto; analysis: DraftAnalysis },
): Promise<'saved' | 'savedWithoutPhoto'> {
  if (isPhotoLimitReached(context, biteId)) {
    await attachAnalysis(context, biteId, analysis);
    return 'savedWithoutPhoto';
  }
  await commitWithPhotos(context, {
    ...buildPhotoAddition(biteId, photo),
    analyses: [{ ...analysis, biteId }],
  });
  return 'saved';
}
