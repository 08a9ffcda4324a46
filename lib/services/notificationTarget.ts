import { selectNotificationReminders, selectOpenReminders } from '@/lib/db/reminderQueries';

import type { ServiceContext } from './serviceContext';

export type NotificationTarget =
  | { screen: 'checkIn'; biteId: string }
  | { screen: 'journal' }
  | { screen: 'missingRecord' }
  | { screen: 'current' };

/** Returns the screen that a tap on `notificationId` opens. */
export function findNotificationTarget(
  { database, getCurrentTime }: ServiceContext,
  notificationId: string,
): NotificationTarget {
  const biteIds = selectNotificationReminders(database, notificationId).map(({ biteId }) => biteId);
  if (biteIds.length === 0) {
    return { screen: 'missingRecord' };
  }

  // A notification can be tapped after its reminder has expired and the next one is due.
  const now = getCurrentTime().toISOString();
  const dueReminders = selectOpenReminders(database).filter(
    (reminder) => reminder.notificationId === notificationId || reminder.dueAt <= now,
  );
  const [dueBiteId, ...otherDueBiteIds] = biteIds.filter((biteId) =>
    dueReminders.some((reminder) => reminder.biteId === biteId),
  );
  // A tap during Check-in is handled after the save, and must not close the resulting advice.
  if (dueBiteId === undefined) {
    return { screen: 'current' };
  }
  return otherDueBiteIds.length === 0
    ? { screen: 'checkIn', biteId: dueBiteId }
    : { screen: 'journal' };
}
