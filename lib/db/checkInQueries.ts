import { and, eq, gte, inArray, ne, sql } from 'drizzle-orm';

import type { CheckInWithBite } from '@/lib/domain/checkInGroups';
import type { CheckIn, CheckInDetail } from '@/lib/domain/entities';
import { groupBy } from '@/lib/domain/groupBy';

import type { Database } from './database';
import { matchPerson } from './matchPerson';
import { biteTable, checkInTable, photoTable, symptomEntryTable } from './schema';

/** Of two check-ins in one minute, the one saved last is the later. */
export const CHECK_IN_ORDER = [checkInTable.at, checkInTable.updatedAt, sql`${checkInTable}.rowid`];

/** Returns the check-ins of `biteIds` in time order. */
export function selectCheckIns(database: Database, biteIds: string[]): CheckIn[] {
  return database
    .select()
    .from(checkInTable)
    .where(inArray(checkInTable.biteId, biteIds))
    .orderBy(...CHECK_IN_ORDER)
    .all();
}

export function selectGroupRows(database: Database, groupId: string): CheckInDetail[] {
  const rows = database.select().from(checkInTable).where(eq(checkInTable.groupId, groupId)).all();
  const rowIds = rows.map(({ id }) => id);
  const symptoms = database
    .select()
    .from(symptomEntryTable)
    .where(inArray(symptomEntryTable.checkInId, rowIds))
    .all();
  const photos = database
    .select()
    .from(photoTable)
    .where(inArray(photoTable.checkInId, rowIds))
    .orderBy(photoTable.takenAt)
    .all();
  return rows.map((row) => ({
    ...row,
    symptoms: symptoms.filter(({ checkInId }) => checkInId === row.id),
    photos: photos.filter(({ checkInId }) => checkInId === row.id),
  }));
}

/** Returns the check-ins with a symptom from `since` on, of `personId` or of everyone, in one query. */
export function selectSymptomaticCheckIns(
  database: Database,
  since: string,
  personId?: string | null,
): CheckInWithBite[] {
  const { id, bodySite, bodySide } = biteTable;
  const rows = database
    .select({
      checkIn: checkInTable,
      symptom: symptomEntryTable,
      bite: { id, personId: biteTable.personId, bodySite, bodySide },
    })
    .from(checkInTable)
    .innerJoin(biteTable, eq(checkInTable.biteId, biteTable.id))
    .innerJoin(symptomEntryTable, eq(symptomEntryTable.checkInId, checkInTable.id))
    .where(
      and(
        gte(checkInTable.at, since),
        ne(checkInTable.level, 'green'),
        personId === undefined ? undefined : matchPerson(biteTable.personId, personId),
      ),
    )
    .orderBy(...CHECK_IN_ORDER)
    .all();
  return [...groupBy(rows, ({ checkIn }) => checkIn.id).values()].map((symptomRows) => ({
    ...symptomRows[0].checkIn,
    bite: symptomRows[0].bite,
    symptoms: symptomRows.map(({ symptom }) => symptom),
  }));
}

export function updateCheckInRow(
  database: Database,
  checkInId: string,
  changes: Partial<CheckIn>,
): void {
  database.update(checkInTable).set(changes).where(eq(checkInTable.id, checkInId)).run();
}

export function deleteSymptomRows(database: Database, checkInId: string): void {
  database.delete(symptomEntryTable).where(eq(symptomEntryTable.checkInId, checkInId)).run();
}

/** Cascades to the check-in's symptoms and photos. */
export function deleteCheckInRow(database: Database, checkInId: string): void {
  database.delete(checkInTable).where(eq(checkInTable.id, checkInId)).run();
}
