import type { Database } from '@/lib/db/database';
import { assertIntegrity } from '@/lib/db/journalQueries';
import {
  EMPTY_RECORDS,
  selectJournalRecords,
  type JournalRecords,
} from '@/lib/db/journalRecordQueries';
import { NewerDatabaseError } from '@/lib/db/migrateDatabase';

import type { ServiceContext } from './serviceContext';

/** The first parameter of the services that also work when the database cannot be opened. */
export interface RecoveryContext extends Omit<ServiceContext, 'database'> {
  /** Returns the open database. After a failure, it tries to open it again. */
  loadDatabase: () => Promise<Database>;
  /** Makes `loadDatabase` open the file again. */
  resetConnection: () => void;
}

export interface StoredJournal {
  /** Null when it cannot be opened or read, or fails SQLite's integrity check. */
  database: Database | null;
  /** Empty when they cannot be read. */
  records: JournalRecords;
}

/** Rejects only with a NewerDatabaseError. */
export async function readStoredJournal(context: RecoveryContext): Promise<StoredJournal> {
  let records = EMPTY_RECORDS;
  try {
    const database = await context.loadDatabase();
    records = selectJournalRecords(database);
    assertIntegrity(database);
    return { database, records };
  } catch (error) {
    if (error instanceof NewerDatabaseError) {
      throw error;
    }
    context.logError('readStoredJournal', error);
    return { database: null, records };
  }
}
