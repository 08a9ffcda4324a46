import { inArray } from 'drizzle-orm';

import type { Photo } from '@/lib/domain/entities';

import type { Database } from './database';
import { analysisTable, photoTable } from './schema';

export function deletePhotoRows(database: Database, photos: Photo[]): void {
  const photoIds = photos.map((photo) => photo.id);
  database.delete(photoTable).where(inArray(photoTable.id, photoIds)).run();
}

/** Returns the path of every file that a photo or an analysis refers to. */
export function selectReferencedPaths(database: Database): string[] {
  const photoRows = database.select({ path: photoTable.fileUri }).from(photoTable).all();
  const analysisRows = database.select({ path: analysisTable.imageUri }).from(analysisTable).all();
  return [...photoRows, ...analysisRows].map((row) => row.path);
}
