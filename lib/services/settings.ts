import { deleteUnreferencedPersons } from '@/lib/db/personQueries';
import { selectSettings, upsertSettings } from '@/lib/db/settingQueries';
import type { Settings } from '@/lib/domain/settings';
import { personNameSchema } from '@/lib/domain/validation';

import { reconcileNotifications } from './notifications';
import { resolvePersonId } from './persons';
import { rewriteOpenReminders } from './reminders';
import type { ServiceContext } from './serviceContext';

export function updateSettings(context: ServiceContext, changes: Partial<Settings>): void {
  context.database.transaction(() => {
    upsertSettings(context.database, changes);
    rewriteOpenReminders(context);
  });
  reconcileNotifications(context);
}

/** An empty `personName` clears the default person. */
export function updateDefaultPerson(context: ServiceContext, personName: string): void {
  const { database } = context;
  const name = personNameSchema.parse(personName);
  database.transaction(() => {
    const previousPersonId = selectSettings(database).defaultPersonId;
    upsertSettings(database, { defaultPersonId: resolvePersonId(context, name, previousPersonId) });
    deleteUnreferencedPersons(database);
  });
}
