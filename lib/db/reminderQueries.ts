import { eq, inArray } from 'drizzle-orm';

import type { Reminder } from '@/lib/domain/entities';

import type { Database } from './database';
import { insertRows } from './insertRows';
import { reminderTable } from './schema';

const IS_OPEN = eq(reminderTable.status, 'scheduled');

/** Returns the upcoming and overdue reminders, earliest first. */
export function selectOpenReminders(database: Database): Reminder[] {
  return database.select().from(reminderTable).where(IS_OPEN).orderBy(reminderTable.dueAt).all();
}

/** Returns one row per due time of the open reminders, earliest first. */
export function selectOpenDueTimes(
  database: Database,
): Pick<Reminder, 'dueAt' | 'notificationId'>[] {
  return database
    .selectDistinct({ dueAt: reminderTable.dueAt, notificationId: reminderTable.notificationId })
    .from(reminderTable)
    .where(IS_OPEN)
    .orderBy(reminderTable.dueAt)
    .all();
}

export function selectNotificationReminders(
  database: Database,
  notificationId: string,
): Reminder[] {
  return database
    .select()
    .from(reminderTable)
    .where(eq(reminderTable.notificationId, notificationId))
    .all();
}

export function replaceReminders(
  database: Database,
  biteIds: string[],
  reminders: Reminder[],
): void {
  database.delete(reminderTable).where(inArray(reminderTable.biteId, biteIds)).run();
  insertRows(database, reminderTable, reminders);
}
