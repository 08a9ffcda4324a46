import { isSameDay } from 'date-fns/isSameDay';

import { requireBiteDetail } from '@/lib/db/biteDetailQueries';
import { deleteBiteRow, updateBiteRow } from '@/lib/db/biteQueries';
import { insertRows } from '@/lib/db/insertRows';
import { deleteUnreferencedPersons } from '@/lib/db/personQueries';
import { biteTable } from '@/lib/db/schema';
import {
  createBiteSchema,
  type BiteFormValues,
  type ValidBiteValues,
} from '@/lib/domain/biteSchema';
import type { Bite } from '@/lib/domain/entities';
import { selectBitePhotos } from '@/lib/domain/photo';

import { deleteStoredFiles } from './imageFiles';
import { reconcileNotifications } from './notifications';
import { resolvePersonId } from './persons';
import { commitWithPhotos } from './photos';
import { writeReminders } from './reminders';
import type { ServiceContext } from './serviceContext';

type EditableColumns = Omit<Bite, 'id' | 'personId' | 'currentLevel' | 'createdAt'>;

function convertToColumns(values: ValidBiteValues, now: Date): EditableColumns {
  return {
    ...values.location,
    bittenAt: values.bittenAt.toISOString(),
    isBiteTimeUnknown: values.isBiteTimeUnknown,
    removedAt: values.removedAt?.toISOString() ?? null,
    bodySite: values.bodySite,
    bodySiteText: values.bodySiteText || null,
    removalMethod: values.removalMethod,
    tickIntact: values.tickIntact,
    placeText: values.placeText || null,
    note: values.note,
    updatedAt: now.toISOString(),
  };
}

/** Returns the id of the new bite. */
export async function createBite(
  context: ServiceContext,
  formValues: BiteFormValues,
): Promise<string> {
  const now = context.getCurrentTime();
  const values = createBiteSchema(now).parse(formValues);
  const biteId = context.createId();
  const photoChanges = {
    biteId,
    checkInId: null,
    storedPhotos: [],
    formPhotos: values.photos,
    analysis: values.analysis,
  };

  await commitWithPhotos(context, photoChanges, () => {
    const bite: Bite = {
      ...convertToColumns(values, now),
      id: biteId,
      personId: resolvePersonId(context, values.personName),
      currentLevel: 'green',
      createdAt: now.toISOString(),
    };
    insertRows(context.database, biteTable, [bite]);
    writeReminders(context, [{ ...bite, checkIns: [], reminders: [] }]);
  });
  reconcileNotifications(context);
  return biteId;
}

export async function updateBite(
  context: ServiceContext,
  biteId: string,
  formValues: BiteFormValues,
): Promise<void> {
  const { database } = context;
  const now = context.getCurrentTime();
  const bite = requireBiteDetail(database, biteId);
  const values = createBiteSchema(now, bite.checkIns[0]?.at).parse(formValues);
  const columns = convertToColumns(values, now);
  const keptReminders = isSameDay(bite.bittenAt, values.bittenAt) ? bite.reminders : [];
  const photoChanges = {
    biteId,
    checkInId: null,
    storedPhotos: selectBitePhotos(bite.photos),
    formPhotos: values.photos,
  };

  await commitWithPhotos(context, photoChanges, () => {
    const personId = resolvePersonId(context, values.personName, bite.personId);
    updateBiteRow(database, biteId, { ...columns, personId });
    deleteUnreferencedPersons(database);
    writeReminders(context, [{ ...bite, bittenAt: columns.bittenAt, reminders: keptReminders }]);
  });
  reconcileNotifications(context);
}

export async function deleteBite(context: ServiceContext, biteId: string): Promise<void> {
  const { database } = context;
  const { photos, analyses } = requireBiteDetail(database, biteId);

  database.transaction(() => {
    deleteBiteRow(database, biteId);
    deleteUnreferencedPersons(database);
  });
  await deleteStoredFiles(context, [
    ...photos.map((photo) => photo.fileUri),
    ...analyses.map((analysis) => analysis.imageUri),
  ]);
  reconcileNotifications(context);
}
