import { upsertSettings } from '@/lib/db/settingQueries';
import type { Settings } from '@/lib/domain/settings';

import { reconcileNotifications } from './notifications';
import { rewriteOpenReminders } from './reminders';
import type { ServiceContext } from './serviceContext';

export async function updateSettings(
  context: ServiceContext,
  changes: Partial<Settings>,
): Promise<void> {
  context.database.transaction(() => {
    upsertSettings(context.database, changes);
    rewriteOpenReminders(context);
  });
  await reconcileNotifications(context);
}
