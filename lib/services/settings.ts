import { upsertSettings } from '@/lib/db/settingQueries';
import type { Settings } from '@/lib/domain/settings';

import { updateActiveBites } from './derivedRows';
import { reconcileNotifications } from './notifications';
import type { ServiceContext } from './serviceContext';

export function updateSettings(context: ServiceContext, changes: Partial<Settings>): void {
  context.database.transaction(() => {
    upsertSettings(context.database, changes);
    updateActiveBites(context);
  });
  reconcileNotifications(context);
}
