import type { Database } from '@/lib/db/database';
import { migrateDatabase } from '@/lib/db/migrateDatabase';
import { MIGRATION_SCRIPTS } from '@/lib/db/migrationScripts';
import type { Dependencies } from '@/lib/dependencies';

import { ignoreFailure } from './ignoreFailure';
import { deleteUnreferencedFiles } from './imageFiles';

/** Opens and migrates the database, and deletes unreferenced files before any write can start. */
export async function openJournal({ openDatabase, photoStorage }: Dependencies): Promise<Database> {
  const database = await openDatabase();
  migrateDatabase(database, MIGRATION_SCRIPTS);
  await ignoreFailure(deleteUnreferencedFiles({ database, photoStorage }));
  return database;
}
