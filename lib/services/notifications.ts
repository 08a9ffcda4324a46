import { addSeconds } from 'date-fns/addSeconds';

import { selectOpenDueTimes } from '@/lib/db/reminderQueries';
import { selectSettings } from '@/lib/db/settingQueries';
import { getNotificationId } from '@/lib/domain/reminders';
import { withTimeout } from '@/lib/withTimeout';

import { updateActiveBites } from './derivedRows';
import { logFailure } from './logFailure';
import type { ServiceContext } from './serviceContext';

/** iOS keeps at most 64 pending notifications. */
const MAX_PENDING_COUNT = 60;
/** iOS rejects a trigger whose time has passed when the request reaches it. */
const MIN_LEAD_SECONDS = 5;
export const SCHEDULER_TIMEOUT_MS = 20_000;

let reconciliationQueue = Promise.resolve();

async function applyNotificationSchedule(context: ServiceContext): Promise<void> {
  const { database, notificationScheduler: scheduler, getCurrentTime, t } = context;
  await scheduler.registerChannel(t('reminders.channelName'));
  const [permissionStatus, pendingIds, deliveredIds] = await Promise.all([
    scheduler.permission.getStatus(),
    scheduler.listPendingIds(),
    scheduler.listDeliveredIds(),
  ]);

  const isEnabled = permissionStatus === 'granted' && selectSettings(database).remindersOn;
  const dueTimes = isEnabled ? selectOpenDueTimes(database) : [];
  const earliestTrigger = addSeconds(getCurrentTime(), MIN_LEAD_SECONDS).toISOString();
  const upcomingTimes = dueTimes
    .filter(({ dueAt }) => dueAt > earliestTrigger)
    .slice(0, MAX_PENDING_COUNT);
  const openIds = dueTimes.map((time) => time.notificationId);
  // Today's request can be pending after its due time: Android delivers late, or the time was changed.
  const keptIds = [
    ...upcomingTimes.map((time) => time.notificationId),
    ...openIds.filter((id) => id === getNotificationId(getCurrentTime())),
  ];

  await Promise.all([
    ...pendingIds
      .filter((id) => !keptIds.includes(id))
      .map((id) => logFailure(context, 'cancelNotification', scheduler.cancelNotification(id))),
    ...deliveredIds
      .filter((id) => !openIds.includes(id))
      .map((id) => logFailure(context, 'dismissNotification', scheduler.dismissNotification(id))),
  ]);
  // Android still lists requests that a force stop removed, so each one is scheduled again.
  const content = {
    title: t('reminders.notification.title'),
    body: t('reminders.notification.body'),
  };
  await Promise.all(
    upcomingTimes.map(({ notificationId, dueAt }) =>
      logFailure(
        context,
        'scheduleNotification',
        scheduler.scheduleNotification({ id: notificationId, date: new Date(dueAt), ...content }),
      ),
    ),
  );
}

/** Makes the system's notifications match the Reminder rows, in the background and one run at a time. */
export function reconcileNotifications(context: ServiceContext): void {
  const operationName = 'reconcileNotifications';
  reconciliationQueue = reconciliationQueue
    .then(() =>
      withTimeout(operationName, SCHEDULER_TIMEOUT_MS, applyNotificationSchedule(context)),
    )
    .catch((error: unknown) => context.logError(operationName, error));
}

/** Resolves once every reconciliation that has been started has ended. */
export function waitForReconciliation(): Promise<void> {
  return reconciliationQueue;
}

/** Runs at launch and on foreground, when the time or the permission may have changed. */
export function refreshReminders(context: ServiceContext): void {
  try {
    context.database.transaction(() => updateActiveBites(context));
  } finally {
    reconcileNotifications(context);
  }
}
