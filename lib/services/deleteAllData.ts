import type { Database } from '@/lib/db/database';
import { deleteAllRows, vacuumDatabase } from '@/lib/db/journalQueries';
import type { Dependencies } from '@/lib/dependencies';
import { withTimeout } from '@/lib/withTimeout';

import { deleteDatabaseFiles, deleteStagingFile } from './databaseFiles';
import { deleteStoredFiles } from './imageFiles';
import { logFailure } from './logFailure';
import { SCHEDULER_TIMEOUT_MS, waitForReconciliation } from './notifications';
import { readStoredJournal, type RecoveryContext } from './storedJournal';

/** The records are deleted, but files or notifications may remain. A retry removes them. */
export class PartialDeletionError extends Error {
  override readonly name = 'PartialDeletionError';

  constructor(failedStepNames: string[]) {
    super(`${failedStepNames.join(', ')} failed after the rows were deleted`);
  }
}

async function deletePhotoFiles(context: Dependencies): Promise<void> {
  await deleteStoredFiles(context, await context.photoStorage.listPaths());
  const remainingPaths = await context.photoStorage.listPaths();
  if (remainingPaths.length > 0) {
    throw new Error(`remainingPaths.length is ${remainingPaths.length}, expected 0`);
  }
}

async function deleteNotifications({
  notificationScheduler: scheduler,
}: Dependencies): Promise<void> {
  // A running reconciliation may have read the rows before their deletion.
  await waitForReconciliation();
  await scheduler.cancelAllNotifications();
  const deliveredIds = await scheduler.listDeliveredIds();
  await Promise.all(deliveredIds.map((id) => scheduler.dismissNotification(id)));
}

type CleanupStep = (context: Dependencies, database: Database | null) => Promise<void> | void;

const CLEANUP_STEPS: Record<string, CleanupStep> = {
  deleteStagingFile,
  deletePhotoFiles,
  deleteTemporaryFiles: ({ temporaryStorage }) => temporaryStorage.deleteAllFiles(),
  deleteNotifications: (context) =>
    withTimeout('deleteNotifications', SCHEDULER_TIMEOUT_MS, deleteNotifications(context)),
  // Last, because it needs free storage.
  vacuumDatabase: (_, database) => {
    if (database) {
      vacuumDatabase(database);
    }
  },
};

/**
 * Empties a usable database, and deletes the file of any other, also that of a newer version.
 * Any rejection other than a PartialDeletionError means that nothing was deleted.
 */
export async function deleteAllData(context: RecoveryContext): Promise<void> {
  const stored = await logFailure(context, 'readStoredJournal', readStoredJournal(context));
  const database = stored?.database ?? null;
  if (database) {
    deleteAllRows(database);
  } else {
    await deleteDatabaseFiles(context).finally(context.resetConnection);
  }

  const failedStepNames: string[] = [];
  for (const [stepName, runStep] of Object.entries(CLEANUP_STEPS)) {
    try {
      await runStep(context, database);
    } catch (error) {
      context.logError(stepName, error);
      failedStepNames.push(stepName);
    }
  }
  if (failedStepNames.length > 0) {
    throw new PartialDeletionError(failedStepNames);
  }
}
