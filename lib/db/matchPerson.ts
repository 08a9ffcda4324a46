import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** Unlike `=`, `is` also matches the null `personId` of the unnamed person. */
export function matchPerson(column: SQLiteColumn, personId: string | null): SQL {
  return sql`${column} is ${personId}`;
}
