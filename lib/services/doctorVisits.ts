import {
  deleteDoctorVisitRow,
  selectDoctorVisit,
  upsertDoctorVisit,
} from '@/lib/db/doctorVisitQueries';
import { MissingRecordError } from '@/lib/db/missingRecordError';
import { selectPerson } from '@/lib/db/personQueries';
import {
  createDoctorVisitSchema,
  type DoctorVisitFormValues,
} from '@/lib/domain/doctorVisitSchema';
import type { DoctorVisit, Person } from '@/lib/domain/entities';
import { getUpdateTime } from '@/lib/domain/recordedTime';

import type { ServiceContext } from './serviceContext';

/** `visitId` edits a visit. Without it, a new one is for `personId` or else for the unnamed person. */
export type DoctorVisitParameters = Partial<Record<'visitId' | 'personId', string>>;

export interface DoctorVisitScope {
  person: Person | null;
  visit?: DoctorVisit;
}

/** Returns null when the visit or the person no longer exists. */
export function loadDoctorVisitScope(
  { database }: ServiceContext,
  { visitId, personId }: DoctorVisitParameters,
): DoctorVisitScope | null {
  if (visitId !== undefined) {
    const visit = selectDoctorVisit(database, visitId);
    return visit ? { visit, person: selectPerson(database, visit.personId) } : null;
  }
  if (personId === undefined) {
    return { person: null };
  }
  const person = selectPerson(database, personId);
  return person && { person };
}

/** Returns the id of the new visit. */
export function createDoctorVisit(
  { database, createId, getCurrentTime }: ServiceContext,
  personId: string | null,
  formValues: DoctorVisitFormValues,
): string {
  const now = getCurrentTime();
  const id = createId();
  upsertDoctorVisit(database, {
    ...createDoctorVisitSchema(now).parse(formValues),
    id,
    personId,
    updatedAt: now.toISOString(),
  });
  return id;
}

/** Returns `visitId`. */
export function updateDoctorVisit(
  { database, getCurrentTime }: ServiceContext,
  visitId: string,
  formValues: DoctorVisitFormValues,
): string {
  const now = getCurrentTime();
  const visit = selectDoctorVisit(database, visitId);
  if (!visit) {
    throw new MissingRecordError('visitId', visitId);
  }
  upsertDoctorVisit(database, {
    ...visit,
    ...createDoctorVisitSchema(now).parse(formValues),
    updatedAt: getUpdateTime(now, visit.updatedAt),
  });
  return visitId;
}

export function deleteDoctorVisit({ database }: ServiceContext, visitId: string): void {
  deleteDoctorVisitRow(database, visitId);
}
