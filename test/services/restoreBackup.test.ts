import { rmSync, truncateSync, writeFileSync } from 'node:fs';

import { selectDefaultPersonName } from '@/lib/db/personQueries';
import { selectSettings } from '@/lib/db/settingQueries';
import { deleteBite } from '@/lib/services/bites';
import { deleteAllData } from '@/lib/services/deleteAllData';
import { updateSettings } from '@/lib/services/settings';
import {
  addSampleRecords,
  createBackupBytes,
  createRecoveryContext,
  flipBit,
  inspectBytes,
  readJournalState,
  repackArchive,
  restoreBytes,
  transferBackup,
} from '@/test/support/backupFiles';
import {
  addBite,
  addCheckIn,
  createDraftPhoto,
  createDraftPhotos,
  editBite,
  loadBite,
  loadBites,
  addPerson,
} from '@/test/support/journalRecords';
import {
  createTestDevice,
  failNextStatement,
  listPendingNotifications,
} from '@/test/support/testDevice';

let device;
let newDevice;
let biteId;

function failSecondWrite() {
  const { photoStorage } = newDevice.context;
  const { writeFile } = photoStorage;
  jest
    .spyOn(photoStorage, 'writeFile')
    .mockImplementationOnce(writeFile)
    .mockRejectedValueOnce(new Error('disk is full'));
}

async function addBitesWithFivePhotos(targetDevice, biteCount) {
  for (let biteIndex = 0; biteIndex < biteCount; biteIndex += 1) {
    await addBite(targetDevice, { photos: createDraftPhotos(targetDevice, 5) });
  }
}

function omitEntry(bytes, entryName) {
  return repackArchive(bytes, (files) =>
    Object.fromEntries(Object.entries(files).filter(([name]) => name !== entryName)),
  );
}

beforeEach(async () => {
  device = await createTestDevice();
  newDevice = await createTestDevice();
  biteId = await addSampleRecords(device);
});

describe('inspectBackup', () => {
  it('lists the bites that the journal lacks', async () => {
    const bytes = await createBackupBytes(device);
    await deleteBite(device.context, biteId);

    expect((await inspectBytes(device, bytes)).addedBites).toMatchObject([
      {
        id: biteId,
        time: { at: '2027-06-08T07:00:00.000Z' },
        bodySite: 'knee-back',
        personName: 'Mia',
      },
    ]);
  });

  it('changes nothing', async () => {
    const expectedState = await readJournalState(newDevice);

    await inspectBytes(newDevice, await createBackupBytes(device));

    expect(await readJournalState(newDevice)).toEqual(expectedState);
  });
});

describe('when the other phone adds a 7 cm rash to a shared bite, and a new bite', () => {
  let summary;

  beforeEach(async () => {
    await transferBackup(device, newDevice);
    device.now = newDevice.now = new Date('2027-06-12T12:00');
    await addBite(device, { personName: 'Mia', bodySite: 'arm' });
    await addCheckIn(newDevice, biteId, { at: new Date('2027-06-11T12:00') });
    await addCheckIn(device, biteId, {
      severities: { expanding_rash: 1 },
      rashDiameter: '7',
      photos: [createDraftPhoto(device)],
    });
    await editBite(device, biteId, { note: 'Growing' });
    summary = await transferBackup(device, newDevice);
  });

  it('adds the rash', () => {
    expect(loadBite(newDevice, biteId).checkIns.at(-1).symptoms).toMatchObject([
      { code: 'expanding_rash', rashDiameterCm: 7 },
    ]);
  });

  it('makes the bite red', () => {
    expect(loadBite(newDevice, biteId).currentLevel).toBe('red');
  });

  it('counts the records of the resulting journal, and a check-in of two bites once', () => {
    expect(summary.counts).toEqual({
      persons: { added: 0, updated: 0, unchanged: 1 },
      bites: { added: 1, updated: 1, unchanged: 1 },
      checkIns: { added: 1, updated: 0, unchanged: 3 },
      doctorVisits: { added: 0, updated: 0, unchanged: 1 },
      photos: { added: 1, updated: 0, unchanged: 2 },
      analyses: { added: 0, updated: 0, unchanged: 1 },
    });
  });
});

describe.each([
  ['has a flipped bit', (bytes) => flipBit(bytes, 'photo 0')],
  ['is missing from the zip', (bytes, photoId) => omitEntry(bytes, `photos/${photoId}.jpg`)],
  [
    'is not a JPEG',
    (bytes, photoId) =>
      repackArchive(bytes, (files) => ({ ...files, [`photos/${photoId}.jpg`]: new Uint8Array(9) })),
  ],
])('when one of 200 photos %s', (_, damagePhoto) => {
  let targetDevice;
  let damagedPhoto;
  let summary;

  beforeAll(async () => {
    const sourceDevice = await createTestDevice();
    targetDevice = await createTestDevice();
    await addBitesWithFivePhotos(sourceDevice, 40);
    [damagedPhoto] = loadBites(sourceDevice)[0].photos;
    summary = await restoreBytes(
      targetDevice,
      damagePhoto(await createBackupBytes(sourceDevice), damagedPhoto.id),
    );
  });

  it('restores every bite', () => {
    expect(loadBites(targetDevice)).toHaveLength(40);
  });

  it('restores 199 photos', () => {
    expect(loadBites(targetDevice).flatMap(({ photos }) => photos)).toHaveLength(199);
  });

  it('names the lost photo', () => {
    expect(summary.lostImages).toMatchObject([
      { id: damagedPhoto.id, bodySite: 'leg', time: { at: damagedPhoto.takenAt } },
    ]);
  });
});

describe('a damaged image in the backup', () => {
  it('does not cost an analysis its result', async () => {
    await restoreBytes(newDevice, flipBit(await createBackupBytes(device), 'analysed crop'));

    expect(loadBite(newDevice, biteId).analyses).toEqual(loadBite(device, biteId).analyses);
  });

  it('is named when it belongs to an analysis', async () => {
    const bytes = flipBit(await createBackupBytes(device), 'analysed crop');

    expect((await restoreBytes(newDevice, bytes)).lostImages).toMatchObject([
      { id: loadBite(device, biteId).analyses[0].id, personName: 'Mia' },
    ]);
  });

  it('is no loss when the phone has the file', async () => {
    const bytes = flipBit(await createBackupBytes(device), 'rash photo');

    expect((await restoreBytes(device, bytes)).lostImages).toEqual([]);
  });

  it.each(['rash photo', 'analysed crop'])(
    'is added by an intact copy later: %s',
    async (content) => {
      await restoreBytes(newDevice, flipBit(await createBackupBytes(device), content));

      await transferBackup(device, newDevice);

      expect(await readJournalState(newDevice)).toEqual(await readJournalState(device));
    },
  );
});

describe.each([
  ['is missing', (uri) => rmSync(uri)],
  ['is truncated', (uri) => truncateSync(uri, 9)],
])('when the file of a stored photo %s', (_, damageFile) => {
  let summary;

  beforeEach(async () => {
    await transferBackup(device, newDevice);
    damageFile(
      newDevice.context.photoStorage.resolveUri(loadBite(newDevice, biteId).photos[0].fileUri),
    );
    summary = await transferBackup(device, newDevice);
  });

  it('writes the file again', async () => {
    expect(await readJournalState(newDevice)).toEqual(await readJournalState(device));
  });

  it('counts the photo as updated', () => {
    expect(summary.counts.photos).toMatchObject({ added: 0, updated: 1 });
  });
});

describe('restoreBackup', () => {
  it('gives equal records and photo bytes when run twice after deleting all data', async () => {
    const expectedState = await readJournalState(device);
    const bytes = await createBackupBytes(device);
    await deleteAllData(createRecoveryContext(device));

    await restoreBytes(device, bytes);
    await restoreBytes(device, bytes);

    expect(await readJournalState(device)).toEqual(expectedState);
  });

  it('restores a photo whose bytes contain zip signatures', async () => {
    const content = '\xff\xd8\xff PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06 \xff\xd9';
    const [{ fileUri }] = loadBite(device, biteId).photos;
    writeFileSync(device.context.photoStorage.resolveUri(fileUri), content, 'latin1');

    await restoreBytes(newDevice, await createBackupBytes(device));

    expect(Object.values((await readJournalState(newDevice)).files)).toContain(content);
  });

  it('schedules only the notifications that are still in the future', async () => {
    newDevice.now = new Date('2027-07-07T12:00');

    await restoreBytes(newDevice, await createBackupBytes(device));

    expect((await listPendingNotifications(newDevice)).map(({ date }) => date)).toEqual([
      new Date('2027-07-11T19:00'),
      new Date('2027-07-20T19:00'),
    ]);
  });

  it('keeps a bite that was edited after the backup', async () => {
    const bytes = await createBackupBytes(device);
    await editBite(device, biteId, { note: 'Newer note', personName: 'Lena' });
    const expectedState = await readJournalState(device);

    await restoreBytes(device, bytes);

    expect(await readJournalState(device)).toEqual(expectedState);
  });

  it('keeps a photo that the newer version of its bite lacks', async () => {
    await transferBackup(device, newDevice);
    const expectedPhotos = loadBite(newDevice, biteId).photos;
    await editBite(device, biteId, { note: 'Newer note', photos: [] });

    await transferBackup(device, newDevice);

    expect(loadBite(newDevice, biteId).photos).toEqual(expectedPhotos);
  });

  it('keeps the stored files of shared photos when it fails', async () => {
    await transferBackup(device, newDevice);
    await addBite(device, { photos: [createDraftPhoto(device)] });
    const expectedState = await readJournalState(newDevice);
    failNextStatement(newDevice, 'insert into "photo"');

    await expect(transferBackup(device, newDevice)).rejects.toThrow('full');

    expect(await readJournalState(newDevice)).toEqual(expectedState);
  });

  it.each([
    ['the last insert', () => failNextStatement(newDevice, 'insert into "reminder"')],
    ['the second photo', failSecondWrite],
  ])('changes nothing when writing %s fails', async (_, injectFault) => {
    await updateSettings(device.context, { reminderHour: 8 });
    const expectedState = await readJournalState(newDevice);
    injectFault();

    await expect(restoreBytes(newDevice, await createBackupBytes(device))).rejects.toThrow('full');

    expect(await readJournalState(newDevice)).toEqual(expectedState);
  });

  it('succeeds when repeated after a failure', async () => {
    const bytes = await createBackupBytes(device);
    failNextStatement(newDevice, 'insert into "photo"');
    await expect(restoreBytes(newDevice, bytes)).rejects.toThrow();

    await restoreBytes(newDevice, bytes);

    expect(loadBites(newDevice)).toEqual(loadBites(device));
  });
});

describe('the settings in a backup', () => {
  const reminderSettings = { remindersOn: false, reminderHour: 7, reminderMinute: 30 };
  let bytes;

  beforeEach(async () => {
    await updateSettings(device.context, {
      ...reminderSettings,
      crashReportsOn: true,
      notificationPromptAt: device.now.toISOString(),
    });
    addPerson(device, { personName: 'Jonas', isDefault: true });
    bytes = await createBackupBytes(device);
  });

  it('set the reminders of an empty journal', async () => {
    await restoreBytes(newDevice, bytes);

    expect(selectSettings(newDevice.context.database)).toMatchObject(reminderSettings);
  });

  it('set the default person of an empty journal', async () => {
    await restoreBytes(newDevice, bytes);

    expect(selectDefaultPersonName(newDevice.context.database)).toBe('Jonas');
  });

  it('exclude the crash report consent and the state of the permission prompt', async () => {
    await restoreBytes(newDevice, bytes);

    expect(selectSettings(newDevice.context.database)).toMatchObject({
      crashReportsOn: false,
      notificationPromptAt: null,
    });
  });

  it('do not replace those of a journal that has bites', async () => {
    await addBite(newDevice);
    const expectedSettings = selectSettings(newDevice.context.database);

    await restoreBytes(newDevice, bytes);

    expect(selectSettings(newDevice.context.database)).toEqual(expectedSettings);
  });
});
