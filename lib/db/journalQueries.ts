import { count, countDistinct, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { countBitesAndRashes } from '@/lib/domain/rashRecords';

import type { Database } from './database';
import {
  analysisTable,
  biteTable,
  checkInTable,
  doctorVisitTable,
  personTable,
  photoTable,
  settingTable,
} from './schema';

export interface RecordCounts {
  biteCount: number;
  rashCount: number;
  /** The rows of a group count once. */
  checkInCount: number;
  photoCount: number;
  /** Also true for a journal that holds only persons or doctor's visits. */
  hasRecords: boolean;
}

function countRows(database: Database, table: SQLiteTable, rowCount = count()): number {
  return database.select({ rowCount }).from(table).all()[0]?.rowCount ?? 0;
}

export function selectRecordCounts(database: Database): RecordCounts {
  return {
    ...countBitesAndRashes(
      database.select({ timeBasis: biteTable.timeBasis }).from(biteTable).all(),
    ),
    checkInCount: countRows(database, checkInTable, countDistinct(checkInTable.groupId)),
    photoCount: countRows(database, photoTable),
    hasRecords: [biteTable, personTable, doctorVisitTable].some(
      (table) => countRows(database, table) > 0,
    ),
  };
}

/** Reads every page. The result names tables, indexes and row numbers, but no content. */
export function assertIntegrity(database: Database): void {
  const [row] = database.all<{ integrity_check: string }>(sql`pragma integrity_check(1)`);
  if (row?.integrity_check !== 'ok') {
    throw new Error(`integrity_check is ${row?.integrity_check ?? 'empty'}, expected ok`);
  }
}

/** Deleting the bites cascades to every table that is not listed. */
export function deleteAllRows(database: Database): void {
  database.transaction(() => {
    for (const table of [analysisTable, biteTable, doctorVisitTable, personTable, settingTable]) {
      database.delete(table).run();
    }
  });
}

/** Rewrites the database file without its free pages. It cannot run inside a transaction. */
export function vacuumDatabase(database: Database): void {
  database.run(sql`vacuum`);
}
