import { deleteAllRows, vacuumDatabase } from '@/lib/db/journalQueries';

import { reconcileNotifications } from './notifications';
import type { ServiceContext } from './serviceContext';

/** The records are deleted, but files or notifications may remain. A retry removes them. */
export class PartialDeletionError extends Error {
  constructor(cause: unknown) {
    super('A cleanup step failed after the rows were deleted', { cause });
  }
}

/** Unlike `Promise.all`, this waits for every task before it rejects. */
async function awaitAllTasks(tasks: Promise<void>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}

async function deletePhotoFiles({ photoStorage }: ServiceContext): Promise<void> {
  const paths = await photoStorage.listPaths();
  await awaitAllTasks(paths.map((path) => photoStorage.deleteFile(path)));
}

async function deleteNotifications(context: ServiceContext): Promise<void> {
  const { notificationScheduler: scheduler } = context;
  // Waits for a reconciliation that read the rows before their deletion. It reports no failure.
  await reconcileNotifications(context);
  await scheduler.cancelAllNotifications();
  const deliveredIds = await scheduler.listDeliveredIds();
  await awaitAllTasks(deliveredIds.map((id) => scheduler.dismissNotification(id)));
}

/** Any rejection other than a PartialDeletionError means that nothing was deleted. */
export async function deleteAllData(context: ServiceContext): Promise<void> {
  deleteAllRows(context.database);
  try {
    await awaitAllTasks([
      deletePhotoFiles(context),
      context.temporaryStorage.deleteAllFiles(),
      deleteNotifications(context),
    ]);
    // Last, because it needs free storage.
    vacuumDatabase(context.database);
  } catch (error) {
    throw new PartialDeletionError(error);
  }
}
