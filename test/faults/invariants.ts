import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';

import { readFakeImage } from '@/dev/node/fakeImages';
import { selectSettings } from '@/lib/db/settingQueries';
import { getBiteTime } from '@/lib/domain/biteTimes';
import { getWallClock } from '@/lib/domain/recordedTime';
import { loadBites } from '@/test/support/journalRecords';
import { listPendingNotifications, listPhotoPaths } from '@/test/support/testDevice';

const DAY_OFFSETS = [3, 7, 14, 21, 28, 42];

function indexById(records, describeRecord) {
  return Object.fromEntries(
    records.map((record) => [record.groupId ?? record.id, describeRecord(record)]),
  );
}

function readPhotoContents(device, photos) {
  return photos.map(
    ({ fileUri }) => readFakeImage(device.context.photoStorage.resolveUri(fileUri)).content,
  );
}

function expectRecordsMatchModel(device, model, storedBites) {
  const storedRecords = indexById(storedBites, (bite) => ({
    note: bite.note,
    bittenAt: new Date(bite.bittenAt),
    biteDate: lightFormat(getWallClock(getBiteTime(bite)), 'yyyy-MM-dd'),
    currentLevel: bite.currentLevel,
    photoContents: readPhotoContents(
      device,
      bite.photos.filter(({ checkInId }) => checkInId === null),
    ),
    checkIns: indexById(bite.checkIns, ({ at, level, photos }) => [
      new Date(at),
      level,
      readPhotoContents(device, photos),
    ]),
  }));
  const expectedRecords = indexById(
    model.bites,
    ({ note, bittenAt, biteDate, photoContents, checkIns }) => ({
      note,
      bittenAt,
      biteDate,
      currentLevel:
        checkIns
          .filter(({ at }) => at <= device.now)
          .toSorted((first, second) => first.at - second.at)
          .at(-1)?.level ?? 'green',
      photoContents,
      checkIns: indexById(checkIns, (checkIn) => [
        checkIn.at,
        checkIn.level,
        checkIn.photoContents,
      ]),
    }),
  );
  expect(storedRecords).toEqual(expectedRecords);
  expect(selectSettings(device.context.database)).toMatchObject(model.settings);
}

async function expectFilesMatchRows(device, storedBites) {
  const referencedPaths = storedBites.flatMap((bite) => bite.photos.map((photo) => photo.fileUri));
  expect((await listPhotoPaths(device)).sort()).toEqual(referencedPaths.sort());
}

/** Expects a notification for each future reminder day that no check-in has completed. */
async function expectNotificationsMatchRows(device, { settings, bites }, storedBites) {
  const dueDates = bites.flatMap(({ id, biteDate }) => {
    const { reminders } = storedBites.find((bite) => bite.id === id);
    return DAY_OFFSETS.filter(
      (dayOffset) => !reminders.some((row) => row.dayOffset === dayOffset && row.status === 'done'),
    ).map((dayOffset) =>
      set(addDays(parseISO(biteDate), dayOffset), { hours: settings.reminderHour }),
    );
  });
  const pendingDates = (await listPendingNotifications(device)).map(({ date }) => date);

  function listFutureTimes(dates) {
    return dates
      .filter((date) => date > device.now)
      .map((date) => date.toISOString())
      .sort();
  }
  expect(listFutureTimes(pendingDates)).toEqual(
    settings.remindersOn ? [...new Set(listFutureTimes(dueDates))] : [],
  );
}

export async function expectInvariants(device, model) {
  const storedBites = loadBites(device);
  expectRecordsMatchModel(device, model, storedBites);
  await expectFilesMatchRows(device, storedBites);
  await expectNotificationsMatchRows(device, model, storedBites);
}
