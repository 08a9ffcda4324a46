import { requireBiteDetail } from '@/lib/db/biteDetailQueries';
import { deleteBiteRow, updateBiteRows } from '@/lib/db/biteQueries';
import { insertRows } from '@/lib/db/insertRows';
import { deleteUnreferencedPerson } from '@/lib/db/personQueries';
import { deleteReminderRows } from '@/lib/db/reminderQueries';
import { biteTable } from '@/lib/db/schema';
import {
  createBiteSchema,
  type BiteFormValues,
  type ValidBiteValues,
} from '@/lib/domain/biteSchema';
import { getDayOffset } from '@/lib/domain/biteTimes';
import type { Bite, BiteDetail } from '@/lib/domain/entities';
import { selectBitePhotos } from '@/lib/domain/photo';
import { getUpdateTime } from '@/lib/domain/recordedTime';
import { isDue } from '@/lib/domain/reminders';

import { deleteStoredFiles } from './imageFiles';
import { reconcileNotifications } from './notifications';
import { resolvePersonId } from './persons';
import { commitWithPhotos } from './photos';
import type { ServiceContext } from './serviceContext';
import { transferBiteRecords } from './transferBite';

type EditableColumns = Omit<Bite, 'id' | 'personId' | 'currentLevel' | 'createdAt' | 'updatedAt'>;

function convertToColumns(values: ValidBiteValues): EditableColumns {
  return {
    ...values.location,
    timeBasis: values.timeBasis,
    bittenAt: values.bittenAt.at,
    bittenAtOffset: values.bittenAt.atOffset,
    removedAt: values.removedAt?.at ?? null,
    removedAtOffset: values.removedAt?.atOffset ?? null,
    bodySite: values.bodySite,
    bodySide: values.bodySide,
    bodyPin: values.bodyPin,
    bodySiteText: values.bodySiteText || null,
    removalMethod: values.removalMethod,
    tickIntact: values.tickIntact,
    placeText: values.placeText || null,
    note: values.note,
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
  const changes = {
    biteIds: [biteId],
    storedPhotos: [],
    photoLists: [{ biteId, checkInId: null, photos: values.photos }],
    analyses: values.analysis ? [{ ...values.analysis, biteId }] : [],
  };

  await commitWithPhotos(context, changes, () => {
    const bite: Bite = {
      ...convertToColumns(values),
      id: biteId,
      personId: resolvePersonId(context, values.personName),
      currentLevel: 'green',
      createdAt: now.toISOString(),
      updatedAt: now.toISOString(),
    };
    insertRows(context.database, biteTable, [bite]);
  });
  reconcileNotifications(context);
  return biteId;
}

/** Planning again then creates only those that are still in the future. */
function deleteUpcomingReminders(
  { database, getCurrentTime }: ServiceContext,
  bite: BiteDetail,
): void {
  const upcomingReminders = bite.reminders.filter(
    (reminder) => reminder.status === 'scheduled' && !isDue(reminder, getCurrentTime()),
  );
  deleteReminderRows(database, upcomingReminders);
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
  const changes = {
    biteIds: [biteId],
    storedPhotos: selectBitePhotos(bite.photos),
    photoLists: [{ biteId, checkInId: null, photos: values.photos }],
  };

  await commitWithPhotos(context, changes, () => {
    const personId = resolvePersonId(context, values.personName);
    const updatedAt = getUpdateTime(now, bite.updatedAt);
    updateBiteRows(database, [biteId], { ...convertToColumns(values), personId, updatedAt });
    if (personId !== bite.personId) {
      transferBiteRecords(context, bite, personId);
    }
    if (getDayOffset(bite, values.bittenAt) !== 0) {
      deleteUpcomingReminders(context, bite);
    }
  });
  reconcileNotifications(context);
}

export async function deleteBite(context: ServiceContext, biteId: string): Promise<void> {
  const { database } = context;
  const { personId, photos, analyses } = requireBiteDetail(database, biteId);

  database.transaction(() => {
    deleteBiteRow(database, biteId);
    deleteUnreferencedPerson(database, personId);
  });
  await deleteStoredFiles(context, [
    ...photos.map((photo) => photo.fileUri),
    ...analyses.map((analysis) => analysis.imageUri),
  ]);
  reconcileNotifications(context);
}
