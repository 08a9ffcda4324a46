import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

/** Keeps a statement below SQLite's limit of 32,766 bound values. */
const ROWS_PER_STATEMENT = 500;

function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_STATEMENT) }, (_, batchIndex) =>
    rows.slice(batchIndex * ROWS_PER_STATEMENT, (batchIndex + 1) * ROWS_PER_STATEMENT),
  );
}

export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): void {
  for (const batch of splitIntoBatches(rows)) {
    database.insert(table).values(batch).run();
  }
}

/** Updates a row whose id exists. `insert or replace` would delete it, and with it its child rows. */
export function upsertRows<Table extends SQLiteTable & { id: SQLiteColumn }>(
  database: Database,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): void {
  const set = Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([key, column]) => [
      key,
      sql`excluded.${sql.identifier(column.name)}`,
    ]),
  );
  for (const batch of splitIntoBatches(rows)) {
    database
      .insert<SQLiteTable>(table)
      .values(batch)
      .onConflictDoUpdate({ target: table.id, set })
      .run();
  }
}
