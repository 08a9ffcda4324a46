import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { analysisTable, biteTable, personTable, settingTable } from './schema';

export function selectBiteIds(database: Database): string[] {
  return database
    .select({ id: biteTable.id })
    .from(biteTable)
    .all()
    .map(({ id }) => id);
}

/** Deleting the bites cascades to every table that is not listed. */
export function deleteAllRows(database: Database): void {
  database.transaction(() => {
    for (const table of [analysisTable, biteTable, personTable, settingTable]) {
      database.delete(table).run();
    }
  });
}

/** Rewrites the database file without its free pages. It cannot run inside a transaction. */
export function vacuumDatabase(database: Database): void {
  database.run(sql`vacuum`);
}
