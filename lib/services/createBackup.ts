import { lightFormat } from 'date-fns/lightFormat';

import {
  addImageEntry,
  addManifestEntry,
  BACKUP_NAME_PREFIX,
  isJpeg,
  readBackupFile,
} from '@/lib/backup/backupArchive';
import { createZipWriter, type ZipWriter } from '@/lib/backup/zipWriter';
import { selectBiteDetails } from '@/lib/db/biteDetailQueries';
import { selectDoctorVisits } from '@/lib/db/doctorVisitQueries';
import { selectPersons } from '@/lib/db/personQueries';
import { selectSettings } from '@/lib/db/settingQueries';
import type { PickedDirectory } from '@/lib/dependencies';
import type { BiteDetail } from '@/lib/domain/entities';

import { forEachWithProgress, type ProgressOptions } from './forEachWithProgress';
import { deleteTemporaryFiles } from './imageFiles';
import { logFailure } from './logFailure';
import type { ServiceContext } from './serviceContext';

export const BACKUP_MIME_TYPE = 'application/zip';

export interface SavedBackup {
  fileName: string;
  /** Images that were omitted because their file is missing or unreadable. */
  missingPhotoCount: number;
}

interface TemporaryBackup extends SavedBackup {
  uri: string;
}

function listImages({ photos, analyses }: BiteDetail): { id: string; path: string }[] {
  return [
    ...photos.map(({ id, fileUri }) => ({ id, path: fileUri })),
    ...analyses.map(({ id, imageUri }) => ({ id, path: imageUri })),
  ];
}

/** An analysis keeps its result without its image. */
function omitPhotos(bite: BiteDetail, imageIds: Set<string>): BiteDetail {
  return { ...bite, photos: bite.photos.filter(({ id }) => !imageIds.has(id)) };
}

/** Returns the number of missing images. */
async function writeArchive(
  context: ServiceContext,
  zipWriter: ZipWriter,
  options: ProgressOptions,
): Promise<number> {
  const { database, photoStorage, getCurrentTime } = context;
  const bites = selectBiteDetails(database);
  const persons = selectPersons(database);
  const doctorVisits = selectDoctorVisits(database);
  const settings = selectSettings(database);
  const missingIds = new Set<string>();

  await forEachWithProgress(bites.flatMap(listImages), options, async ({ id, path }) => {
    const bytes = await logFailure(context, 'readFile', photoStorage.readFile(path));
    if (bytes && isJpeg(bytes)) {
      addImageEntry(zipWriter, id, bytes);
    } else {
      missingIds.add(id);
    }
  });
  addManifestEntry(zipWriter, {
    createdAt: getCurrentTime().toISOString(),
    settings,
    persons,
    doctorVisits,
    bites: bites.map((bite) => omitPhotos(bite, missingIds)),
  });
  zipWriter.finishArchive();
  return missingIds.size;
}

/** The name includes the time, so that a directory can hold several backups of one day. */
async function writeBackupFile(
  context: ServiceContext,
  options: ProgressOptions,
): Promise<TemporaryBackup> {
  const time = lightFormat(context.getCurrentTime(), 'yyyy-MM-dd-HHmmss');
  const fileName = `${BACKUP_NAME_PREFIX}-${time}.zip`;
  const file = context.temporaryStorage.createExportFile(fileName);
  let missingPhotoCount: number;
  try {
    missingPhotoCount = await writeArchive(context, createZipWriter(file.appendBytes), options);
  } catch (error) {
    await deleteTemporaryFiles(context, [file.closeFile()]);
    throw error;
  }
  return { uri: file.closeFile(), fileName, missingPhotoCount };
}

/** Writes the whole journal to a zip file for sharing, which replaces the earlier exports. */
export async function createBackup(
  context: ServiceContext,
  options: ProgressOptions = {},
): Promise<TemporaryBackup> {
  await context.temporaryStorage.deleteExports();
  return writeBackupFile(context, options);
}

/**
 * Resolves once `directory` holds an exact copy of a backup that the restore accepts. It keeps the
 * earlier exports, which another app may still be reading.
 */
export async function saveBackupToDirectory(
  context: ServiceContext,
  directory: PickedDirectory,
  options: ProgressOptions = {},
): Promise<SavedBackup> {
  const { uri, ...backup } = await writeBackupFile(context, options);
  try {
    await readBackupFile(context.temporaryStorage.openReader(uri), () =>
      directory.saveVerifiedCopy(uri),
    );
  } finally {
    await deleteTemporaryFiles(context, [uri]);
  }
  return backup;
}
