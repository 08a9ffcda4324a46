import { isSkinSymptom } from './checkInGroups';
import { LEVELS, type BiteDetail, type Photo } from './entities';
import { getLargestDiameter } from './largestDiameter';
import { sortByScores } from './sortByScores';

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
 * Returns the photos to print, the most important first: one of the check-in with the highest level
 * (the widest rash on a tie), the newest, the first, one of each other check-in with a skin symptom,
 * and then the rest, newest first.
 */
export function selectReportPhotos({ photos, checkIns }: BiteDetail): Photo[] {
  const newestCheckIns = checkIns.filter((checkIn) => checkIn.photos.length > 0).reverse();
  const [peakCheckIn] = sortByScores(newestCheckIns, ({ level, symptoms }) => [
    LEVELS.indexOf(level),
    getLargestDiameter(symptoms),
  ]);
  const keyPhotos = [peakCheckIn?.photos.at(-1), photos.at(-1), photos.at(0)].filter(
    (photo) => photo !== undefined,
  );
  const skinSymptomPhotos = newestCheckIns
    .filter(({ symptoms }) => symptoms.some(isSkinSymptom))
    .filter(({ id }) => !keyPhotos.some(({ checkInId }) => checkInId === id))
    .flatMap((checkIn) => checkIn.photos.slice(-1));
  const rankedPhotos = [...keyPhotos, ...skinSymptomPhotos, ...[...photos].reverse()];
  const photosById = new Map(rankedPhotos.map((photo) => [photo.id, photo]));
  return [...photosById.values()].slice(0, MAX_REPORT_PHOTO_COUNT);
}
