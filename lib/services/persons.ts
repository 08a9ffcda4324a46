import { selectPersonBites, updateBiteRows } from '@/lib/db/biteQueries';
import {
  deleteDoctorVisitRow,
  selectDoctorVisits,
  upsertDoctorVisit,
} from '@/lib/db/doctorVisitQueries';
import { MissingRecordError } from '@/lib/db/missingRecordError';
import { deletePersonRow, selectPersons, upsertPerson } from '@/lib/db/personQueries';
import { selectSettings, upsertSettings } from '@/lib/db/settingQueries';
import type { Person } from '@/lib/domain/entities';
import { findMergeTarget, findPersonByName } from '@/lib/domain/personName';
import {
  createPersonSchema,
  NEW_PERSON_KEY,
  UNNAMED_PERSON_KEY,
  type PersonFormValues,
} from '@/lib/domain/personSchema';
import { getUpdateTime } from '@/lib/domain/recordedTime';

import type { ServiceContext } from './serviceContext';

/** Returns the id of the person called `name`, inserting one if needed, or null for an empty `name`. */
export function resolvePersonId(
  { database, createId, getCurrentTime }: ServiceContext,
  name: string,
): string | null {
  if (name === '') {
    return null;
  }
  const knownPerson = findPersonByName(selectPersons(database), name);
  if (knownPerson) {
    return knownPerson.id;
  }
  const id = createId();
  const createdAt = getCurrentTime().toISOString();
  upsertPerson(database, {
    id,
    name,
    birthDate: null,
    tbeVaccination: null,
    lastDoseYear: null,
    createdAt,
    updatedAt: createdAt,
  });
  return id;
}

function moveRecords(
  { database, getCurrentTime }: ServiceContext,
  sourceId: string | null,
  personId: string,
): void {
  const now = getCurrentTime();
  for (const { id, updatedAt } of selectPersonBites(database, sourceId)) {
    updateBiteRows(database, [id], { personId, updatedAt: getUpdateTime(now, updatedAt) });
  }
  for (const visit of selectDoctorVisits(database, sourceId)) {
    upsertDoctorVisit(database, {
      ...visit,
      personId,
      updatedAt: getUpdateTime(now, visit.updatedAt),
    });
  }
}

function clearDefaultPerson({ database }: ServiceContext, personId: string): void {
  if (selectSettings(database).defaultPersonId === personId) {
    upsertSettings(database, { defaultPersonId: null });
  }
}

/** Keeps the id and name of `target`, and each of its details that `person` lacks. */
function mergeDetails(person: Person, target: Person): Person {
  const { tbeVaccination, lastDoseYear } = person.tbeVaccination === null ? target : person;
  return {
    ...target,
    birthDate: person.birthDate ?? target.birthDate,
    tbeVaccination,
    lastDoseYear,
  };
}

/**
 * `personKey` is a person id, `UNNAMED_PERSON_KEY` or `NEW_PERSON_KEY`. The name of another person
 * merges the two. Returns the id of the resulting person.
 */
export function savePerson(
  context: ServiceContext,
  personKey: string,
  formValues: PersonFormValues,
): string {
  const { database } = context;
  const now = context.getCurrentTime();
  const { isDefault, ...details } = createPersonSchema(now).parse(formValues);
  const persons = selectPersons(database);
  const storedPerson = persons.find(({ id }) => id === personKey);
  if (!storedPerson && personKey !== UNNAMED_PERSON_KEY && personKey !== NEW_PERSON_KEY) {
    throw new MissingRecordError('personKey', personKey);
  }
  const mergeTarget = findMergeTarget(persons, personKey, details.name);
  const identity = storedPerson ?? {
    id: context.createId(),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
  const editedPerson = { ...identity, ...details };
  const person = mergeTarget ? mergeDetails(editedPerson, mergeTarget) : editedPerson;

  database.transaction(() => {
    upsertPerson(database, { ...person, updatedAt: getUpdateTime(now, person.updatedAt) });
    clearDefaultPerson(context, personKey);
    if (isDefault) {
      upsertSettings(database, { defaultPersonId: person.id });
    }
    if (personKey === UNNAMED_PERSON_KEY) {
      moveRecords(context, null, person.id);
    }
    if (storedPerson && mergeTarget) {
      moveRecords(context, storedPerson.id, person.id);
      deletePersonRow(database, storedPerson.id);
    }
  });
  return person.id;
}

/** For a person without bites. It also deletes their doctor's visits. */
export function deletePerson(context: ServiceContext, personId: string): void {
  const { database } = context;
  database.transaction(() => {
    for (const { id } of selectDoctorVisits(database, personId)) {
      deleteDoctorVisitRow(database, id);
    }
    clearDefaultPerson(context, personId);
    deletePersonRow(database, personId);
  });
}
