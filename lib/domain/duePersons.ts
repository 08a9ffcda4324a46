import type { BiteSummary, Reminder } from './entities';
import { groupBy } from './groupBy';
import { isDue } from './reminders';

export type OpenReminder = Pick<Reminder, 'biteId' | 'dueAt' | 'dayOffset'> &
  Pick<BiteSummary, 'personId' | 'personName'>;

export interface DuePerson {
  personName: string | null;
  biteIds: string[];
}

/** Lists each person and each bite once, in the order of `openReminders`. */
export function listDuePersons(openReminders: OpenReminder[], now: Date): DuePerson[] {
  const dueReminders = openReminders.filter((reminder) => isDue(reminder, now));
  return [...groupBy(dueReminders, ({ personId }) => personId).values()].map((personReminders) => ({
    personName: personReminders[0].personName,
    biteIds: [...new Set(personReminders.map(({ biteId }) => biteId))],
  }));
}
