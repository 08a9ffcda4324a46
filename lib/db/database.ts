import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** A synchronous Drizzle connection, or a transaction on it. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;
