import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import type { AnalysisResult, Photo } from './entities';
import type { RecordedTime } from './recordedTime';

export const PHOTO_LONG_EDGE = 2048;
export const PHOTO_JPEG_QUALITY = 0.8;

/** An image in the cache directory that no record refers to yet. */
export interface DraftPhoto {
  uri: string;
  /** Null for a gallery photo without a capture time. */
  takenAt: string | null;
  inverted: boolean;
  /** Discarding such a photo loses nothing, because the gallery keeps the original. */
  isFromGallery?: boolean;
}

export interface DraftAnalysis extends AnalysisResult {
  /** The analysed crop, in the cache directory. */
  uri: string;
  isSizeAnswered: boolean;
}

export type FormPhoto = Photo | DraftPhoto;

export function isDraftPhoto(photo: FormPhoto): photo is DraftPhoto {
  return 'uri' in photo;
}

export function findRemovedPhotos(storedPhotos: Photo[], formPhotos: FormPhoto[]): Photo[] {
  const keptIds = formPhotos.flatMap((photo) => (isDraftPhoto(photo) ? [] : [photo.id]));
  return storedPhotos.filter((photo) => !keptIds.includes(photo.id));
}

/** Returns the photos that count towards the limit per bite. */
export function selectBitePhotos(photos: Photo[]): Photo[] {
  return photos.filter((photo) => photo.checkInId === null);
}

export function getPhotoTime({ takenAt, takenAtOffset }: Photo): RecordedTime {
  return { at: takenAt, atOffset: takenAtOffset };
}

/** Returns the EXIF capture time, or null when `exifDateTime` is absent, malformed or in the future. */
export function resolveTakenAt(exifDateTime: string | null, now: Date): string | null {
  const captureTime = parse(exifDateTime ?? '', 'yyyy:MM:dd HH:mm:ss', now);
  return isValid(captureTime) && captureTime <= now ? captureTime.toISOString() : null;
}
