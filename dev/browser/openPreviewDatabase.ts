import { sql } from 'drizzle-orm';

import { seedLargeJournal } from '@/dev/seed/largeJournal';
import { seedSampleJournal } from '@/dev/seed/sampleJournal';
import type { Database } from '@/lib/db/database';
import { migrateDatabase } from '@/lib/db/migrateDatabase';
import { MIGRATION_SCRIPTS } from '@/lib/db/migrationScripts';
import type { DatabaseFiles, Dependencies } from '@/lib/dependencies';
import { DATABASE_FILE_NAME } from '@/lib/domain/storagePaths';
import { createI18n } from '@/lib/i18n/createI18n';
import { selectLanguage } from '@/lib/i18n/language';

import { browserDatabaseFiles, openBrowserDatabase } from './browserDatabase';
import { clearStoredPhotos, loadStoredPhotos } from './browserPhotoStorage';
import type { PreviewOptions } from './previewOptions';

const LARGE_BITE_COUNT = 1000;

/** The scenario and the injected faults apply to the first database file, not to its replacement. */
let isFirstFileDeleted = false;

export const previewDatabaseFiles: DatabaseFiles = {
  ...browserDatabaseFiles,
  deleteFile: (fileName) => {
    isFirstFileDeleted ||= fileName === DATABASE_FILE_NAME;
    return browserDatabaseFiles.deleteFile(fileName);
  },
};

async function createScenarioDatabase(
  dependencies: Dependencies,
  scenario: PreviewOptions['scenario'] = 'sample',
): Promise<Database> {
  await clearStoredPhotos();
  await browserDatabaseFiles.deleteFile(DATABASE_FILE_NAME);
  const database = await openBrowserDatabase(DATABASE_FILE_NAME);
  migrateDatabase(database, MIGRATION_SCRIPTS);

  const language = selectLanguage(navigator.languages.map((tag) => new Intl.Locale(tag).language));
  const context = { ...dependencies, database, language, t: createI18n(language).t };
  if (scenario === 'sample') {
    await seedSampleJournal(context);
  }
  if (scenario === 'large') {
    seedLargeJournal(context, LARGE_BITE_COUNT);
  }
  return database;
}

/** Opens the stored journal. A `scenario` replaces it, and the first visit gets the sample. */
async function openScenario(
  dependencies: Dependencies,
  scenario: PreviewOptions['scenario'],
): Promise<Database> {
  if (scenario || !(await browserDatabaseFiles.hasFile(DATABASE_FILE_NAME))) {
    return createScenarioDatabase(dependencies, scenario);
  }
  await loadStoredPhotos();
  return openBrowserDatabase(DATABASE_FILE_NAME);
}

export async function openPreviewDatabase(
  fileName: string,
  dependencies: Dependencies,
  { scenario, injectedFaults }: PreviewOptions,
): Promise<Database> {
  if (fileName !== DATABASE_FILE_NAME || isFirstFileDeleted) {
    return openBrowserDatabase(fileName);
  }
  if (injectedFaults.includes('database')) {
    throw new Error('injectedFaults includes database');
  }
  if (injectedFaults.includes('slowDatabase')) {
    await new Promise(() => undefined);
  }

  const database = await openScenario(dependencies, scenario);
  if (injectedFaults.includes('newerDatabase')) {
    database.run(sql.raw(`pragma user_version = ${MIGRATION_SCRIPTS.length + 1}`));
  }
  if (injectedFaults.includes('write')) {
    database.transaction = () => {
      throw new Error('injectedFaults includes write');
    };
  }
  return database;
}
