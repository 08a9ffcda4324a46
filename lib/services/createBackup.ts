import { addImageEntry, addManifestEntry, isJpeg } from '@/lib/backup/backupArchive';
import { createZipWriter, type ZipWriter } from '@/lib/backup/zipWriter';
import { selectBiteDetails } from '@/lib/db/biteDetailQueries';
import { selectDoctorVisits } from '@/lib/db/doctorVisitQueries';
import { selectPersons } from '@/lib/db/personQueries';
import { selectSettings } from '@/lib/db/settingQueries';
import type { BiteDetail } from '@/lib/domain/entities';
import { formatLocalIsoDate } from '@/lib/domain/localDate';

import { forEachWithProgress, type ProgressOptions } from './forEachWithProgress';
import { logFailure } from './logFailure';
import type { ServiceContext } from './serviceContext';

export const BACKUP_MIME_TYPE = 'application/zip';

interface CreatedBackup {
  uri: string;
  /** Images that were omitted, with their records, because their file is missing or unreadable. */
  missingPhotoCount: number;
}

function listImages({ photos, analyses }: BiteDetail): { id: string; path: string }[] {
  return [
    ...photos.map(({ id, fileUri }) => ({ id, path: fileUri })),
    ...analyses.map(({ id, imageUri }) => ({ id, path: imageUri })),
  ];
}

function omitImages(bite: BiteDetail, imageIds: Set<string>): BiteDetail {
  return {
    ...bite,
    photos: bite.photos.filter(({ id }) => !imageIds.has(id)),
    analyses: bite.analyses.filter(({ id }) => !imageIds.has(id)),
  };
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
    bites: bites.map((bite) => omitImages(bite, missingIds)),
  });
  zipWriter.finishArchive();
  return missingIds.size;
}

/** Writes the whole journal to a zip file that replaces the earlier exports. */
export async function createBackup(
  context: ServiceContext,
  options: ProgressOptions = {},
): Promise<CreatedBackup> {
  const { temporaryStorage, getCurrentTime } = context;
  await temporaryStorage.deleteExports();
  const file = temporaryStorage.createExportFile(
    `tickmark-backup-${formatLocalIsoDate(getCurrentTime())}.zip`,
  );
  let missingPhotoCount: number;
  try {
    missingPhotoCount = await writeArchive(context, createZipWriter(file.appendBytes), options);
  } catch (error) {
    await logFailure(context, 'deleteFile', temporaryStorage.deleteFile(file.closeFile()));
    throw error;
  }
  return { uri: file.closeFile(), missingPhotoCount };
}
