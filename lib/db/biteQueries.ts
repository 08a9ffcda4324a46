import { desc, eq, sql } from 'drizzle-orm';

import type { Bite, BiteSummary } from '@/lib/domain/entities';

import type { Database } from './database';
import { biteTable, checkInTable, personTable, photoTable } from './schema';

/** Returns all bites, newest first, in one query. */
export function selectBiteSummaries(database: Database): BiteSummary[] {
  const photosOfBite = sql`${photoTable} where ${photoTable.biteId} = ${biteTable.id}`;
  const newestPhoto = sql`${photosOfBite} order by ${photoTable.takenAt} desc limit 1`;
  const checkInsOfBite = sql`${checkInTable} where ${checkInTable.biteId} = ${biteTable.id}`;
  return database
    .select({
      id: biteTable.id,
      personId: biteTable.personId,
      personName: personTable.name,
      bittenAt: biteTable.bittenAt,
      isBiteTimeUnknown: biteTable.isBiteTimeUnknown,
      bodySite: biteTable.bodySite,
      bodySiteText: biteTable.bodySiteText,
      currentLevel: biteTable.currentLevel,
      thumbnailFileUri: sql<string | null>`(select ${photoTable.fileUri} from ${newestPhoto})`,
      checkInCount: sql<number>`(select count(*) from ${checkInsOfBite})`,
    })
    .from(biteTable)
    .leftJoin(personTable, eq(biteTable.personId, personTable.id))
    .orderBy(desc(biteTable.bittenAt), desc(biteTable.createdAt))
    .all();
}

export function selectBiteIds(database: Database): string[] {
  return database
    .select({ id: biteTable.id })
    .from(biteTable)
    .all()
    .map(({ id }) => id);
}

export function updateBiteRow(database: Database, biteId: string, changes: Partial<Bite>): void {
  database.update(biteTable).set(changes).where(eq(biteTable.id, biteId)).run();
}

/** Cascades to the bite's check-ins, symptoms, photos, reminders and analyses. */
export function deleteBiteRow(database: Database, biteId: string): void {
  database.delete(biteTable).where(eq(biteTable.id, biteId)).run();
}
