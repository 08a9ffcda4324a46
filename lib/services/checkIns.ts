import { selectBites } from '@/lib/db/biteQueries';
import {
  deleteCheckInRow,
  deleteSymptomRows,
  selectGroupRows,
  updateCheckInRow,
} from '@/lib/db/checkInQueries';
import type { Database } from '@/lib/db/database';
import { insertRows } from '@/lib/db/insertRows';
import { MissingRecordError } from '@/lib/db/missingRecordError';
import { checkInTable, symptomEntryTable } from '@/lib/db/schema';
import { getCareAdvice, isDoctorUrgency } from '@/lib/domain/careAdvice';
import { listIncludedBiteIds } from '@/lib/domain/checkInFormValues';
import { createCheckInSchema, type CheckInFormValues } from '@/lib/domain/checkInSchema';
import type { Bite, CheckIn, CheckInDetail } from '@/lib/domain/entities';
import { computeLevel } from '@/lib/domain/level';
import { getUpdateTime } from '@/lib/domain/recordedTime';

import { reconcileNotifications } from './notifications';
import { commitWithPhotos } from './photos';
import type { ServiceContext } from './serviceContext';

interface SaveOptions {
  /** The check-in to replace. Without it, a new one is added. */
  groupId?: string;
  fromReminder?: boolean;
}

export interface SavedCheckIn {
  groupId: string;
  biteIds: string[];
  needsDoctor: boolean;
}

function requireBites(database: Database, biteIds: string[]): Bite[] {
  const bites = selectBites(database, biteIds);
  const missingId = biteIds.find((biteId) => !bites.some(({ id }) => id === biteId));
  if (missingId !== undefined) {
    throw new MissingRecordError('biteId', missingId);
  }
  return bites;
}

function requireGroupRows(database: Database, groupId: string): CheckInDetail[] {
  const rows = selectGroupRows(database, groupId);
  if (rows.length === 0) {
    throw new MissingRecordError('groupId', groupId);
  }
  return rows;
}

/** Updates a row that stays, because deleting it would cascade to its photos. It loses its symptoms. */
function replaceGroupRows(database: Database, storedRows: CheckIn[], rows: CheckIn[]): void {
  for (const { id } of storedRows) {
    const row = rows.find((newRow) => newRow.id === id);
    if (row) {
      updateCheckInRow(database, id, row);
      deleteSymptomRows(database, id);
    } else {
      deleteCheckInRow(database, id);
    }
  }
  const addedRows = rows.filter((row) => !storedRows.some(({ id }) => id === row.id));
  insertRows(database, checkInTable, addedRows);
}

/** Writes one row for each covered bite. */
export async function saveCheckIn(
  context: ServiceContext,
  formValues: CheckInFormValues,
  options: SaveOptions = {},
): Promise<SavedCheckIn> {
  const { database, createId } = context;
  const now = context.getCurrentTime();
  const storedRows =
    options.groupId === undefined ? [] : requireGroupRows(database, options.groupId);
  const bites = requireBites(database, listIncludedBiteIds(formValues.bites));
  const { time, note, entries } = createCheckInSchema(now, bites).parse(formValues);
  const groupId = options.groupId ?? createId();
  const fromReminder = storedRows[0]?.fromReminder ?? options.fromReminder ?? false;
  const sharedColumns = {
    ...time,
    groupId,
    note,
    fromReminder,
    updatedAt: getUpdateTime(now, storedRows[0]?.updatedAt),
  };

  const rowEntries = entries.map((entry) => ({
    ...entry,
    checkInId: storedRows.find(({ biteId }) => biteId === entry.biteId)?.id ?? createId(),
  }));
  const rows = rowEntries.map(({ checkInId, biteId, symptoms }) => ({
    ...sharedColumns,
    id: checkInId,
    biteId,
    level: computeLevel(symptoms),
  }));
  const symptomRows = rowEntries.flatMap(({ checkInId, symptoms }) =>
    symptoms.map((symptom) => ({ ...symptom, id: createId(), checkInId })),
  );
  const biteIds = [...storedRows, ...rows].map(({ biteId }) => biteId);

  await commitWithPhotos(
    context,
    { biteIds, storedPhotos: storedRows.flatMap(({ photos }) => photos), photoLists: rowEntries },
    () => {
      replaceGroupRows(database, storedRows, rows);
      insertRows(database, symptomEntryTable, symptomRows);
    },
  );
  reconcileNotifications(context);
  return {
    groupId,
    biteIds: rows.map(({ biteId }) => biteId),
    needsDoctor: entries.some(({ symptoms }) => isDoctorUrgency(getCareAdvice(symptoms).urgency)),
  };
}

export async function deleteCheckIn(context: ServiceContext, groupId: string): Promise<void> {
  const storedRows = selectGroupRows(context.database, groupId);
  const changes = {
    biteIds: storedRows.map(({ biteId }) => biteId),
    storedPhotos: storedRows.flatMap(({ photos }) => photos),
    photoLists: [],
  };
  await commitWithPhotos(context, changes, () =>
    replaceGroupRows(context.database, storedRows, []),
  );
  reconcileNotifications(context);
}
