import { drizzle } from 'drizzle-orm/expo-sqlite';
import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database } from '@/lib/db/database';
import { JOURNAL_DIRECTORY } from '@/lib/domain/storagePaths';

import { createFinalizingClient } from './createFinalizingClient';

/** Android closes a shared connection when one of its JavaScript wrappers is garbage-collected. */
const OPEN_OPTIONS = { useNewConnection: true };

const connectionsByFileName = new Map<string, SQLiteDatabase>();

export async function closeDatabase(fileName: string): Promise<void> {
  const connection = connectionsByFileName.get(fileName);
  connectionsByFileName.delete(fileName);
  await connection?.closeAsync();
}

/** Closes the connection of an earlier attempt. expo-sqlite creates the directory. */
export async function openDatabase(fileName: string): Promise<Database> {
  await closeDatabase(fileName);
  const directory = new Directory(Paths.document, JOURNAL_DIRECTORY);
  const connection = await openDatabaseAsync(fileName, OPEN_OPTIONS, directory.uri);
  connectionsByFileName.set(fileName, connection);
  return drizzle(createFinalizingClient(connection));
}
