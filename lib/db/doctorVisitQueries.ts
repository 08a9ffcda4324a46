import { eq } from 'drizzle-orm';

import type { DoctorVisit } from '@/lib/domain/entities';

import type { Database } from './database';
import { matchPerson } from './matchPerson';
import { doctorVisitTable } from './schema';

/** Returns the visits of `personId`, or of everyone, in time order. */
export function selectDoctorVisits(database: Database, personId?: string | null): DoctorVisit[] {
  return database
    .select()
    .from(doctorVisitTable)
    .where(personId === undefined ? undefined : matchPerson(doctorVisitTable.personId, personId))
    .orderBy(doctorVisitTable.at, doctorVisitTable.id)
    .all();
}

export function selectDoctorVisit(database: Database, visitId: string): DoctorVisit | undefined {
  return database.select().from(doctorVisitTable).where(eq(doctorVisitTable.id, visitId)).all()[0];
}

export function upsertDoctorVisit(database: Database, visit: DoctorVisit): void {
  database
    .insert(doctorVisitTable)
    .values(visit)
    .onConflictDoUpdate({ target: doctorVisitTable.id, set: visit })
    .run();
}

export function deleteDoctorVisitRow(database: Database, visitId: string): void {
  database.delete(doctorVisitTable).where(eq(doctorVisitTable.id, visitId)).run();
}
