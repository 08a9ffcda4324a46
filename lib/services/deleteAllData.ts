import { deleteAllRows, vacuumDatabase } from '@/lib/db/journalQueries';
import { withTimeout } from '@/lib/withTimeout';

import { deleteStoredFiles } from './imageFiles';
import { SCHEDULER_TIMEOUT_MS, waitForReconciliation } from './notifications';
import type { ServiceContext } from './serviceContext';

/** The records are deleted, but files or notifications may remain. A retry removes them. */
export class PartialDeletionError extends Error {
  constructor(failedStepNames: string[]) {
    super(`${failedStepNames.join(', ')} failed after the rows were deleted`);
  }
}

async function deletePhotoFiles(context: ServiceContext): Promise<void> {
  await deleteStoredFiles(context, await context.photoStorage.listPaths());
  const remainingPaths = await context.photoStorage.listPaths();
  if (remainingPaths.length > 0) {
    throw new Error(`remainingPaths.length is ${remainingPaths.length}, expected 0`);
  }
}

async function deleteNotifications({
  notificationScheduler: scheduler,
}: ServiceContext): Promise<void> {
  // A running reconciliation may have read the rows before their deletion.
  await waitForReconciliation();
  await scheduler.cancelAllNotifications();
  const deliveredIds = await scheduler.listDeliveredIds();
  await Promise.all(deliveredIds.map((id) => scheduler.dismissNotification(id)));
}

const CLEANUP_STEPS: Record<string, (context: ServiceContext) => Promise<void> | void> = {
  deletePhotoFiles,
  deleteTemporaryFiles: ({ temporaryStorage }) => temporaryStorage.deleteAllFiles(),
  deleteNotifications: (context) =>
    withTimeout('deleteNotifications', SCHEDULER_TIMEOUT_MS, deleteNotifications(context)),
  // Last, because it needs free storage.
  vacuumDatabase: ({ database }) => vacuumDatabase(database),
};

/** Any rejection other than a PartialDeletionError means that nothing was deleted. */
export async function deleteAllData(context: ServiceContext): Promise<void> {
  deleteAllRows(context.database);

  const failedStepNames: string[] = [];
  for (const [stepName, runStep] of Object.entries(CLEANUP_STEPS)) {
    try {
      await runStep(context);
    } catch (error) {
      context.logError(stepName, error);
      failedStepNames.push(stepName);
    }
  }
  if (failedStepNames.length > 0) {
    throw new PartialDeletionError(failedStepNames);
  }
}
