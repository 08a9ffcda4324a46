import { and, eq, isNull, notExists, sql } from 'drizzle-orm';

import type { Person } from '@/lib/domain/entities';

import type { Database } from './database';
import { biteTable, doctorVisitTable, personTable } from './schema';
import { selectSettings } from './settingQueries';

export function selectPersons(database: Database): Person[] {
  return database
    .select()
    .from(personTable)
    .orderBy(personTable.createdAt, sql`rowid`)
    .all();
}

/** Returns null for the unnamed person. */
export function selectPerson(database: Database, personId: string | null): Person | null {
  return selectPersons(database).find(({ id }) => id === personId) ?? null;
}

export function upsertPerson(database: Database, person: Person): void {
  database
    .insert(personTable)
    .values(person)
    .onConflictDoUpdate({ target: personTable.id, set: person })
    .run();
}

export function deletePersonRow(database: Database, personId: string): void {
  database.delete(personTable).where(eq(personTable.id, personId)).run();
}

/** Deletes the person if only a name is left of them, unless they are the default person. */
export function deleteUnreferencedPerson(database: Database, personId: string | null): void {
  if (personId === null || personId === selectSettings(database).defaultPersonId) {
    return;
  }
  const referenceConditions = [biteTable, doctorVisitTable].map((table) =>
    notExists(
      database.select({ id: table.id }).from(table).where(eq(table.personId, personTable.id)),
    ),
  );
  database
    .delete(personTable)
    .where(
      and(
        eq(personTable.id, personId),
        isNull(personTable.birthDate),
        isNull(personTable.tbeVaccination),
        ...referenceConditions,
      ),
    )
    .run();
}

/** Returns an empty name when no default person is set. */
export function selectDefaultPersonName(database: Database): string {
  return selectPerson(database, selectSettings(database).defaultPersonId)?.name ?? '';
}
