import type { JournalRecords } from '@/lib/db/journalRecordQueries';
import type { Reminder } from '@/lib/domain/entities';
import { computeLevel } from '@/lib/domain/level';
import { getPhotoPath } from '@/lib/domain/storagePaths';

import type { Manifest } from './manifest';

export interface BackupRecords extends JournalRecords {
  reminders: Pick<Reminder, 'id' | 'biteId' | 'dayOffset'>[];
}

/** Returns the table rows of `manifest`, with the fields that it omits. */
export function flattenManifest(manifest: Manifest): BackupRecords {
  const biteRows = manifest.bites.map(({ checkIns, photos, analyses, reminders, ...bite }) => ({
    bite: { ...bite, currentLevel: 'green' as const },
    checkIns: checkIns.map((checkIn) => ({
      ...checkIn,
      biteId: bite.id,
      level: computeLevel(checkIn.symptoms),
      symptoms: checkIn.symptoms.map((symptom) => ({ ...symptom, checkInId: checkIn.id })),
    })),
    photos: photos.map((photo) => ({ ...photo, biteId: bite.id, fileUri: getPhotoPath(photo.id) })),
    analyses: analyses.map((analysis) => ({
      ...analysis,
      biteId: bite.id,
      imageUri: getPhotoPath(analysis.id),
    })),
    reminders: reminders.map((reminder) => ({ ...reminder, biteId: bite.id })),
  }));
  return {
    persons: manifest.persons,
    defaultPersonId: manifest.settings.defaultPersonId,
    doctorVisits: manifest.doctorVisits,
    bites: biteRows.map(({ bite }) => bite),
    checkIns: biteRows.flatMap(({ checkIns }) => checkIns),
    photos: biteRows.flatMap(({ photos }) => photos),
    analyses: biteRows.flatMap(({ analyses }) => analyses),
    reminders: biteRows.flatMap(({ reminders }) => reminders),
  };
}
