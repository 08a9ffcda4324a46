import { selectPersonBites } from '@/lib/db/biteQueries';
import { updateCheckInRow } from '@/lib/db/checkInQueries';
import { selectDoctorVisits, upsertDoctorVisit } from '@/lib/db/doctorVisitQueries';
import { deleteUnreferencedPerson } from '@/lib/db/personQueries';
import { getDayOffset } from '@/lib/domain/biteTimes';
import type { BiteDetail } from '@/lib/domain/entities';
import { getUpdateTime } from '@/lib/domain/recordedTime';

import type { ServiceContext } from './serviceContext';

/** Makes each check-in of `bite` a group of its own, so that no group spans two persons. */
function separateCheckIns(
  { database, createId, getCurrentTime }: ServiceContext,
  bite: BiteDetail,
): void {
  for (const { id, updatedAt } of bite.checkIns) {
    updateCheckInRow(database, id, {
      groupId: createId(),
      updatedAt: getUpdateTime(getCurrentTime(), updatedAt),
    });
  }
}

function moveDoctorVisits(
  { database, getCurrentTime }: ServiceContext,
  bite: BiteDetail,
  personId: string | null,
): void {
  const timelineVisits = selectDoctorVisits(database, bite.personId).filter(
    (visit) => getDayOffset(bite, visit) >= 0,
  );
  for (const visit of timelineVisits) {
    const updatedAt = getUpdateTime(getCurrentTime(), visit.updatedAt);
    upsertDoctorVisit(database, { ...visit, personId, updatedAt });
  }
}

/**
 * Call it once the row of `bite` has `personId`; `bite` still names the earlier person. The visits in
 * its timeline move along when that person has no other bite, since no screen would show them.
 */
export function transferBiteRecords(
  context: ServiceContext,
  bite: BiteDetail,
  personId: string | null,
): void {
  separateCheckIns(context, bite);
  if (selectPersonBites(context.database, bite.personId).length === 0) {
    moveDoctorVisits(context, bite, personId);
  }
  deleteUnreferencedPerson(context.database, bite.personId);
}
