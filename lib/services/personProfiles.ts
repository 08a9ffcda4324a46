import { selectDoctorVisits } from '@/lib/db/doctorVisitQueries';
import { selectBiteCountsByPerson, selectPersons } from '@/lib/db/personQueries';
import { selectSettings } from '@/lib/db/settingQueries';
import type { Person } from '@/lib/domain/entities';
import { NEW_PERSON_KEY, UNNAMED_PERSON_KEY } from '@/lib/domain/personSchema';

import type { ServiceContext } from './serviceContext';

export interface PersonProfile {
  /** The id of `person`, `UNNAMED_PERSON_KEY` or `NEW_PERSON_KEY`. */
  key: string;
  /** Null for the unnamed person and a new one. */
  person: Person | null;
  isDefault: boolean;
  biteCount: number;
  visitCount: number;
}

/** Lists the unnamed person last, and only while they have a record. */
export function loadPersonProfiles({ database }: ServiceContext): PersonProfile[] {
  const { defaultPersonId } = selectSettings(database);
  const biteCounts = selectBiteCountsByPerson(database);
  const visits = selectDoctorVisits(database);
  return [...selectPersons(database), null]
    .map((person) => {
      const personId = person?.id ?? null;
      return {
        key: personId ?? UNNAMED_PERSON_KEY,
        person,
        isDefault: personId !== null && personId === defaultPersonId,
        biteCount: biteCounts.get(personId) ?? 0,
        visitCount: visits.filter((visit) => visit.personId === personId).length,
      };
    })
    .filter(
      ({ person, biteCount, visitCount }) => person !== null || biteCount > 0 || visitCount > 0,
    );
}

export function loadPersonProfile(
  context: ServiceContext,
  personKey: string,
): PersonProfile | null {
  if (personKey === NEW_PERSON_KEY) {
    return { key: personKey, person: null, isDefault: false, biteCount: 0, visitCount: 0 };
  }
  return loadPersonProfiles(context).find(({ key }) => key === personKey) ?? null;
}
