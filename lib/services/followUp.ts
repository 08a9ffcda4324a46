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
  findRowAdvice,
  startsWithEmergency,
  isRecentAdvice,
  listOpenAdvice,
  type OpenAdvice,
} from '@/lib/domain/openAdvice';
import { isDue } from '@/lib/domain/reminders';

import type { ServiceContext } from './serviceContext';

/** The two further days cover any difference between time zones. */
const QUERY_PERIOD_DAYS = WATCH_PERIOD_DAYS + 2;

export const JOURNAL_PAGE_SIZE = 50;

function loadOpenAdvice(
  { database, getCurrentTime }: ServiceContext,
  since: Date,
  visits: DoctorVisit[],
  personId?: string | null,
): OpenAdvice[] {
  const checkIns = groupCheckIns(
    selectSymptomaticCheckIns(database, since.toISOString(), personId),
  );
  return listOpenAdvice(checkIns, visits, getCurrentTime());
}

export interface JournalOverview {
  /** Newest first. */
  bites: BiteSummary[];
  /** Earliest first. */
  openReminders: OpenReminder[];
  /** The most urgent open advice of each person, from the last six weeks. */
  personAdvice: OpenAdvice[];
}

function loadBitesAndAdvice(
  context: ServiceContext,
  biteCount?: number,
): Omit<JournalOverview, 'openReminders'> {
  const now = context.getCurrentTime();
  const visits = selectDoctorVisits(context.database);
  const since = subDays(now, QUERY_PERIOD_DAYS);
  const page =
    biteCount === undefined ? undefined : { biteCount, activeSince: since.toISOString() };
  const recentAdvice = loadOpenAdvice(context, since, visits).filter((advice) =>
    isRecentAdvice(advice, now),
  );
  const adviceByPerson = groupBy(recentAdvice, ({ checkIn }) => checkIn.personId);
  const bites = selectBiteSummaries(context.database, now, page).map((bite) => {
    const { personId, currentLevel, latestCheckInAt } = bite;
    return {
      ...bite,
      adviceLevel: findRowAdvice(adviceByPerson.get(personId) ?? [], bite)?.checkIn.level ?? null,
      isSeenByDoctor:
        currentLevel !== 'green' &&
        latestCheckInAt !== null &&
        findClosingVisit({ personId, at: latestCheckInAt }, visits, now) !== undefined,
    };
  });
  return { bites, personAdvice: [...adviceByPerson.values()].map(([advice]) => advice) };
}

/** Returns all bites, newest first. */
export function loadBiteSummaries(context: ServiceContext): BiteSummary[] {
  return loadBitesAndAdvice(context).bites;
}

/** `biteCount` omits the bites after that many, unless they have a recent check-in or an open reminder. */
export function loadJournalOverview(context: ServiceContext, biteCount?: number): JournalOverview {
  return {
    ...loadBitesAndAdvice(context, biteCount),
    openReminders: selectOpenReminders(context.database),
  };
}

export interface BiteFollowUp extends BiteDetail {
  /** Includes the person's recent advice, so that no bite looks calmer than the Journal. */
  openAdvice: OpenAdvice[];
  isPossibleEmergency: boolean;
  /** The person's visits from the day of the bite on, in time order. */
  doctorVisits: DoctorVisit[];
  latestCheckIn: CheckInDetail | undefined;
  latestCheckInAt: string | null;
  /** The first visit at or after `latestCheckIn`. */
  closingVisit: DoctorVisit | undefined;
  /** The person's first reminder that is not due yet, of any bite. */
  nextReminder: OpenReminder | undefined;
}

export function loadBiteFollowUp(context: ServiceContext, biteId: string): BiteFollowUp | null {
  const bite = selectBiteDetail(context.database, biteId);
  if (!bite) {
    return null;
  }
  const now = context.getCurrentTime();
  const since = min([bite.bittenAt, subDays(now, QUERY_PERIOD_DAYS)]);
  const personVisits = selectDoctorVisits(context.database, bite.personId);
  const doctorVisits = personVisits.filter((visit) => getDayOffset(bite, visit) >= 0);
  const latestCheckIn = findLatestCheckIn(bite.checkIns, now);
  const latestCheckInAt = latestCheckIn?.at ?? null;
  const openAdvice = loadOpenAdvice(context, since, personVisits, bite.personId).filter(
    (advice) => concernsBite(advice, bite) || isRecentAdvice(advice, now),
  );
  return {
    ...bite,
    openAdvice,
    isPossibleEmergency: startsWithEmergency(openAdvice[0], latestCheckInAt),
    doctorVisits,
    latestCheckIn,
    latestCheckInAt,
    closingVisit:
      latestCheckIn &&
      findClosingVisit({ ...latestCheckIn, personId: bite.personId }, doctorVisits, now),
    nextReminder: selectOpenReminders(context.database).find(
      (reminder) => reminder.personId === bite.personId && !isDue(reminder, now),
    ),
  };
}
