import { readBackupFile, type BackupArchive } from '@/lib/backup/backupArchive';
import { flattenManifest, type BackupRecords } from '@/lib/backup/flattenManifest';
import { assertSameOwners, mergeJournals } from '@/lib/backup/mergeJournals';
import { summarizeMerge, type MergeSummary, type MissingImages } from '@/lib/backup/summarizeMerge';
import {
  EMPTY_RECORDS,
  writeJournalRecords,
  type JournalRecords,
} from '@/lib/db/journalRecordQueries';
import { upsertSettings } from '@/lib/db/settingQueries';
import type { Settings } from '@/lib/domain/settings';

import { commitReplacement } from './databaseFiles';
import { updateDerivedRows } from './derivedRows';
import type { ProgressOptions } from './forEachWithProgress';
import { logFailure } from './logFailure';
import { reconcileNotifications } from './notifications';
import { copyMissingImages, findMissingImages } from './restoreImages';
import type { ServiceContext } from './serviceContext';
import { readStoredJournal, type RecoveryContext, type StoredJournal } from './storedJournal';
import { throwIfAborted } from './throwIfAborted';

export interface RestoreSummary extends MergeSummary {
  createdAt: string;
  /** True when the database is unusable, so that the restore replaces its file. */
  isReplacement: boolean;
}

interface RestoreOptions extends ProgressOptions {
  /** Without it, the restore rejects when the database is unusable. */
  isReplacementConfirmed?: boolean;
}

interface RestoreInput {
  stored: StoredJournal;
  archive: BackupArchive;
  backup: BackupRecords;
}

interface RestorePlan {
  records: BackupRecords;
  settings: Partial<Settings>;
  summary: RestoreSummary;
}

async function readInput<Result>(
  context: RecoveryContext,
  uri: string,
  processInput: (input: RestoreInput) => Promise<Result>,
): Promise<Result> {
  const stored = await readStoredJournal(context);
  return readBackupFile(context.temporaryStorage.openReader(uri), (archive) => {
    const backup = flattenManifest(archive.manifest);
    assertSameOwners(stored.records, backup);
    return processInput({ stored, archive, backup });
  });
}

/** A photo without a file gets no row. An analysis keeps its result. */
function planRestore(
  { stored, archive, backup }: RestoreInput,
  images: MissingImages,
): RestorePlan {
  const photos = backup.photos.filter(({ id }) => !images.lostIds.has(id));
  const mergeResult = mergeJournals(stored.records, { ...backup, photos });
  const summary = summarizeMerge(stored.records, backup, mergeResult, images);
  const { createdAt, settings } = archive.manifest;
  return {
    records: { ...mergeResult.records, reminders: backup.reminders },
    settings: summary.includesSettings ? settings : {},
    summary: { ...summary, createdAt, isReplacement: stored.database === null },
  };
}

function applyPlan(
  context: ServiceContext,
  storedRecords: JournalRecords,
  { records, settings }: RestorePlan,
): void {
  const { database } = context;
  database.transaction(() => {
    upsertSettings(database, settings);
    writeJournalRecords(database, storedRecords, records);
    updateDerivedRows(
      context,
      records.bites.map(({ id }) => id),
      records.reminders,
    );
  });
}

async function replaceDatabase(
  context: RecoveryContext,
  plan: RestorePlan,
  signal?: AbortSignal,
): Promise<void> {
  await commitReplacement(context, async (database) => {
    applyPlan({ ...context, database }, EMPTY_RECORDS, plan);
    // Storage has just worked, so a database that only timed out or lacked space opens now.
    if ((await readStoredJournal(context)).database) {
      throw new Error('The stored database became usable before its replacement');
    }
    throwIfAborted(signal);
  });
  context.resetConnection();
}

/** Returns what restoring the file at `uri` would do. It reads every image and changes nothing. */
export function inspectBackup(
  context: RecoveryContext,
  uri: string,
  options: ProgressOptions = {},
): Promise<RestoreSummary> {
  return readInput(context, uri, async (input) => {
    const images = await findMissingImages(context, input.archive, options);
    return planRestore(input, images).summary;
  });
}

/** Merges the file at `uri` into the journal. A rejection means that no record changed. */
export async function restoreBackup(
  context: RecoveryContext,
  uri: string,
  options: RestoreOptions = {},
): Promise<RestoreSummary> {
  const summary = await readInput(context, uri, (input) => {
    const { database, records } = input.stored;
    if (!database && !options.isReplacementConfirmed) {
      throw new Error('The stored database is unusable, and isReplacementConfirmed is not true');
    }
    return copyMissingImages(context, input.archive, options, async (images) => {
      const plan = planRestore(input, images);
      if (database) {
        applyPlan({ ...context, database }, records, plan);
      } else {
        await replaceDatabase(context, plan, options.signal);
      }
      return plan.summary;
    });
  });
  const database = await logFailure(context, 'loadDatabase', context.loadDatabase());
  if (database) {
    reconcileNotifications({ ...context, database });
  }
  return summary;
}
