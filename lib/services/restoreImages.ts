import { isJpeg, type BackupArchive } from '@/lib/backup/backupArchive';
import { listImageIds } from '@/lib/backup/manifest';
import type { MissingImages } from '@/lib/backup/summarizeMerge';
import type { Dependencies } from '@/lib/dependencies';
import { getPhotoPath } from '@/lib/domain/storagePaths';

import { forEachWithProgress, type ProgressOptions } from './forEachWithProgress';
import { deleteStoredFiles } from './imageFiles';
import { logFailure } from './logFailure';

/**
 * Compares each image of `archive` with the phone's file, and passes those that the phone lacks to
 * `copyImage`. An image is immutable, so a shorter file is the remainder of an interrupted write.
 */
export async function findMissingImages(
  dependencies: Dependencies,
  { manifest, readImage }: BackupArchive,
  options: ProgressOptions,
  copyImage?: (path: string, bytes: Uint8Array) => Promise<void>,
): Promise<MissingImages> {
  const { photoStorage } = dependencies;
  const storedPaths = new Set(await photoStorage.listPaths());
  const images: MissingImages = { copiedIds: new Set(), lostIds: new Set() };

  await forEachWithProgress(listImageIds(manifest.bites), options, async (imageId) => {
    const path = getPhotoPath(imageId);
    const storedBytes = storedPaths.has(path)
      ? await logFailure(dependencies, 'readFile', photoStorage.readFile(path))
      : null;
    const storedLength = storedBytes && isJpeg(storedBytes) ? storedBytes.length : 0;
    const bytes = await readImage(imageId);
    if (bytes && bytes.length > storedLength) {
      await copyImage?.(path, bytes);
      images.copiedIds.add(imageId);
    } else if (storedLength === 0) {
      images.lostIds.add(imageId);
    }
  });
  return images;
}

/** Copies the missing images, then calls `writeRows`. A failure removes the files that it created. */
export async function copyMissingImages<Result>(
  dependencies: Dependencies,
  archive: BackupArchive,
  options: ProgressOptions,
  writeRows: (images: MissingImages) => Promise<Result>,
): Promise<Result> {
  const { photoStorage } = dependencies;
  const storedPaths = new Set(await photoStorage.listPaths());
  try {
    return await writeRows(
      await findMissingImages(dependencies, archive, options, photoStorage.writeFile),
    );
  } catch (error) {
    const paths = listImageIds(archive.manifest.bites).map(getPhotoPath);
    await deleteStoredFiles(
      dependencies,
      paths.filter((path) => !storedPaths.has(path)),
    );
    throw error;
  }
}
