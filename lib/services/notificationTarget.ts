import { selectNotificationReminders, selectOpenReminders } from '@/lib/db/reminderQueries';
import { listDuePersons } from '@/lib/domain/duePersons';

import type { ServiceContext } from './serviceContext';

/**
 * Returns the route that a tap on `notificationId` opens, or null to stay. A tap during Check-in is
 * handled after the save, and must not close the resulting advice.
 */
export function findNotificationTarget(
  { database, getCurrentTime }: ServiceContext,
  notificationId: string,
): '/check-in' | '/missing' | null {
  if (listDuePersons(selectOpenReminders(database), getCurrentTime()).length > 0) {
    return '/check-in';
  }
  return selectNotificationReminders(database, notificationId).length === 0 ? '/missing' : null;
}
