import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';

import { selectBiteDetail } from '@/lib/db/biteDetailQueries';
import { selectBiteSummaries } from '@/lib/db/biteQueries';
import { selectSymptomaticCheckIns } from '@/lib/db/checkInQueries';
import { selectDoctorVisits } from '@/lib/db/doctorVisitQueries';
import { selectOpenReminders } from '@/lib/db/reminderQueries';
import { getDayOffset, WATCH_PERIOD_DAYS } from '@/lib/domain/biteTimes';
import { groupCheckIns } from '@/lib/domain/checkInGroups';
import type { OpenReminder } from '@/lib/domain/duePersons';
import type { BiteDetail, BiteSummary, CheckInDetail, DoctorVisit } from '@/lib/domain/entities';
import { groupBy } from '@/lib/domain/groupBy';
import { findLatestCheckIn } from '@/lib/domain/level';
import {
  concernsBite,
  findClosingVisit,
  isRecentAdvice,
  listOpenAdvice,
  type OpenAdvice,
} from '@/lib/domain/openAdvice';

import type { ServiceContext } from './serviceContext';

/** The two further days cover any difference between time zones. */
const QUERY_PERIOD_DAYS = WATCH_PERIOD_DAYS + 2;

function loadOpenAdvice(
  { database, getCurrentTime }: ServiceContext,
  since: Date,
  personId?: string | null,
): OpenAdvice[] {
  const checkIns = groupCheckIns(
    selectSymptomaticCheckIns(database, since.toISOString(), personId),
  );
  return listOpenAdvice(checkIns, selectDoctorVisits(database, personId), getCurrentTime());
}

export interface JournalOverview {
  /** Newest first. */
  bites: BiteSummary[];
  /** Earliest first. */
  openReminders: OpenReminder[];
  /** The most urgent open advice of each person, from the last six weeks. */
  personAdvice: OpenAdvice[];
}

export function loadJournalOverview(context: ServiceContext): JournalOverview {
  const now = context.getCurrentTime();
  const recentAdvice = loadOpenAdvice(context, subDays(now, QUERY_PERIOD_DAYS)).filter((advice) =>
    isRecentAdvice(advice, now),
  );
  return {
    bites: selectBiteSummaries(context.database, now),
    openReminders: selectOpenReminders(context.database),
    personAdvice: [...groupBy(recentAdvice, ({ checkIn }) => checkIn.personId).values()].map(
      ([advice]) => advice,
    ),
  };
}

export interface BiteFollowUp extends BiteDetail {
  /** Includes the person's recent advice, so that no bite looks calmer than the Journal. */
  openAdvice: OpenAdvice[];
  /** The person's visits from the day of the bite on, in time order. */
  doctorVisits: DoctorVisit[];
  latestCheckIn: CheckInDetail | undefined;
  /** The first visit at or after `latestCheckIn`. */
  closingVisit: DoctorVisit | undefined;
}

export function loadBiteFollowUp(context: ServiceContext, biteId: string): BiteFollowUp | null {
  const bite = selectBiteDetail(context.database, biteId);
  if (!bite) {
    return null;
  }
  const now = context.getCurrentTime();
  const since = min([bite.bittenAt, subDays(now, QUERY_PERIOD_DAYS)]);
  const doctorVisits = selectDoctorVisits(context.database, bite.personId).filter(
    (visit) => getDayOffset(bite, visit) >= 0,
  );
  const latestCheckIn = findLatestCheckIn(bite.checkIns, now);
  return {
    ...bite,
    openAdvice: loadOpenAdvice(context, since, bite.personId).filter(
      (advice) => concernsBite(advice, bite) || isRecentAdvice(advice, now),
    ),
    doctorVisits,
    latestCheckIn,
    closingVisit:
      latestCheckIn &&
      findClosingVisit({ ...latestCheckIn, personId: bite.personId }, doctorVisits, now),
  };
}
