import { selectBites, selectPersonBites } from '@/lib/db/biteQueries';
import { selectCheckIns, selectGroupRows } from '@/lib/db/checkInQueries';
import { selectPerson } from '@/lib/db/personQueries';
import { selectOpenReminders } from '@/lib/db/reminderQueries';
import type { CheckInScope } from '@/lib/domain/checkInFormValues';
import { listDuePersons } from '@/lib/domain/duePersons';
import { findLatestCheckIn } from '@/lib/domain/level';
import { isRashRecord } from '@/lib/domain/rashRecords';

import type { ServiceContext } from './serviceContext';

/** For a new check-in. `sourceBiteIds` belong to one person. Returns null when none of them exists. */
export function loadNewCheckInScope(
  { database, getCurrentTime }: ServiceContext,
  sourceBiteIds: string[],
): CheckInScope | null {
  const [sourceBite] = selectBites(database, sourceBiteIds);
  if (!sourceBite) {
    return null;
  }
  const { personId } = sourceBite;
  const bites = selectPersonBites(database, personId);
  const undescribedRashes = bites
    .filter(isRashRecord)
    .filter(({ id }) => !findLatestCheckIn(selectCheckIns(database, [id]), getCurrentTime()));
  return {
    personName: selectPerson(database, personId)?.name ?? null,
    bites,
    sourceBiteIds,
    storedRows: [],
    undescribedRashIds: undescribedRashes.map(({ id }) => id),
  };
}

/** Returns null when no check-in has `groupId`. */
export function loadStoredCheckInScope(
  context: ServiceContext,
  groupId: string,
): CheckInScope | null {
  const storedRows = selectGroupRows(context.database, groupId);
  const scope = loadNewCheckInScope(
    context,
    storedRows.map(({ biteId }) => biteId),
  );
  return scope && { ...scope, storedRows };
}

/** Returns one scope for each person who is due, or null when nobody is. */
export function loadDueCheckInScopes(context: ServiceContext): CheckInScope[] | null {
  const duePersons = listDuePersons(
    selectOpenReminders(context.database),
    context.getCurrentTime(),
  );
  const scopes = duePersons.flatMap(({ biteIds }) => loadNewCheckInScope(context, biteIds) ?? []);
  return scopes.length > 0 ? scopes : null;
}
