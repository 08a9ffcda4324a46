import { insertRows } from '@/lib/db/insertRows';
import { selectPersons, updatePersonName } from '@/lib/db/personQueries';
import { personTable } from '@/lib/db/schema';
import { isSamePersonName } from '@/lib/domain/personName';

import type { ServiceContext } from './serviceContext';

/**
 * Returns the id of the person called `name`, inserting one if needed, or null for an empty `name`.
 * When that person is `previousPersonId`, the capitalisation of `name` is stored as a correction.
 */
export function resolvePersonId(
  { database, createId, getCurrentTime }: ServiceContext,
  name: string,
  previousPersonId: string | null = null,
): string | null {
  if (name === '') {
    return null;
  }
  const knownPerson = selectPersons(database).find((person) => isSamePersonName(person.name, name));
  if (knownPerson) {
    if (knownPerson.id === previousPersonId) {
      updatePersonName(database, knownPerson.id, name);
    }
    return knownPerson.id;
  }
  const id = createId();
  insertRows(database, personTable, [{ id, name, createdAt: getCurrentTime().toISOString() }]);
  return id;
}
