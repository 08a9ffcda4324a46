import { desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import type { BiteDetail } from '@/lib/domain/entities';
import { groupBy } from '@/lib/domain/groupBy';

import { CHECK_IN_ORDER } from './checkInQueries';
import type { Database } from './database';
import { MissingRecordError } from './missingRecordError';
import {
  analysisTable,
  biteTable,
  checkInTable,
  personTable,
  photoTable,
  reminderTable,
  symptomEntryTable,
} from './schema';

/** Breaks ties between rows of the same minute. */
const INSERTION_ORDER = sql`rowid`;

/** Returns the bites with `selectedIds`, or all bites, newest first, with one query per table. */
export function selectBiteDetails(database: Database, selectedIds?: string[]): BiteDetail[] {
  const condition = selectedIds && inArray(biteTable.id, selectedIds);
  const biteIds = database.select({ id: biteTable.id }).from(biteTable).where(condition);
  const checkInIds = database
    .select({ id: checkInTable.id })
    .from(checkInTable)
    .where(inArray(checkInTable.biteId, biteIds));

  const bites = database
    .select({ ...getTableColumns(biteTable), personName: personTable.name })
    .from(biteTable)
    .leftJoin(personTable, eq(biteTable.personId, personTable.id))
    .where(condition)
    .orderBy(desc(biteTable.bittenAt), desc(biteTable.createdAt), biteTable.id)
    .all();
  const checkIns = database
    .select()
    .from(checkInTable)
    .where(inArray(checkInTable.biteId, biteIds))
    .orderBy(...CHECK_IN_ORDER)
    .all();
  const symptoms = database
    .select()
    .from(symptomEntryTable)
    .where(inArray(symptomEntryTable.checkInId, checkInIds))
    .orderBy(desc(symptomEntryTable.severity), INSERTION_ORDER)
    .all();
  const photos = database
    .select()
    .from(photoTable)
    .where(inArray(photoTable.biteId, biteIds))
    .orderBy(photoTable.takenAt, INSERTION_ORDER)
    .all();
  const reminders = database
    .select()
    .from(reminderTable)
    .where(inArray(reminderTable.biteId, biteIds))
    .orderBy(reminderTable.dayOffset)
    .all();
  const analyses = database
    .select()
    .from(analysisTable)
    .where(inArray(analysisTable.biteId, biteIds))
    .orderBy(analysisTable.at, INSERTION_ORDER)
    .all();

  const checkInsByBite = groupBy(checkIns, (checkIn) => checkIn.biteId);
  const symptomsByCheckIn = groupBy(symptoms, (symptom) => symptom.checkInId);
  const photosByBite = groupBy(photos, (photo) => photo.biteId);
  const photosByCheckIn = groupBy(photos, (photo) => photo.checkInId);
  const remindersByBite = groupBy(reminders, (reminder) => reminder.biteId);
  const analysesByBite = groupBy(analyses, (analysis) => analysis.biteId);

  return bites.map((bite) => ({
    ...bite,
    photos: photosByBite.get(bite.id) ?? [],
    reminders: remindersByBite.get(bite.id) ?? [],
    analyses: analysesByBite.get(bite.id) ?? [],
    checkIns: (checkInsByBite.get(bite.id) ?? []).map((checkIn) => ({
      ...checkIn,
      symptoms: symptomsByCheckIn.get(checkIn.id) ?? [],
      photos: photosByCheckIn.get(checkIn.id) ?? [],
    })),
  }));
}

export function selectBiteDetail(database: Database, biteId: string): BiteDetail | null {
  return selectBiteDetails(database, [biteId])[0] ?? null;
}

export function requireBiteDetail(database: Database, biteId: string): BiteDetail {
  const bite = selectBiteDetail(database, biteId);
  if (bite === null) {
    throw new MissingRecordError('biteId', biteId);
  }
  return bite;
}
