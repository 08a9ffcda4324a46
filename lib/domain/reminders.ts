import { getBiteTime, getDayOffset, WATCH_PERIOD_DAYS, type BiteTimeFields } from './biteTimes';
import type { Reminder, ReminderStatus } from './entities';
import { formatLocalIsoDate } from './localDate';
import { getEpochDay, type RecordedTime } from './recordedTime';
import type { Settings } from './settings';

const REMINDER_DAY_OFFSETS = [3, 7, 14, 21, 28, WATCH_PERIOD_DAYS];
const COMPLETION_WINDOW_DAYS = 2;
const MAX_OVERDUE_DAYS = 14;

/** The last day on which a bite can have an open reminder. */
export const LAST_REMINDER_DAY = WATCH_PERIOD_DAYS + MAX_OVERDUE_DAYS;

interface ScheduleParameters {
  bite: BiteTimeFields;
  reminderTime: Pick<Settings, 'reminderHour' | 'reminderMinute'>;
  now: Date;
}

type PlannedReminder = Omit<Reminder, 'id' | 'biteId'>;

/** Returns the bite's own date plus `dayOffset`, at the reminder time in the phone's current zone. */
function getDueDate({ bite, reminderTime }: ScheduleParameters, dayOffset: number): Date {
  const epochDay = getEpochDay(getBiteTime(bite)) + dayOffset;
  return new Date(1970, 0, 1 + epochDay, reminderTime.reminderHour, reminderTime.reminderMinute);
}

/** Each day with a check-in completes the earliest open reminder within `COMPLETION_WINDOW_DAYS`. */
function findCompletedOffsets(dayOffsets: number[], checkInDays: number[]): Set<number> {
  const completedOffsets = new Set<number>();
  for (const checkInDay of [...new Set(checkInDays)].sort((first, second) => first - second)) {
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
  parameters: ScheduleParameters,
  dayOffset: number,
  checkInDays: number[],
): ReminderStatus {
  const expiryOffset =
    REMINDER_DAY_OFFSETS.find((offset) => offset > dayOffset) ?? LAST_REMINDER_DAY;
  const expiryDate = getDueDate(parameters, expiryOffset);
  const isExpired = isDue({ dueAt: expiryDate.toISOString() }, parameters.now);
  const hasLaterCheckIn = checkInDays.some((day) => day > dayOffset + COMPLETION_WINDOW_DAYS);
  return isExpired || hasLaterCheckIn ? 'skipped' : 'scheduled';
}

/**
 * Returns the reminders that a bite should have: the `storedOffsets` and every offset that is still
 * in the future. Statuses are derived, so a changed check-in or clock needs no undo logic.
 */
export function planReminders(
  parameters: ScheduleParameters,
  checkIns: RecordedTime[],
  storedOffsets: number[],
): PlannedReminder[] {
  const { bite, now } = parameters;
  const dayOffsets = REMINDER_DAY_OFFSETS.filter(
    (dayOffset) => storedOffsets.includes(dayOffset) || getDueDate(parameters, dayOffset) > now,
  );
  const checkInDays = checkIns
    .filter(({ at }) => new Date(at) <= now)
    .map((checkIn) => getDayOffset(bite, checkIn));
  const completedOffsets = findCompletedOffsets(dayOffsets, checkInDays);

  return dayOffsets.map((dayOffset) => {
    const dueDate = getDueDate(parameters, dayOffset);
    return {
      dayOffset,
      dueAt: dueDate.toISOString(),
      status: completedOffsets.has(dayOffset)
        ? 'done'
        : getUnansweredStatus(parameters, dayOffset, checkInDays),
      notificationId: getNotificationId(dueDate),
    };
  });
}

export function getNotificationId(dueDate: Date): string {
  return `check-in-${formatLocalIsoDate(dueDate)}`;
}

/** Negative when `reminder` is overdue, and 0 for the whole of its due date. */
export function getDaysUntilDue({ dueAt }: Pick<Reminder, 'dueAt'>, now: Date): number {
  return getEpochDay(new Date(dueAt)) - getEpochDay(now);
}

/** A reminder is due from the start of its date. */
export function isDue(reminder: Pick<Reminder, 'dueAt'>, now: Date): boolean {
  return getDaysUntilDue(reminder, now) <= 0;
}
