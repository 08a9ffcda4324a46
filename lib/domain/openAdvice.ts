// Advice to see a doctor outlasts an improvement: the rash of Lyme disease fades untreated, and TBE
// has a symptom-free interval between its two phases.
import { hasWatchEnded, isWatched, WATCH_PERIOD_DAYS, type BiteTimeFields } from './biteTimes';
import { DOCTOR_URGENCIES, getCareAdvice, isDoctorUrgency, type DoctorUrgency } from './careAdvice';
import { getSymptomKey, type CheckInGroup, type GroupSymptom } from './checkInGroups';
import type { CheckInDetail, DoctorVisit } from './entities';
import { getEpochDay } from './recordedTime';

export interface OpenAdvice {
  urgency: DoctorUrgency;
  reasons: GroupSymptom[];
  checkIn: CheckInGroup;
}

/** Returns the first of `visits` (in time order) that the person made at or after `checkIn`. */
export function findClosingVisit(
  checkIn: Pick<CheckInGroup, 'personId' | 'at'>,
  visits: DoctorVisit[],
  now: Date,
): DoctorVisit | undefined {
  return visits.find(
    ({ personId, at }) => personId === checkIn.personId && at >= checkIn.at && new Date(at) <= now,
  );
}

/** `checkIns` is in time order. The result starts with the most urgent advice, and of that the newest. */
export function listOpenAdvice(
  checkIns: CheckInGroup[],
  visits: DoctorVisit[],
  now: Date,
): OpenAdvice[] {
  return checkIns
    .filter((checkIn) => !findClosingVisit(checkIn, visits, now))
    .flatMap((checkIn) => {
      const { urgency, reasons } = getCareAdvice(checkIn.symptoms);
      return isDoctorUrgency(urgency) ? { urgency, reasons, checkIn } : [];
    })
    .sort(
      (first, second) =>
        DOCTOR_URGENCIES.indexOf(first.urgency) - DOCTOR_URGENCIES.indexOf(second.urgency),
    )
    .reverse();
}

/** Omits an entry when more urgent or equally urgent advice names its symptoms at a time as late. */
export function omitRepeatedAdvice(openAdvice: OpenAdvice[]): OpenAdvice[] {
  return openAdvice.filter(({ reasons, checkIn }, index) => {
    const namedKeys = openAdvice
      .slice(0, index)
      .filter((advice) => advice.checkIn.at >= checkIn.at)
      .flatMap((advice) => advice.reasons.map(getSymptomKey));
    return reasons.some((reason) => !namedKeys.includes(getSymptomKey(reason)));
  });
}

/** The Journal shows open advice for six weeks. */
export function isRecentAdvice({ checkIn }: OpenAdvice, now: Date): boolean {
  return getEpochDay(now) - getEpochDay(checkIn) <= WATCH_PERIOD_DAYS;
}

/** Whether the detail of `bite` shows this advice of its person, however old it is. */
export function concernsBite(
  { checkIn }: OpenAdvice,
  bite: BiteTimeFields & { id: string },
): boolean {
  return checkIn.biteIds.includes(bite.id) || isWatched(bite, checkIn);
}

/** Returns the first of the person's `openAdvice` that covers `bite` or precedes the end of its watch. */
export function findRowAdvice(
  openAdvice: OpenAdvice[],
  bite: BiteTimeFields & { id: string },
): OpenAdvice | undefined {
  return openAdvice.find(
    ({ checkIn }) => checkIn.biteIds.includes(bite.id) || !hasWatchEnded(bite, checkIn),
  );
}

/** Whether `latestCheckIn` is later than the advice and lacks a symptom that caused it. */
export function hasImproved(
  { checkIn, reasons }: OpenAdvice,
  latestCheckIn: CheckInDetail | undefined,
): boolean {
  if (!latestCheckIn || latestCheckIn.at <= checkIn.at) {
    return false;
  }
  return reasons
    .filter(({ bite }) => bite === null || bite.id === latestCheckIn.biteId)
    .some((reason) => !latestCheckIn.symptoms.some(({ code }) => code === reason.code));
}

/** The emergency signs come first until a later check-in replaces the one that had such a sign. */
export function startsWithEmergency(
  advice: OpenAdvice | undefined,
  latestCheckInAt: string | null,
): boolean {
  return advice?.urgency === 'possibleEmergency' && advice.checkIn.at >= (latestCheckInAt ?? '');
}

/** Returns the bite with the skin symptom behind the advice, or else the first covered bite. */
export function getAdviceBiteId({ reasons, checkIn }: OpenAdvice): string {
  return reasons.find(({ bite }) => bite)?.bite?.id ?? checkIn.biteIds[0] ?? '';
}
