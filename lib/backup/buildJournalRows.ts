import type { Analysis, Bite, CheckIn, Photo, SymptomEntry } from '@/lib/domain/entities';
import { computeLevel } from '@/lib/domain/level';
import { getPhotoPath } from '@/lib/domain/storagePaths';

import type { ManifestBite } from './manifest';

interface JournalRows {
  bites: Bite[];
  checkIns: CheckIn[];
  symptoms: SymptomEntry[];
  photos: Photo[];
  analyses: Analysis[];
}

/** Flattens `bites` into table rows and adds the fields that the manifest omits. */
export function buildJournalRows(bites: ManifestBite[]): JournalRows {
  const checkIns = bites.flatMap((bite) =>
    bite.checkIns.map((checkIn) => ({
      ...checkIn,
      biteId: bite.id,
      level: computeLevel(checkIn.symptoms),
    })),
  );
  return {
    bites: bites.map((bite) => ({ ...bite, currentLevel: 'green' })),
    checkIns,
    symptoms: checkIns.flatMap(({ id: checkInId, symptoms }) =>
      symptoms.map((symptom) => ({ ...symptom, checkInId })),
    ),
    photos: bites.flatMap(({ id: biteId, photos }) =>
      photos.map((photo) => ({ ...photo, biteId, fileUri: getPhotoPath(photo.id) })),
    ),
    analyses: bites.flatMap(({ id: biteId, analyses }) =>
      analyses.map((analysis) => ({ ...analysis, biteId, imageUri: getPhotoPath(analysis.id) })),
    ),
  };
}
