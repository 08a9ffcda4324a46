import { sql } from 'drizzle-orm';

import type { Database } from './database';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version is ${storedVersion}, expected at most ${supportedVersion}`);
  }
}

/** `secure_delete` overwrites deleted content, which holds only in the default journal mode. */
export function configureConnection(database: Database): void {
  database.run(sql`pragma foreign_keys = on`);
  // This pragma returns a row. Reading it completes the statement, which would otherwise block VACUUM.
  database.all(sql`pragma secure_delete = on`);
}

/** Applies each pending script in one transaction with its version number. */
export function migrateDatabase(database: Database, scripts: string[]): void {
  const storedVersion =
    database.all<{ user_version: number }>(sql`pragma user_version`)[0]?.user_version ?? 0;
  if (storedVersion > scripts.length) {
    throw new NewerDatabaseError(storedVersion, scripts.length);
  }

  // With foreign keys on, a script that rebuilds a parent table deletes its child rows.
  database.run(sql`pragma foreign_keys = off`);
  scripts.slice(storedVersion).forEach((script, scriptIndex) => {
    database.transaction((transaction) => {
      for (const statement of script.split(STATEMENT_SEPARATOR)) {
        transaction.run(sql.raw(statement));
      }
      transaction.run(sql.raw(`pragma user_version = ${storedVersion + scriptIndex + 1}`));
    });
  });
  configureConnection(database);
}
