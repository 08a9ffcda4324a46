import { requireBiteDetail } from '@/lib/db/biteDetailQueries';
import { updateBiteRow } from '@/lib/db/biteQueries';
import { deleteCheckInRow, selectCheckIns, upsertCheckIn } from '@/lib/db/checkInQueries';
import { createCheckInSchema, type CheckInFormValues } from '@/lib/domain/checkInSchema';
import type { BiteDetail, CheckIn } from '@/lib/domain/entities';
import { computeLevel, getCurrentLevel } from '@/lib/domain/level';

import { deleteStoredFiles } from './imageFiles';
import { reconcileNotifications } from './notifications';
import { commitWithPhotos } from './photos';
import { writeReminders } from './reminders';
import type { ServiceContext } from './serviceContext';

interface CheckInTarget {
  biteId: string;
  /** The check-in to replace. Without it, a new one is added. */
  checkInId?: string;
  fromReminder?: boolean;
}

/** Recomputes what depends on the check-in rows of `bite`: its level and its reminders. */
function updateDerivedRows(context: ServiceContext, bite: BiteDetail): void {
  const checkIns = selectCheckIns(context.database, bite.id);
  updateBiteRow(context.database, bite.id, {
    currentLevel: getCurrentLevel(checkIns),
    updatedAt: context.getCurrentTime().toISOString(),
  });
  writeReminders(context, [{ ...bite, checkIns }]);
}

/** Returns the id of the saved check-in. */
export async function saveCheckIn(
  context: ServiceContext,
  target: CheckInTarget,
  formValues: CheckInFormValues,
): Promise<string> {
  const { database, createId } = context;
  const bite = requireBiteDetail(database, target.biteId);
  const storedCheckIn = bite.checkIns.find(({ id }) => id === target.checkInId);
  const values = createCheckInSchema(context.getCurrentTime(), bite.bittenAt).parse(formValues);
  const checkIn: CheckIn = {
    id: storedCheckIn?.id ?? createId(),
    biteId: bite.id,
    at: values.at.toISOString(),
    level: computeLevel(values.symptoms),
    note: values.note,
    fromReminder: storedCheckIn?.fromReminder ?? target.fromReminder ?? false,
  };
  const symptoms = values.symptoms.map((symptom) => ({
    ...symptom,
    id: createId(),
    checkInId: checkIn.id,
  }));
  const photoChanges = {
    biteId: bite.id,
    checkInId: checkIn.id,
    storedPhotos: storedCheckIn?.photos ?? [],
    formPhotos: values.photos,
  };

  await commitWithPhotos(context, photoChanges, () => {
    upsertCheckIn(database, checkIn, symptoms);
    updateDerivedRows(context, bite);
  });
  reconcileNotifications(context);
  return checkIn.id;
}

export async function deleteCheckIn(
  context: ServiceContext,
  { id, biteId }: Pick<CheckIn, 'id' | 'biteId'>,
): Promise<void> {
  const { database } = context;
  const bite = requireBiteDetail(database, biteId);
  const photos = bite.photos.filter((photo) => photo.checkInId === id);

  database.transaction(() => {
    deleteCheckInRow(database, id);
    updateDerivedRows(context, bite);
  });
  await deleteStoredFiles(
    context,
    photos.map((photo) => photo.fileUri),
  );
  reconcileNotifications(context);
}
