import type { BiteDetail, Photo } from '@/lib/domain/entities';
import { groupBy } from '@/lib/domain/groupBy';
import { planLongEdgeLimit } from '@/lib/domain/image';
import {
  getReportLongEdge,
  MAX_REPORT_PHOTO_BYTES,
  REPORT_JPEG_QUALITY,
  selectReportPhotos,
} from '@/lib/domain/reportPhotos';
import type { EmbeddedPhoto, ReportBite } from '@/lib/report/reportData';

import { deleteTemporaryFiles } from './imageFiles';
import { logFailure } from './logFailure';
import type { ServiceContext } from './serviceContext';
import { throwIfAborted } from './throwIfAborted';

interface EmbedOptions {
  signal?: AbortSignal;
  /** Called before each photo. `photoNumber` starts at 1. */
  onPhoto: (photoNumber: number, photoCount: number) => void;
}

/** Returns null when the file of `photo` is missing or cannot be decoded. */
async function encodePhoto(
  context: ServiceContext,
  photo: Photo,
  longEdge: number,
): Promise<string | null> {
  const image = await logFailure(
    context,
    'renderJpeg',
    context.imageProcessor.renderJpeg(context.photoStorage.resolveUri(photo.fileUri), {
      planEdits: (size) => planLongEdgeLimit(size, longEdge),
      quality: REPORT_JPEG_QUALITY,
    }),
  );
  if (image === null) {
    return null;
  }
  try {
    return await context.temporaryStorage.readBase64(image.uri);
  } finally {
    await deleteTemporaryFiles(context, [image.uri]);
  }
}

/**
 * Scales one photo at a time up to `MAX_REPORT_PHOTO_BYTES`. `bites` is newest first, so the photos
 * of the oldest bites are omitted first.
 */
export async function embedPhotos(
  context: ServiceContext,
  bites: BiteDetail[],
  { signal, onPhoto }: EmbedOptions,
): Promise<ReportBite[]> {
  const photos = bites.flatMap((bite) => selectReportPhotos(bite.photos));
  const longEdge = getReportLongEdge(photos.length);
  const embeddedPhotos: EmbeddedPhoto[] = [];
  let byteCount = 0;

  for (const [index, photo] of photos.entries()) {
    onPhoto(index + 1, photos.length);
    const jpegBase64 = await encodePhoto(context, photo, longEdge);
    byteCount += jpegBase64?.length ?? 0;
    throwIfAborted(signal);
    if (byteCount > MAX_REPORT_PHOTO_BYTES) {
      break;
    }
    if (jpegBase64 !== null) {
      embeddedPhotos.push({ ...photo, jpegBase64 });
    }
  }

  const photosByBite = groupBy(embeddedPhotos, (photo) => photo.biteId);
  return bites.map((bite) => ({ ...bite, embeddedPhotos: photosByBite.get(bite.id) ?? [] }));
}
