import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

import { getDayOffset } from './biteTimes';
import type { Reminder, ReminderStatus } from './entities';
import { formatLocalIsoDate } from './localDate';
import type { Settings } from './settings';

const REMINDER_DAY_OFFSETS = [3, 7, 14, 21, 28, 42];
const COMPLETION_WINDOW_DAYS = 2;
const MAX_OVERDUE_DAYS = 14;

interface ReminderBasis {
  bittenAt: string;
  reminderTime: Pick<Settings, 'reminderHour' | 'reminderMinute'>;
  now: Date;
}

type PlannedReminder = Omit<Reminder, 'id' | 'biteId'>;

/** Uses local calendar arithmetic, because multiples of 24 hours drift across a DST change. */
function getDueDate({ bittenAt, reminderTime }: ReminderBasis, dayOffset: number): Date {
  return set(addDays(startOfDay(bittenAt), dayOffset), {
    hours: reminderTime.reminderHour,
    minutes: reminderTime.reminderMinute,
  });
}

/** Each check-in completes the earliest open reminder within `COMPLETION_WINDOW_DAYS`. */
function findCompletedOffsets(dayOffsets: number[], checkInDays: number[]): Set<number> {
  const completedOffsets = new Set<number>();
  for (const checkInDay of [...checkInDays].sort((first, second) => first - second)) {
    const matchingOffset = dayOffsets.find(
      (dayOffset) =>
        !completedOffsets.has(dayOffset) &&
        Math.abs(checkInDay - dayOffset) <= COMPLETION_WINDOW_DAYS,
    );
    if (matchingOffset !== undefined) {
      completedOffsets.add(matchingOffset);
    }
  }
  return completedOffsets;
}

function getUnansweredStatus(
  basis: ReminderBasis,
  dayOffset: number,
  checkInDays: number[],
): ReminderStatus {
  const expiryOffset =
    REMINDER_DAY_OFFSETS.find((offset) => offset > dayOffset) ?? dayOffset + MAX_OVERDUE_DAYS;
  const isExpired = getDueDate(basis, expiryOffset) <= basis.now;
  const hasLaterCheckIn = checkInDays.some((day) => day > dayOffset + COMPLETION_WINDOW_DAYS);
  return isExpired || hasLaterCheckIn ? 'skipped' : 'scheduled';
}

/**
 * Returns the reminders that a bite should have: the `storedOffsets` and every offset that is still
 * in the future. Statuses are derived, so editing or deleting a check-in needs no undo logic.
 */
export function planReminders(
  basis: ReminderBasis,
  checkInTimes: string[],
  storedOffsets: number[],
): PlannedReminder[] {
  const dayOffsets = REMINDER_DAY_OFFSETS.filter(
    (dayOffset) => storedOffsets.includes(dayOffset) || getDueDate(basis, dayOffset) > basis.now,
  );
  const checkInDays = checkInTimes.map((time) => getDayOffset(basis.bittenAt, time));
  const completedOffsets = findCompletedOffsets(dayOffsets, checkInDays);

  return dayOffsets.map((dayOffset) => {
    const dueDate = getDueDate(basis, dayOffset);
    return {
      dayOffset,
      dueAt: dueDate.toISOString(),
      status: completedOffsets.has(dayOffset)
        ? 'done'
        : getUnansweredStatus(basis, dayOffset, checkInDays),
      notificationId: `check-in-${formatLocalIsoDate(dueDate)}`,
    };
  });
}

/** Negative when `reminder` is overdue, and 0 for the whole of its due date. */
export function getDaysUntilDue(reminder: Pick<Reminder, 'dueAt'>, now: Date): number {
  return differenceInCalendarDays(reminder.dueAt, now);
}
