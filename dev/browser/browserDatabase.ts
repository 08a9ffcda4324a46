import { drizzle } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database } from '@/lib/db/database';
import { configureConnection } from '@/lib/db/migrateDatabase';

const DATABASE_KEY = 'database';
const WRITE_STATEMENT_PATTERN = /^(insert|update|delete|commit|vacuum)/i;

export function readDatabaseFile(): Promise<Uint8Array | undefined> {
  return get<Uint8Array>(DATABASE_KEY);
}

/** Opens SQLite in memory and saves its file to IndexedDB after each write. */
export async function openBrowserDatabase(databaseFile?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqliteWasm).uri });
  const sqlite = new sqlJs.Database(databaseFile);
  const database = drizzle(sqlite, { logger: { logQuery: handleStatement } });
  let isSaveQueued = false;

  function saveDatabaseFile(): void {
    isSaveQueued = false;
    void set(DATABASE_KEY, sqlite.export());
    // export() reopens the connection, which resets its pragmas.
    configureConnection(database);
  }

  function handleStatement(statement: string): void {
    if (!isSaveQueued && WRITE_STATEMENT_PATTERN.test(statement)) {
      isSaveQueued = true;
      // Transactions are synchronous, so the microtask never runs inside one.
      queueMicrotask(saveDatabaseFile);
    }
  }

  return database;
}
