import { addSeconds } from 'date-fns/addSeconds';

import { selectOpenDueTimes } from '@/lib/db/reminderQueries';
import { selectSettings } from '@/lib/db/settingQueries';

import { ignoreFailure } from './ignoreFailure';
import { rewriteOpenReminders } from './reminders';
import type { ServiceContext } from './serviceContext';

/** iOS keeps at most 64 pending notifications. */
const MAX_PENDING_COUNT = 60;
/** iOS rejects a trigger whose time has passed when the request reaches it. */
const MIN_LEAD_SECONDS = 5;

let reconciliationQueue = Promise.resolve();

async function applyNotificationSchedule({
  database,
  notificationScheduler: scheduler,
  getCurrentTime,
  t,
}: ServiceContext): Promise<void> {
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
  const upcomingIds = upcomingTimes.map((time) => time.notificationId);
  const openIds = dueTimes.map((time) => time.notificationId);

  await Promise.allSettled([
    ...pendingIds
      .filter((id) => !upcomingIds.includes(id))
      .map((id) => scheduler.cancelNotification(id)),
    ...deliveredIds
      .filter((id) => !openIds.includes(id))
      .map((id) => scheduler.dismissNotification(id)),
  ]);
  // Android still lists requests that a force stop removed, so each one is scheduled again.
  const content = {
    title: t('reminders.notification.title'),
    body: t('reminders.notification.body'),
  };
  await Promise.allSettled(
    upcomingTimes.map(({ notificationId, dueAt }) =>
      scheduler.scheduleNotification({ id: notificationId, date: new Date(dueAt), ...content }),
    ),
  );
}

/** Makes the system's notifications match the Reminder rows. Runs one at a time and never rejects. */
export function reconcileNotifications(context: ServiceContext): Promise<void> {
  reconciliationQueue = reconciliationQueue.then(() =>
    ignoreFailure(applyNotificationSchedule(context)),
  );
  return reconciliationQueue;
}

/** Runs at launch and on foreground, when the time or the permission may have changed. */
export async function refreshReminders(context: ServiceContext): Promise<void> {
  try {
    context.database.transaction(() => rewriteOpenReminders(context));
  } finally {
    await reconcileNotifications(context);
  }
}
