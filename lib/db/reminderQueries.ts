import { eq, inArray, sql } from 'drizzle-orm';

import type { OpenReminder } from '@/lib/domain/duePersons';
import type { Reminder } from '@/lib/domain/entities';

import type { Database } from './database';
import { biteTable, personTable, reminderTable } from './schema';

const IS_OPEN = eq(reminderTable.status, 'scheduled');

/** Returns the upcoming and overdue reminders, earliest first. */
export function selectOpenReminders(database: Database): OpenReminder[] {
  const { biteId, dueAt, dayOffset } = reminderTable;
  return database
    .select({
      biteId,
      dueAt,
      dayOffset,
      personId: biteTable.personId,
      personName: personTable.name,
    })
    .from(reminderTable)
    .innerJoin(biteTable, eq(biteId, biteTable.id))
    .leftJoin(personTable, eq(biteTable.personId, personTable.id))
    .where(IS_OPEN)
    .orderBy(dueAt, biteTable.createdAt, sql`${biteTable}.rowid`)
    .all();
}

export function selectReminders(database: Database, biteIds: string[]): Reminder[] {
  return database.select().from(reminderTable).where(inArray(reminderTable.biteId, biteIds)).all();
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

export function deleteReminderRows(database: Database, reminders: Pick<Reminder, 'id'>[]): void {
  const reminderIds = reminders.map(({ id }) => id);
  database.delete(reminderTable).where(inArray(reminderTable.id, reminderIds)).run();
}
