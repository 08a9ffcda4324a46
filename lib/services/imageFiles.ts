// Invariant: a file is written before its row and deleted after it, so no row lacks its file.
// The one exception is an analysis that was restored without its image.
import { selectReferencedPaths } from '@/lib/db/photoQueries';
import { planLongEdgeLimit, type ImageSize } from '@/lib/domain/image';
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE } from '@/lib/domain/photo';
import { getPhotoPath } from '@/lib/domain/storagePaths';

import { logFailure } from './logFailure';
import type { ServiceContext } from './serviceContext';

export interface StoredImage<Draft> extends ImageSize {
  id: string;
  path: string;
  draft: Draft;
}

export class ImageRenderError extends Error {
  override readonly name = 'ImageRenderError';

  constructor(
    readonly uri: string,
    cause: unknown,
  ) {
    super(`renderJpeg failed for uri ${uri}`, { cause });
  }
}

/** A file that cannot be deleted now is unreferenced, and the next launch removes it. */
export async function deleteStoredFiles(
  context: Pick<ServiceContext, 'photoStorage' | 'logError'>,
  paths: string[],
): Promise<void> {
  await Promise.all(
    paths.map((path) => logFailure(context, 'deleteFile', context.photoStorage.deleteFile(path))),
  );
}

export async function deleteTemporaryFiles(
  context: Pick<ServiceContext, 'temporaryStorage' | 'logError'>,
  uris: string[],
): Promise<void> {
  await Promise.all(
    uris.map((uri) => logFailure(context, 'deleteFile', context.temporaryStorage.deleteFile(uri))),
  );
}

export async function deleteUnreferencedFiles(
  context: Pick<ServiceContext, 'database' | 'photoStorage' | 'logError'>,
): Promise<void> {
  const referencedPaths = new Set(selectReferencedPaths(context.database));
  const storedPaths = await context.photoStorage.listPaths();
  await deleteStoredFiles(
    context,
    storedPaths.filter((path) => !referencedPaths.has(path)),
  );
}

/** Re-encodes `draft` into the photo directory. A failure leaves no new file. */
async function storeImage<Draft extends { uri: string }>(
  context: ServiceContext,
  draft: Draft,
): Promise<StoredImage<Draft>> {
  const renderedImage = await context.imageProcessor
    .renderJpeg(draft.uri, {
      planEdits: (size) => planLongEdgeLimit(size, PHOTO_LONG_EDGE),
      quality: PHOTO_JPEG_QUALITY,
    })
    .catch((error: unknown) => Promise.reject(new ImageRenderError(draft.uri, error)));
  const id = context.createId();
  const path = getPhotoPath(id);
  try {
    await context.photoStorage.importFile(renderedImage.uri, path);
  } catch (error) {
    await deleteTemporaryFiles(context, [renderedImage.uri]);
    await deleteStoredFiles(context, [path]);
    throw error;
  }
  return { id, path, width: renderedImage.width, height: renderedImage.height, draft };
}

/** Stores copies of `drafts` one at a time, then calls `writeRows`. A failure removes the copies. */
export async function storeImages<Draft extends { uri: string }>(
  context: ServiceContext,
  drafts: Draft[],
  writeRows: (images: StoredImage<Draft>[]) => void | Promise<void>,
): Promise<void> {
  const images: StoredImage<Draft>[] = [];
  try {
    for (const draft of drafts) {
      images.push(await storeImage(context, draft));
    }
    await writeRows(images);
  } catch (error) {
    await deleteStoredFiles(
      context,
      images.map((image) => image.path),
    );
    throw error;
  }
}
