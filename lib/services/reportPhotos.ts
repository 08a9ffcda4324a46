import type { BiteDetail, Photo } from '@/lib/domain/entities';
import { planLongEdgeLimit } from '@/lib/domain/image';
import {
  getReportLongEdge,
  MAX_REPORT_PHOTO_BYTES,
  REPORT_JPEG_QUALITY,
  selectReportPhotos,
} from '@/lib/domain/reportPhotos';

import { deleteTemporaryFiles } from './imageFiles';
import { logFailure } from './logFailure';
import type { ServiceContext } from './serviceContext';
import { throwIfAborted } from './throwIfAborted';

interface EncodeOptions {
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
 * Returns the base64 JPEG of each photo to print, by photo id. It scales one photo at a time and
 * stops at `MAX_REPORT_PHOTO_BYTES`, which omits the photos of the last of `bites`.
 */
export async function encodeReportPhotos(
  context: ServiceContext,
  bites: BiteDetail[],
  { signal, onPhoto }: EncodeOptions,
): Promise<Map<string, string>> {
  const photos = bites.flatMap(selectReportPhotos);
  const longEdge = getReportLongEdge(photos.length);
  const jpegsByPhotoId = new Map<string, string>();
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
      jpegsByPhotoId.set(photo.id, jpegBase64);
    }
  }
  return jpegsByPhotoId;
}
