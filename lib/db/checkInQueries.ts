import { eq, sql } from 'drizzle-orm';

import type { CheckIn, SymptomEntry } from '@/lib/domain/entities';

import type { Database } from './database';
import { insertRows } from './insertRows';
import { checkInTable, symptomEntryTable } from './schema';

/** Returns the check-ins of `biteId` in insertion order. */
export function selectCheckIns(database: Database, biteId: string): CheckIn[] {
  return database
    .select()
    .from(checkInTable)
    .where(eq(checkInTable.biteId, biteId))
    .orderBy(sql`rowid`)
    .all();
}

export function upsertCheckIn(
  database: Database,
  checkIn: CheckIn,
  symptoms: SymptomEntry[],
): void {
  database
    .insert(checkInTable)
    .values(checkIn)
    .onConflictDoUpdate({ target: checkInTable.id, set: checkIn })
    .run();
  database.delete(symptomEntryTable).where(eq(symptomEntryTable.checkInId, checkIn.id)).run();
  insertRows(database, symptomEntryTable, symptoms);
}

/** Cascades to the check-in's symptoms and photos. */
export function deleteCheckInRow(database: Database, checkInId: string): void {
  database.delete(checkInTable).where(eq(checkInTable.id, checkInId)).run();
}
