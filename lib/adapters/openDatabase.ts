import { drizzle } from 'drizzle-orm/expo-sqlite';
import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '@/lib/db/database';
import { JOURNAL_DIRECTORY } from '@/lib/domain/storagePaths';

const DATABASE_NAME = 'tickmark.db';

/** expo-sqlite creates the directory, and a repeated call reuses the open connection. */
export async function openDatabase(): Promise<Database> {
  const directory = new Directory(Paths.document, JOURNAL_DIRECTORY);
  return drizzle(await openDatabaseAsync(DATABASE_NAME, {}, directory.uri));
}
