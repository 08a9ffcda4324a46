import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Photo } from '@/lib/domain/entities';

import type { Database } from './database';
import { analysisTable, biteTable, checkInTable, photoTable } from './schema';

export function deletePhotoRows(database: Database, photos: Photo[]): void {
  const photoIds = photos.map((photo) => photo.id);
  database.delete(photoTable).where(inArray(photoTable.id, photoIds)).run();
}

function selectOwnerValue(checkInColumn: SQLiteColumn, biteColumn: SQLiteColumn): SQL {
  return sql`coalesce(
    (select ${checkInColumn} from ${checkInTable} where ${checkInTable.id} = ${photoTable.checkInId}),
    (select ${biteColumn} from ${biteTable} where ${biteTable.id} = ${photoTable.biteId}))`;
}

/** Gives each photo without a capture time the time of its check-in, or else of its bite. */
export function updateInheritedPhotoTimes(database: Database, biteIds: string[]): void {
  database
    .update(photoTable)
    .set({
      takenAt: selectOwnerValue(checkInTable.at, biteTable.bittenAt),
      takenAtOffset: selectOwnerValue(checkInTable.atOffset, biteTable.bittenAtOffset),
    })
    .where(and(inArray(photoTable.biteId, biteIds), eq(photoTable.hasCaptureTime, false)))
    .run();
}

/** Returns the path of every file that a photo or an analysis refers to. */
export function selectReferencedPaths(database: Database): string[] {
  const photoRows = database.select({ path: photoTable.fileUri }).from(photoTable).all();
  const analysisRows = database.select({ path: analysisTable.imageUri }).from(analysisTable).all();
  return [...photoRows, ...analysisRows].map((row) => row.path);
}
