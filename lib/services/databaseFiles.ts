// A replacement is built in a staging file and then renamed, which is its single commit point. Until
// then the old database is untouched. From then on, every launch completes the replacement.
import type { Database } from '@/lib/db/database';
import { migrateDatabase } from '@/lib/db/migrateDatabase';
import { MIGRATION_SCRIPTS } from '@/lib/db/migrationScripts';
import type { Dependencies } from '@/lib/dependencies';
import { DATABASE_FILE_NAME } from '@/lib/domain/storagePaths';
import { withTimeout } from '@/lib/withTimeout';

import { logFailure } from './logFailure';

const STAGING_FILE_NAME = 'staging.db';
const REPLACEMENT_FILE_NAME = 'replacement.db';
const OPEN_TIMEOUT_MS = 15_000;

export async function openMigratedDatabase(
  { openDatabase }: Dependencies,
  fileName: string,
): Promise<Database> {
  const database = await withTimeout('openDatabase', OPEN_TIMEOUT_MS, openDatabase(fileName));
  migrateDatabase(database, MIGRATION_SCRIPTS);
  return database;
}

export function deleteStagingFile({ databaseFiles }: Dependencies): Promise<void> {
  return databaseFiles.deleteFile(STAGING_FILE_NAME);
}

/** Commits an empty database that `fillDatabase` has filled. A rejection means that nothing changed. */
export async function commitReplacement(
  dependencies: Dependencies,
  fillDatabase: (database: Database) => Promise<void>,
): Promise<void> {
  try {
    await deleteStagingFile(dependencies);
    await fillDatabase(await openMigratedDatabase(dependencies, STAGING_FILE_NAME));
    await dependencies.databaseFiles.renameFile(STAGING_FILE_NAME, REPLACEMENT_FILE_NAME);
  } catch (error) {
    await logFailure(dependencies, 'deleteStagingFile', deleteStagingFile(dependencies));
    throw error;
  }
}

/** Moves a committed replacement, if there is one, into the place of the old database. */
export async function completeReplacement({ databaseFiles }: Dependencies): Promise<void> {
  if (await databaseFiles.hasFile(REPLACEMENT_FILE_NAME)) {
    await databaseFiles.deleteFile(DATABASE_FILE_NAME);
    await databaseFiles.renameFile(REPLACEMENT_FILE_NAME, DATABASE_FILE_NAME);
  }
}

export async function deleteDatabaseFiles({ databaseFiles }: Dependencies): Promise<void> {
  for (const fileName of [STAGING_FILE_NAME, REPLACEMENT_FILE_NAME, DATABASE_FILE_NAME]) {
    await databaseFiles.deleteFile(fileName);
  }
}
