import { count, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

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
  checkInCount: number;
  /** Includes the images of analyses. */
  photoCount: number;
}

function countRows(database: Database, table: SQLiteTable): number {
  return database.select({ rowCount: count() }).from(table).all()[0]?.rowCount ?? 0;
}

export function selectRecordCounts(database: Database): RecordCounts {
  return {
    biteCount: countRows(database, biteTable),
    checkInCount: countRows(database, checkInTable),
    photoCount: countRows(database, photoTable) + countRows(database, analysisTable),
  };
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
