import { subMonths } from 'date-fns/subMonths';

import { getBiteTime, getDayOffset } from './biteTimes';
import { groupCheckIns, type CheckInGroup } from './checkInGroups';
import type { BiteDetail, DoctorVisit } from './entities';
import { listOpenAdvice, type OpenAdvice } from './openAdvice';
import { getEpochDay, type Time } from './recordedTime';

const RECENT_MONTH_COUNT = 3;

/** The records of one person. Each list is in time order. */
export interface PersonRecords {
  bites: BiteDetail[];
  visits: DoctorVisit[];
}

interface ReportScope extends PersonRecords {
  checkIns: CheckInGroup[];
  lastOmittedCheckIn: CheckInGroup | undefined;
  /** The most urgent first. */
  openAdvice: OpenAdvice[];
}

/**
 * Returns what the summary of a person covers: the last three months, and every check-in of the bites
 * that are selected or have open advice. A check-in that is recent or has a symptom adds its bites.
 */
export function selectReportScope(
  records: PersonRecords,
  selectedBiteIds: Set<string>,
  now: Date,
): ReportScope {
  const firstRecentDay = getEpochDay(subMonths(now, RECENT_MONTH_COUNT));
  function isRecent(time: Time): boolean {
    return getEpochDay(time) >= firstRecentDay;
  }

  const allCheckIns = groupCheckIns(
    records.bites.flatMap((bite) => bite.checkIns.map((row) => ({ ...row, bite }))),
  );
  const openAdvice = listOpenAdvice(allCheckIns, records.visits, now);
  const completeBiteIds = new Set([
    ...selectedBiteIds,
    ...openAdvice.flatMap(({ checkIn }) => checkIn.biteIds),
  ]);
  function isIncluded(checkIn: CheckInGroup): boolean {
    return isRecent(checkIn) || checkIn.biteIds.some((biteId) => completeBiteIds.has(biteId));
  }

  const checkIns = allCheckIns.filter(isIncluded);
  const coveredBiteIds = new Set(
    checkIns
      .filter((checkIn) => checkIn.level !== 'green' || isRecent(checkIn))
      .flatMap(({ biteIds }) => biteIds),
  );
  const bites = records.bites.filter(
    (bite) =>
      selectedBiteIds.has(bite.id) || isRecent(getBiteTime(bite)) || coveredBiteIds.has(bite.id),
  );
  const visits = records.visits.filter(
    (visit) => isRecent(visit) || bites.some((bite) => getDayOffset(bite, visit) >= 0),
  );
  const lastOmittedCheckIn = allCheckIns.findLast((checkIn) => !isIncluded(checkIn));
  return { bites, checkIns, lastOmittedCheckIn, visits, openAdvice };
}
