import { drizzle } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database } from '@/lib/db/database';
import { configureConnection } from '@/lib/db/migrateDatabase';
import type { DatabaseFiles } from '@/lib/dependencies';

const WRITE_STATEMENT_PATTERN = /^(insert|update|delete|commit|vacuum)/i;

export const browserDatabaseFiles: DatabaseFiles = {
  hasFile: async (fileName) => (await get(fileName)) !== undefined,
  deleteFile: (fileName) => del(fileName),
  renameFile: async (fileName, newFileName) => {
    await set(newFileName, await get(fileName));
    await del(fileName);
  },
};

/** Opens SQLite in memory and saves its file to IndexedDB after each write. */
export async function openBrowserDatabase(fileName: string): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqliteWasm).uri });
  const sqlite = new sqlJs.Database(await get<Uint8Array>(fileName));
  const database = drizzle(sqlite, { logger: { logQuery: handleStatement } });
  let isSaveQueued = false;

  function saveDatabaseFile(): void {
    isSaveQueued = false;
    void set(fileName, sqlite.export());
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
