import type { JournalRecords } from '@/lib/db/journalRecordQueries';
import type { Person } from '@/lib/domain/entities';
import { groupBy } from '@/lib/domain/groupBy';
import { findPersonByName } from '@/lib/domain/personName';

import {
  getContentKey,
  getSuccessorTime,
  groupVersions,
  selectLatest,
  selectMinimum,
  type NonEmptyArray,
} from './recordVersions';

const DETAIL_NAMES = ['birthDate', 'tbeVaccination', 'lastDoseYear'] as const;

function hasPerson({ persons }: JournalRecords, { id }: Person): boolean {
  return persons.some((person) => person.id === id);
}

/** Gives `target` the latest value of each detail that it or one of `sources` states. */
function mergeDetails(target: Person, sources: Person[]): Person {
  function selectSource(fieldName: 'birthDate' | 'tbeVaccination'): Person {
    const [firstPerson = target, ...otherPersons] = [target, ...sources].filter(
      (person) => person[fieldName] !== null,
    );
    return selectLatest([firstPerson, ...otherPersons]);
  }

  const { birthDate } = selectSource('birthDate');
  const { tbeVaccination, lastDoseYear } = selectSource('tbeVaccination');
  const person = { ...target, birthDate, tbeVaccination, lastDoseYear };
  return getContentKey(person) === getContentKey(target)
    ? target
    : { ...person, updatedAt: getSuccessorTime(selectLatest([target, ...sources])) };
}

/** Returns the entries of `resolvePersons` for `persons` of one name. */
function resolveSameName(
  persons: NonEmptyArray<Person>,
  journals: JournalRecords[],
): [string, Person][] {
  if (!journals.every((journal) => persons.some((person) => hasPerson(journal, person)))) {
    return persons.map((person) => [person.id, person]);
  }
  const sharedPersons = persons.filter((person) =>
    journals.every((journal) => hasPerson(journal, person)),
  );
  // A shared id has priority, because the other journal may hold it under an earlier name.
  const target = selectMinimum(
    persons,
    (person) => `${sharedPersons.includes(person) ? 0 : 1} ${person.createdAt} ${person.id}`,
  );
  const sources = persons.filter((person) => person === target || !sharedPersons.includes(person));
  const mergedPerson = mergeDetails(target, sources);
  return persons.map((person) => [person.id, sources.includes(person) ? mergedPerson : person]);
}

/**
 * Maps each person id of both journals to the resulting person. Persons of one name become one,
 * unless they all come from one journal, or both journals hold them as separate persons.
 */
export function resolvePersons(
  stored: JournalRecords,
  backup: JournalRecords,
): Map<string, Person> {
  const persons = groupVersions(stored.persons, backup.persons).map(selectLatest);
  const personsByName = groupBy(persons, ({ name }) =>
    persons.findIndex((person) => findPersonByName([person], name)),
  );
  return new Map(
    [...personsByName.values()].flatMap((group) => resolveSameName(group, [stored, backup])),
  );
}

function listPersonRecords({
  bites,
  doctorVisits,
}: JournalRecords): { id: string; personId: string | null }[] {
  return [...bites, ...doctorVisits];
}

/**
 * True when the other journal has merged `person` away: they exist in only one of `journals`, and
 * in `merged` another person holds their records and details.
 */
export function isSuperseded(
  person: Person,
  journals: JournalRecords[],
  merged: JournalRecords,
): boolean {
  const [journal, otherJournal] = journals.filter(
    (candidate) => hasPerson(candidate, person) || findPersonByName(candidate.persons, person.name),
  );
  if (!journal || otherJournal || journal.defaultPersonId === person.id) {
    return false;
  }
  const formerRecordIds = new Set(
    listPersonRecords(journal)
      .filter(({ personId }) => personId === person.id)
      .map(({ id }) => id),
  );
  const mergedRecords = listPersonRecords(merged);
  const successorIds = new Set(
    mergedRecords.filter(({ id }) => formerRecordIds.has(id)).map(({ personId }) => personId),
  );
  const successors = merged.persons.filter(({ id }) => successorIds.has(id));
  return (
    formerRecordIds.size > 0 &&
    mergedRecords.every(({ personId }) => personId !== person.id) &&
    DETAIL_NAMES.every(
      (name) => person[name] === null || successors.some((other) => other[name] === person[name]),
    )
  );
}
