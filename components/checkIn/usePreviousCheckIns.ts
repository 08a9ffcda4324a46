import { selectBiteDetails } from '@/lib/db/biteDetailQueries';
import type { CheckInScope } from '@/lib/domain/checkInFormValues';
import type { Bite, CheckInDetail } from '@/lib/domain/entities';
import { findLatestCheckIn } from '@/lib/domain/level';
import { useServiceSnapshot } from '@/lib/hooks/useServiceQuery';

import { useCheckInTime } from './useCheckInState';

/** Returns the latest check-in of each of `bites` up to the form's time, except the one being edited. */
export function usePreviousCheckIns(bites: Bite[], { storedRows }: CheckInScope): CheckInDetail[] {
  const { time } = useCheckInTime();
  const biteIds = bites.map(({ id }) => id);
  const { data: details = [] } = useServiceSnapshot(['listedBites', biteIds], ({ database }) =>
    selectBiteDetails(database, biteIds),
  );
  return details.flatMap(({ checkIns }) => {
    const otherCheckIns = checkIns.filter(({ groupId }) => groupId !== storedRows[0]?.groupId);
    return findLatestCheckIn(otherCheckIns, time) ?? [];
  });
}
