import { selectSymptomaticCheckIns } from '@/lib/db/checkInQueries';
import { selectDoctorVisits } from '@/lib/db/doctorVisitQueries';
import { groupCheckIns, type CheckInGroup } from '@/lib/domain/checkInGroups';
import { listOpenAdvice } from '@/lib/domain/openAdvice';

import type { ServiceContext } from './serviceContext';

const EARLIEST_TIME = new Date(0).toISOString();

/** Returns the person's newest check-in whose advice is open without the visit `editedVisitId`. */
export function loadLatestOpenCheckIn(
  { database, getCurrentTime }: ServiceContext,
  personId: string | null,
  editedVisitId: string | undefined,
): CheckInGroup | null {
  const checkIns = groupCheckIns(selectSymptomaticCheckIns(database, EARLIEST_TIME, personId));
  const otherVisits = selectDoctorVisits(database, personId).filter(
    ({ id }) => id !== editedVisitId,
  );
  const openCheckIns = listOpenAdvice(checkIns, otherVisits, getCurrentTime()).map(
    ({ checkIn }) => checkIn,
  );
  return checkIns.filter((checkIn) => openCheckIns.includes(checkIn)).at(-1) ?? null;
}
