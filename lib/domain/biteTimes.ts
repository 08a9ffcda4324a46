import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { Bite } from './entities';

const WATCH_PERIOD_DAYS = 42;
/** Both times default to now in the form, so a shorter interval says nothing about the attachment. */
const MIN_ATTACHMENT_MINUTES = 15;

/** Day 0 is the local calendar date of `bittenAt`. */
export function getDayOffset(bittenAt: string, time: string | Date): number {
  return differenceInCalendarDays(time, bittenAt);
}

/** Returns the earliest `bittenAt` of a bite that is still watched at `now`. */
export function getWatchPeriodStart(now: Date): string {
  return startOfDay(subDays(now, WATCH_PERIOD_DAYS)).toISOString();
}

/** Returns null when the start or the end is unknown, and below `MIN_ATTACHMENT_MINUTES`. */
export function getAttachmentMinutes({
  bittenAt,
  removedAt,
  isBiteTimeUnknown,
}: Pick<Bite, 'bittenAt' | 'removedAt' | 'isBiteTimeUnknown'>): number | null {
  if (isBiteTimeUnknown || removedAt === null) {
    return null;
  }
  const minutes = differenceInMinutes(removedAt, bittenAt);
  return minutes < MIN_ATTACHMENT_MINUTES ? null : minutes;
}
