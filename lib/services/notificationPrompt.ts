import { differenceInDays } from 'date-fns/differenceInDays';

import { selectSettings } from '@/lib/db/settingQueries';

import type { ServiceContext } from './serviceContext';
import { updateSettings } from './settings';

const POSTPONEMENT_DAYS = 3;

export async function isNotificationPromptDue({
  database,
  notificationScheduler,
  getCurrentTime,
}: ServiceContext): Promise<boolean> {
  const { remindersOn, notificationPromptAt } = selectSettings(database);
  const isPostponed =
    notificationPromptAt !== null &&
    differenceInDays(getCurrentTime(), notificationPromptAt) < POSTPONEMENT_DAYS;
  return (
    remindersOn &&
    !isPostponed &&
    (await notificationScheduler.permission.getStatus()) === 'requestable'
  );
}

/** Shows the system prompt when `isAccepted`, and records the answer either way. */
export async function answerNotificationPrompt(
  context: ServiceContext,
  isAccepted: boolean,
): Promise<void> {
  if (isAccepted) {
    await context.notificationScheduler.permission.requestAccess();
  }
  updateSettings(context, { notificationPromptAt: context.getCurrentTime().toISOString() });
}
