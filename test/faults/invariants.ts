import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { readFakeImage } from '@/dev/node/fakeImages';
import { selectSettings } from '@/lib/db/settingQueries';
import { loadBites } from '@/test/support/journalRecords';
import { listPendingNotifications, listPhotoPaths } from '@/test/support/testDevice';

function indexById(records, describeRecord) {
  return Object.fromEntries(records.map((record) => [record.id, describeRecord(record)]));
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
  const expectedRecords = indexById(model.bites, ({ note, bittenAt, photoContents, checkIns }) => ({
    note,
    bittenAt,
    currentLevel:
      checkIns.toSorted((first, second) => first.at - second.at).at(-1)?.level ?? 'green',
    photoContents,
    checkIns: indexById(checkIns, (checkIn) => [checkIn.at, checkIn.level, checkIn.photoContents]),
  }));
  expect(storedRecords).toEqual(expectedRecords);
  expect(selectSettings(device.context.database)).toMatchObject(model.settings);
}

async function expectFilesMatchRows(device, storedBites) {
  const referencedPaths = storedBites.flatMap((bite) => bite.photos.map((photo) => photo.fileUri));
  expect((await listPhotoPaths(device)).sort()).toEqual(referencedPaths.sort());
}

async function expectNotificationsMatchRows(device, { remindersOn, reminderHour }, storedBites) {
  const futureDueTimes = storedBites
    .flatMap(({ bittenAt, reminders }) =>
      reminders
        .filter(({ status }) => status === 'scheduled')
        .map(({ dayOffset }) => addDays(bittenAt, dayOffset)),
    )
    .map((dueDate) => set(dueDate, { hours: reminderHour, minutes: 0 }).toISOString())
    .filter((dueAt) => dueAt > device.now.toISOString());
  const expectedTimes = remindersOn ? [...new Set(futureDueTimes)].sort() : [];
  expect((await listPendingNotifications(device)).map(({ date }) => date.toISOString())).toEqual(
    expectedTimes,
  );
}

export async function expectInvariants(device, model) {
  const storedBites = loadBites(device);
  expectRecordsMatchModel(device, model, storedBites);
  await expectFilesMatchRows(device, storedBites);
  await expectNotificationsMatchRows(device, model.settings, storedBites);
}
