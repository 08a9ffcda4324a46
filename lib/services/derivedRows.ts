// Levels, reminders and inherited photo times follow from the other rows and the clock.
import { subDays } from 'date-fns/subDays';

import { selectActiveBiteIds, selectBites, updateBiteRows } from '@/lib/db/biteQueries';
import { selectCheckIns } from '@/lib/db/checkInQueries';
import { insertRows } from '@/lib/db/insertRows';
import { updateInheritedPhotoTimes } from '@/lib/db/photoQueries';
import { deleteReminderRows, selectReminders } from '@/lib/db/reminderQueries';
import { reminderTable } from '@/lib/db/schema';
import { selectSettings } from '@/lib/db/settingQueries';
import type { Bite, CheckIn, Reminder } from '@/lib/domain/entities';
import { groupBy } from '@/lib/domain/groupBy';
import { findLatestCheckIn } from '@/lib/domain/level';
import { LAST_REMINDER_DAY, planReminders } from '@/lib/domain/reminders';

import type { ServiceContext } from './serviceContext';

/** The two further days cover any difference between time zones. */
const ACTIVE_PERIOD_DAYS = LAST_REMINDER_DAY + 2;

type ReminderKey = Pick<Reminder, 'id' | 'biteId' | 'dayOffset'>;

interface BiteWithCheckIns extends Bite {
  checkIns: CheckIn[];
}

function updateLevels(
  { database, getCurrentTime }: ServiceContext,
  bites: BiteWithCheckIns[],
): void {
  const now = getCurrentTime();
  const changedBites = bites
    .map(({ id, currentLevel, checkIns }) => ({
      id,
      currentLevel,
      level: findLatestCheckIn(checkIns, now)?.level ?? 'green',
    }))
    .filter(({ currentLevel, level }) => level !== currentLevel);
  for (const [currentLevel, levelBites] of groupBy(changedBites, ({ level }) => level)) {
    updateBiteRows(
      database,
      levelBites.map(({ id }) => id),
      { currentLevel },
    );
  }
}

function updateReminders(
  { database, createId, getCurrentTime }: ServiceContext,
  bites: BiteWithCheckIns[],
  addedReminders: ReminderKey[],
): void {
  const reminderTime = selectSettings(database);
  const now = getCurrentTime();
  const storedRows = selectReminders(
    database,
    bites.map(({ id }) => id),
  );
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  const keysByBite = groupBy([...storedRows, ...addedReminders], ({ biteId }) => biteId);

  const plannedRows = bites.flatMap((bite) => {
    const keys: ReminderKey[] = keysByBite.get(bite.id) ?? [];
    const dayOffsets = keys.map(({ dayOffset }) => dayOffset);
    return planReminders({ bite, reminderTime, now }, bite.checkIns, dayOffsets).map(
      (reminder) => ({
        ...reminder,
        id: keys.find(({ dayOffset }) => dayOffset === reminder.dayOffset)?.id ?? createId(),
        biteId: bite.id,
      }),
    );
  });
  const changedRows = plannedRows.filter(({ id, dueAt, status }) => {
    const storedRow = storedRowsById.get(id);
    return storedRow?.dueAt !== dueAt || storedRow.status !== status;
  });
  deleteReminderRows(database, changedRows);
  insertRows(database, reminderTable, changedRows);
}

/**
 * Call it inside the transaction that changed the bites. Each of `addedReminders` gets a row even
 * though its time has passed, unless its bite already has one for that day.
 */
export function updateDerivedRows(
  context: ServiceContext,
  biteIds: string[],
  addedReminders: ReminderKey[] = [],
): void {
  const { database } = context;
  const checkInsByBite = groupBy(selectCheckIns(database, biteIds), ({ biteId }) => biteId);
  const bites = selectBites(database, biteIds).map((bite) => ({
    ...bite,
    checkIns: checkInsByBite.get(bite.id) ?? [],
  }));
  updateLevels(context, bites);
  updateReminders(context, bites, addedReminders);
  updateInheritedPhotoTimes(database, biteIds);
}

/** Applies the current time, zone and reminder time. It also reopens what a wrong clock has skipped. */
export function updateActiveBites(context: ServiceContext): void {
  const since = subDays(context.getCurrentTime(), ACTIVE_PERIOD_DAYS).toISOString();
  updateDerivedRows(context, selectActiveBiteIds(context.database, since));
}
