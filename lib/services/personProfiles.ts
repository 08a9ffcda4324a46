import { selectPersonBites } from '@/lib/db/biteQueries';
import { selectDoctorVisits } from '@/lib/db/doctorVisitQueries';
import { selectPersons } from '@/lib/db/personQueries';
import { selectSettings } from '@/lib/db/settingQueries';
import type { Bite, Person } from '@/lib/domain/entities';
import { NEW_PERSON_KEY, UNNAMED_PERSON_KEY } from '@/lib/domain/personSchema';

import type { ServiceContext } from './serviceContext';

export interface PersonProfile {
  /** The id of `person`, `UNNAMED_PERSON_KEY` or `NEW_PERSON_KEY`. */
  key: string;
  /** Null for the unnamed person and a new one. */
  person: Person | null;
  isDefault: boolean;
  bites: Bite[];
  visitCount: number;
}

/** Lists the unnamed person last, and only while they have a record. */
export function loadPersonProfiles({ database }: ServiceContext): PersonProfile[] {
  const { defaultPersonId } = selectSettings(database);
  const visits = selectDoctorVisits(database);
  return [...selectPersons(database), null]
    .map((person) => {
      const personId = person?.id ?? null;
      return {
        key: personId ?? UNNAMED_PERSON_KEY,
        person,
        isDefault: personId !== null && personId === defaultPersonId,
        bites: selectPersonBites(database, personId),
        visitCount: visits.filter((visit) => visit.personId === personId).length,
      };
    })
    .filter(
      ({ person, bites, visitCount }) => person !== null || bites.length > 0 || visitCount > 0,
    );
}

export function loadPersonProfile(
  context: ServiceContext,
  personKey: string,
): PersonProfile | null {
  if (personKey === NEW_PERSON_KEY) {
    return { key: personKey, person: null, isDefault: false, bites: [], visitCount: 0 };
  }
  return loadPersonProfiles(context).find(({ key }) => key === personKey) ?? null;
}
