import { and, eq, ne, notExists } from 'drizzle-orm';

import type { Person } from '@/lib/domain/entities';

import type { Database } from './database';
import { biteTable, personTable } from './schema';
import { selectSettings } from './settingQueries';

export function selectPersons(database: Database): Person[] {
  return database.select().from(personTable).orderBy(personTable.createdAt).all();
}

export function updatePersonName(database: Database, personId: string, name: string): void {
  database.update(personTable).set({ name }).where(eq(personTable.id, personId)).run();
}

/** Deletes each person who has no bite and is not the default person. */
export function deleteUnreferencedPersons(database: Database): void {
  const { defaultPersonId } = selectSettings(database);
  const bitesOfPerson = database
    .select({ id: biteTable.id })
    .from(biteTable)
    .where(eq(biteTable.personId, personTable.id));
  database
    .delete(personTable)
    .where(and(ne(personTable.id, defaultPersonId ?? ''), notExists(bitesOfPerson)))
    .run();
}

/** Returns an empty name when no default person is set. */
export function selectDefaultPersonName(database: Database): string {
  const { defaultPersonId } = selectSettings(database);
  return selectPersons(database).find((person) => person.id === defaultPersonId)?.name ?? '';
}
