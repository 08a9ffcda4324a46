import type { Database } from '@/lib/db/database';
import type { Dependencies } from '@/lib/dependencies';
import { DATABASE_FILE_NAME } from '@/lib/domain/storagePaths';

import { completeReplacement, deleteStagingFile, openMigratedDatabase } from './databaseFiles';
import { deleteUnreferencedFiles } from './imageFiles';
import { logFailure } from './logFailure';

/** Opens and migrates the database, and deletes unreferenced files before any write can start. */
export async function openJournal(dependencies: Dependencies): Promise<Database> {
  await completeReplacement(dependencies);
  const database = await openMigratedDatabase(dependencies, DATABASE_FILE_NAME);
  const context = { ...dependencies, database };
  await logFailure(context, 'deleteStagingFile', deleteStagingFile(context));
  await logFailure(context, 'deleteUnreferencedFiles', deleteUnreferencedFiles(context));
  return database;
}
