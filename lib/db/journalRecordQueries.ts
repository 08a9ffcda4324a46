import type {
  Analysis,
  Bite,
  CheckIn,
  DoctorVisit,
  Person,
  Photo,
  SymptomEntry,
} from '@/lib/domain/entities';
import { groupBy } from '@/lib/domain/groupBy';

import { deleteSymptomRows } from './checkInQueries';
import type { Database } from './database';
import { insertRows, upsertRows } from './insertRows';
import { deletePersonRow } from './personQueries';
import {
  analysisTable,
  biteTable,
  checkInTable,
  doctorVisitTable,
  personTable,
  photoTable,
  symptomEntryTable,
} from './schema';
import { selectSettings, upsertSettings } from './settingQueries';

export interface CheckInRecord extends CheckIn {
  symptoms: SymptomEntry[];
}

/** Everything that the user entered. */
export interface JournalRecords {
  persons: Person[];
  defaultPersonId: string | null;
  doctorVisits: DoctorVisit[];
  bites: Bite[];
  checkIns: CheckInRecord[];
  photos: Photo[];
  analyses: Analysis[];
}

export const EMPTY_RECORDS: JournalRecords = {
  persons: [],
  defaultPersonId: null,
  doctorVisits: [],
  bites: [],
  checkIns: [],
  photos: [],
  analyses: [],
};

/** Scans the tables without an order or condition, so that a damaged index does not affect it. */
export function selectJournalRecords(database: Database): JournalRecords {
  const symptomsByCheckIn = groupBy(
    database.select().from(symptomEntryTable).all(),
    ({ checkInId }) => checkInId,
  );
  const checkIns = database.select().from(checkInTable).all();
  return {
    persons: database.select().from(personTable).all(),
    defaultPersonId: selectSettings(database).defaultPersonId,
    doctorVisits: database.select().from(doctorVisitTable).all(),
    bites: database.select().from(biteTable).all(),
    checkIns: checkIns.map((row) => ({ ...row, symptoms: symptomsByCheckIn.get(row.id) ?? [] })),
    photos: database.select().from(photoTable).all(),
    analyses: database.select().from(analysisTable).all(),
  };
}

function omitStoredRows<Row>(rows: Row[], storedRows: Row[]): Row[] {
  const storedRowSet = new Set(storedRows);
  return rows.filter((row) => !storedRowSet.has(row));
}

function writeCheckIns(
  database: Database,
  storedRows: CheckInRecord[],
  rows: CheckInRecord[],
): void {
  const storedIds = new Set(storedRows.map(({ id }) => id));
  const changedRows = omitStoredRows(rows, storedRows);
  for (const { id } of changedRows.filter((row) => storedIds.has(row.id))) {
    deleteSymptomRows(database, id);
  }
  upsertRows(database, checkInTable, changedRows);
  insertRows(
    database,
    symptomEntryTable,
    changedRows.flatMap(({ symptoms }) => symptoms),
  );
}

/**
 * Changes a database that holds `stored` to hold `merged`, and skips each object that both share.
 * `merged` lacks no record of `stored`, except persons.
 */
export function writeJournalRecords(
  database: Database,
  stored: JournalRecords,
  merged: JournalRecords,
): void {
  upsertRows(database, personTable, omitStoredRows(merged.persons, stored.persons));
  upsertRows(database, doctorVisitTable, omitStoredRows(merged.doctorVisits, stored.doctorVisits));
  upsertRows(database, biteTable, omitStoredRows(merged.bites, stored.bites));
  writeCheckIns(database, stored.checkIns, merged.checkIns);
  insertRows(database, photoTable, omitStoredRows(merged.photos, stored.photos));
  upsertRows(database, analysisTable, omitStoredRows(merged.analyses, stored.analyses));
  upsertSettings(database, { defaultPersonId: merged.defaultPersonId });

  const personIds = new Set(merged.persons.map(({ id }) => id));
  for (const { id } of stored.persons.filter((person) => !personIds.has(person.id))) {
    deletePersonRow(database, id);
  }
}
