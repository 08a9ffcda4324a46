import type { Photo } from './entities';
import { selectBitePhotos } from './photo';

const MAX_REPORT_PHOTO_COUNT = 6;

export const REPORT_JPEG_QUALITY = 0.6;

/** The limit on the base64 text of all photos in a report. More can crash the web view that prints. */
export const MAX_REPORT_PHOTO_BYTES = 12_000_000;

const MIN_LONG_EDGE = 320;
const LONG_EDGE_TIERS = [
  { maxPhotoCount: 60, longEdge: 800 },
  { maxPhotoCount: 200, longEdge: 480 },
];

/** Returns the long edge, in pixels, for a report that holds `photoCount` photos in total. */
export function getReportLongEdge(photoCount: number): number {
  const tier = LONG_EDGE_TIERS.find(({ maxPhotoCount }) => photoCount <= maxPhotoCount);
  return tier?.longEdge ?? MIN_LONG_EDGE;
}

/**
 * Selects the first bite photo, then the newest check-in photos, then the other bite photos.
 * `photos` and the result are in time order.
 */
export function selectReportPhotos(photos: Photo[]): Photo[] {
  const bitePhotos = selectBitePhotos(photos);
  const newestCheckInPhotos = photos.filter(({ checkInId }) => checkInId !== null).reverse();
  const rankedPhotos = [...bitePhotos.slice(0, 1), ...newestCheckInPhotos, ...bitePhotos.slice(1)];
  const selectedPhotos = rankedPhotos.slice(0, MAX_REPORT_PHOTO_COUNT);
  return photos.filter((photo) => selectedPhotos.includes(photo));
}
