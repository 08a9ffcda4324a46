import { startOfMinute } from 'date-fns/startOfMinute';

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

import { insertAnalyses } from './analyses';
import { deleteStoredFiles, storeImages, type StoredImage } from './imageFiles';
import type { ServiceContext } from './serviceContext';

type PhotoOwner = Pick<Photo, 'biteId' | 'checkInId'>;

interface PhotoChanges extends PhotoOwner {
  storedPhotos: Photo[];
  formPhotos: FormPhoto[];
  analysis?: DraftAnalysis | null;
}

function insertPhotos(
  { database }: ServiceContext,
  owner: PhotoOwner,
  images: StoredImage<DraftPhoto>[],
): void {
  const photos = images.map(({ id, path, width, height, draft }) => ({
    ...owner,
    id,
    fileUri: path,
    takenAt: startOfMinute(draft.takenAt).toISOString(),
    inverted: draft.inverted,
    width,
    height,
  }));
  insertRows(database, photoTable, photos);
}

/** Replaces `storedPhotos` with `formPhotos`, and adds `analysis`, in the transaction of `writeRecord`. */
export async function commitWithPhotos(
  context: ServiceContext,
  { storedPhotos, formPhotos, analysis, ...owner }: PhotoChanges,
  writeRecord: () => void,
): Promise<void> {
  const { database } = context;
  const removedPhotos = findRemovedPhotos(storedPhotos, formPhotos);

  await storeImages(context, analysis ? [analysis] : [], (analysisImages) =>
    storeImages(context, formPhotos.filter(isDraftPhoto), (photoImages) => {
      database.transaction(() => {
        writeRecord();
        deletePhotoRows(database, removedPhotos);
        insertPhotos(context, owner, photoImages);
        insertAnalyses(context, owner.biteId, analysisImages);
      });
    }),
  );
  await deleteStoredFiles(
    context,
    removedPhotos.map((photo) => photo.fileUri),
  );
}

/** On `photoLimitReached`, nothing is stored and the file of `photo` is kept. */
export async function addBitePhoto(
  context: ServiceContext,
  biteId: string,
  photo: DraftPhoto,
): Promise<'saved' | 'photoLimitReached'> {
  const bite = requireBiteDetail(context.database, biteId);
  if (selectBitePhotos(bite.photos).length >= MAX_BITE_PHOTO_COUNT) {
    return 'photoLimitReached';
  }
  await storeImages(context, [photo], (images) =>
    insertPhotos(context, { biteId, checkInId: null }, images),
  );
  return 'saved';
}
