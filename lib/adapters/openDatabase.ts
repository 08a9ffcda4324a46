import { drizzle } from 'drizzle-orm/expo-sqlite';
import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '@/lib/db/database';
import { JOURNAL_DIRECTORY } from '@/lib/domain/storagePaths';

import { createFinalizingClient } from './createFinalizingClient';

const DATABASE_NAME = 'tickmark.db';

/** Android closes a shared connection when one of its JavaScript wrappers is garbage-collected. */
const OPEN_OPTIONS = { useNewConnection: true };

/** expo-sqlite creates the directory. */
export async function openDatabase(): Promise<Database> {
  const directory = new Directory(Paths.document, JOURNAL_DIRECTORY);
  const connection = await openDatabaseAsync(DATABASE_NAME, OPEN_OPTIONS, directory.uri);
  return drizzle(createFinalizingClient(connection));
}
