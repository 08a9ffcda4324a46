import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

/** Keeps a statement below SQLite's limit of 32,766 bound values. */
const ROWS_PER_STATEMENT = 500;

export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): void {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    database
      .insert(table)
      .values(rows.slice(offset, offset + ROWS_PER_STATEMENT))
      .run();
  }
}
