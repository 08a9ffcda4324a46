import { readBackupArchive, type BackupArchive } from '@/lib/backup/backupArchive';
import { BackupError } from '@/lib/backup/backupError';
import { buildJournalRows } from '@/lib/backup/buildJournalRows';
import { listImageIds, type Manifest, type ManifestBite } from '@/lib/backup/manifest';
import { selectBiteIds } from '@/lib/db/biteQueries';
import type { Database } from '@/lib/db/database';
import { upsertDoctorVisit } from '@/lib/db/doctorVisitQueries';
import { insertRows } from '@/lib/db/insertRows';
import type { RecordCounts } from '@/lib/db/journalQueries';
import { deleteUnreferencedPersons, selectPersons } from '@/lib/db/personQueries';
import { selectReferencedPaths } from '@/lib/db/photoQueries';
import {
  analysisTable,
  biteTable,
  checkInTable,
  personTable,
  photoTable,
  symptomEntryTable,
} from '@/lib/db/schema';
import { upsertSettings } from '@/lib/db/settingQueries';
import type { BiteSummary, Person } from '@/lib/domain/entities';
import { findPersonByName } from '@/lib/domain/personName';
import { getPhotoPath } from '@/lib/domain/storagePaths';

import { updateDerivedRows } from './derivedRows';
import { forEachWithProgress, type ProgressOptions } from './forEachWithProgress';
import { deleteStoredFiles } from './imageFiles';
import { reconcileNotifications } from './notifications';
import type { ServiceContext } from './serviceContext';

export interface BackupSummary extends RecordCounts {
  createdAt: string;
  /** The bites that a restore would add. */
  missingBites: Pick<
    BiteSummary,
    'id' | 'bittenAt' | 'bittenAtOffset' | 'bodySite' | 'bodySide' | 'personName'
  >[];
  willRestoreSettings: boolean;
}

async function readArchiveFile<Result>(
  { temporaryStorage }: ServiceContext,
  uri: string,
  processArchive: (archive: BackupArchive) => Promise<Result>,
): Promise<Result> {
  const reader = temporaryStorage.openReader(uri);
  try {
    return await processArchive(await readBackupArchive(reader));
  } finally {
    reader.closeFile();
  }
}

/** A journal that has bites keeps its own settings. */
function shouldRestoreSettings(database: Database): boolean {
  return selectBiteIds(database).length === 0;
}

/** Throws when an image of a missing bite would overwrite the file of a stored record. */
function findMissingBites(database: Database, { bites }: Manifest): ManifestBite[] {
  const storedIds = new Set(selectBiteIds(database));
  const storedPaths = new Set(selectReferencedPaths(database));
  const missingBites = bites.filter(({ id }) => !storedIds.has(id));
  const conflictingId = listImageIds(missingBites).find((id) => storedPaths.has(getPhotoPath(id)));
  if (conflictingId !== undefined) {
    throw new BackupError('corrupted', `imageId ${conflictingId} belongs to another bite`);
  }
  return missingBites;
}

/** Inserts the `persons` whose name is new, and maps the ids of the others to the stored ids. */
function mergePersons(database: Database, persons: Person[]): Map<string | null, string> {
  const storedPersons = selectPersons(database);
  const storedIdsByBackupId = new Map<string | null, string>();
  for (const { id, name } of persons) {
    const storedPerson = findPersonByName(storedPersons, name);
    if (storedPerson) {
      storedIdsByBackupId.set(id, storedPerson.id);
    }
  }
  insertRows(
    database,
    personTable,
    persons.filter(({ id }) => !storedIdsByBackupId.has(id)),
  );
  return storedIdsByBackupId;
}

function insertRecords(
  context: ServiceContext,
  { settings, persons, doctorVisits, bites }: Manifest,
): void {
  const { database } = context;
  const storedIds = mergePersons(database, persons);
  if (shouldRestoreSettings(database)) {
    const defaultPersonId = storedIds.get(settings.defaultPersonId) ?? settings.defaultPersonId;
    upsertSettings(database, { ...settings, defaultPersonId });
  }
  const rows = buildJournalRows(
    bites.map((bite) => ({ ...bite, personId: storedIds.get(bite.personId) ?? bite.personId })),
  );
  insertRows(database, biteTable, rows.bites);
  insertRows(database, checkInTable, rows.checkIns);
  insertRows(database, symptomEntryTable, rows.symptoms);
  insertRows(database, photoTable, rows.photos);
  insertRows(database, analysisTable, rows.analyses);
  for (const visit of doctorVisits) {
    upsertDoctorVisit(database, {
      ...visit,
      personId: storedIds.get(visit.personId) ?? visit.personId,
    });
  }
  updateDerivedRows(
    context,
    bites.map(({ id }) => id),
    bites.flatMap(({ id: biteId, reminders }) =>
      reminders.map((reminder) => ({ ...reminder, biteId })),
    ),
  );
  deleteUnreferencedPersons(database);
}

/** Validates the whole file at `uri`, including every image, and changes nothing. */
export function inspectBackup(
  context: ServiceContext,
  uri: string,
  options: ProgressOptions = {},
): Promise<BackupSummary> {
  return readArchiveFile(context, uri, async ({ manifest, readImage }) => {
    const imageIds = listImageIds(manifest.bites);
    await forEachWithProgress(imageIds, options, async (imageId) => {
      await readImage(imageId);
    });
    return {
      createdAt: manifest.createdAt,
      biteCount: manifest.bites.length,
      checkInCount: manifest.bites.flatMap((bite) => bite.checkIns).length,
      photoCount: imageIds.length,
      missingBites: findMissingBites(context.database, manifest).map((bite) => ({
        id: bite.id,
        bittenAt: bite.bittenAt,
        bittenAtOffset: bite.bittenAtOffset,
        bodySite: bite.bodySite,
        bodySide: bite.bodySide,
        personName: manifest.persons.find(({ id }) => id === bite.personId)?.name ?? null,
      })),
      willRestoreSettings: shouldRestoreSettings(context.database),
    };
  });
}

/** Adds the bites that the journal lacks, all or none, and returns their number. */
export function restoreBackup(
  context: ServiceContext,
  uri: string,
  options: ProgressOptions = {},
): Promise<number> {
  const { database, photoStorage } = context;
  return readArchiveFile(context, uri, async ({ manifest, readImage }) => {
    const bites = findMissingBites(database, manifest);
    const imageIds = listImageIds(bites);
    try {
      await forEachWithProgress(imageIds, options, async (imageId) =>
        photoStorage.writeFile(getPhotoPath(imageId), await readImage(imageId)),
      );
      database.transaction(() => insertRecords(context, { ...manifest, bites }));
    } catch (error) {
      await deleteStoredFiles(context, imageIds.map(getPhotoPath));
      throw error;
    }
    reconcileNotifications(context);
    return bites.length;
  });
}
