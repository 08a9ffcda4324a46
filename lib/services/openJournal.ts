import type { Database } from '@/lib/db/database';
import { migrateDatabase } from '@/lib/db/migrateDatabase';
import { MIGRATION_SCRIPTS } from '@/lib/db/migrationScripts';
import type { Dependencies } from '@/lib/dependencies';
import { DATABASE_FILE_NAME } from '@/lib/domain/storagePaths';
import { withTimeout } from '@/lib/withTimeout';

import { deleteUnreferencedFiles } from './imageFiles';
import { logFailure } from './logFailure';

const OPEN_TIMEOUT_MS = 15_000;

/** Opens and migrates the database, and deletes unreferenced files before any write can start. */
export async function openJournal(dependencies: Dependencies): Promise<Database> {
  const database = await withTimeout(
    'openDatabase',
    OPEN_TIMEOUT_MS,
    dependencies.openDatabase(DATABASE_FILE_NAME),
  );
  migrateDatabase(database, MIGRATION_SCRIPTS);
  const context = { ...dependencies, database };
  await logFailure(context, 'deleteUnreferencedFiles', deleteUnreferencedFiles(context));
  return database;
}
