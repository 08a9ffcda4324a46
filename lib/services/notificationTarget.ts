import { selectNotificationReminders, selectOpenReminders } from '@/lib/db/reminderQueries';

import type { ServiceContext } from './serviceContext';

export type NotificationTarget =
  { screen: 'checkIn'; biteId: string } | { screen: 'journal' } | { screen: 'missingRecord' };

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
  if (dueBiteId !== undefined && otherDueBiteIds.length === 0) {
    return { screen: 'checkIn', biteId: dueBiteId };
  }
  return { screen: 'journal' };
}
