import { selectBiteDetails } from '@/lib/db/biteDetailQueries';
import { replaceReminders, selectOpenReminders } from '@/lib/db/reminderQueries';
import { selectSettings } from '@/lib/db/settingQueries';
import type { Bite, CheckIn, Reminder } from '@/lib/domain/entities';
import { planReminders } from '@/lib/domain/reminders';

import type { ServiceContext } from './serviceContext';

interface ReminderSource extends Pick<Bite, 'id' | 'bittenAt'> {
  checkIns: Pick<CheckIn, 'at'>[];
  /** The rows to keep even though their due time has passed. */
  reminders: Pick<Reminder, 'id' | 'dayOffset'>[];
}

/** Rewrites the Reminder rows of `bites`. Call it inside the transaction that changed them. */
export function writeReminders(
  { database, createId, getCurrentTime }: ServiceContext,
  bites: ReminderSource[],
): void {
  const reminderTime = selectSettings(database);
  const now = getCurrentTime();

  const rows = bites.flatMap(({ id: biteId, bittenAt, checkIns, reminders }) => {
    const idsByOffset = new Map(reminders.map(({ dayOffset, id }) => [dayOffset, id]));
    const checkInTimes = checkIns.map((checkIn) => checkIn.at);
    const storedOffsets = reminders.map((reminder) => reminder.dayOffset);
    const basis = { bittenAt, reminderTime, now };
    return planReminders(basis, checkInTimes, storedOffsets).map((reminder) => ({
      ...reminder,
      id: idsByOffset.get(reminder.dayOffset) ?? createId(),
      biteId,
    }));
  });
  const biteIds = bites.map((bite) => bite.id);
  replaceReminders(database, biteIds, rows);
}

/** Applies the current time, time zone and reminder time to each bite that has an open reminder. */
export function rewriteOpenReminders(context: ServiceContext): void {
  const biteIds = new Set(selectOpenReminders(context.database).map((reminder) => reminder.biteId));
  writeReminders(context, selectBiteDetails(context.database, [...biteIds]));
}
