import { writeFileSync } from 'node:fs';

import { selectDefaultPersonName, selectPersons } from '@/lib/db/personQueries';
import { selectSettings } from '@/lib/db/settingQueries';
import { deleteBite } from '@/lib/services/bites';
import { deleteAllData } from '@/lib/services/deleteAllData';
import { inspectBackup } from '@/lib/services/restoreBackup';
import { updateSettings } from '@/lib/services/settings';
import {
  addSampleRecords,
  createBackupBytes,
  readJournalState,
  restoreBytes,
  selectDocument,
} from '@/test/support/backupFiles';
import { addBite, editBite, loadBite, loadBites, addPerson } from '@/test/support/journalRecords';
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

beforeEach(async () => {
  device = await createTestDevice();
  newDevice = await createTestDevice();
  biteId = await addSampleRecords(device);
});

describe('inspectBackup', () => {
  it('counts the content and lists the bites that the journal lacks', async () => {
    const uri = selectDocument(device, await createBackupBytes(device));
    await deleteBite(device.context, biteId);

    expect(await inspectBackup(device.context, uri)).toMatchObject({
      createdAt: device.now.toISOString(),
      biteCount: 2,
      checkInCount: 2,
      photoCount: 3,
      missingBites: [
        {
          id: biteId,
          bittenAt: '2027-06-08T07:00:00.000Z',
          bodySite: 'knee-back',
          personName: 'Mia',
        },
      ],
      willRestoreSettings: false,
    });
  });

  it('changes nothing', async () => {
    const expectedState = await readJournalState(newDevice);
    const uri = selectDocument(newDevice, await createBackupBytes(device));

    await inspectBackup(newDevice.context, uri);

    expect(await readJournalState(newDevice)).toEqual(expectedState);
  });
});

describe('restoreBackup', () => {
  it('gives equal records and photo bytes when run twice after deleting all data', async () => {
    const expectedState = await readJournalState(device);
    const bytes = await createBackupBytes(device);
    await deleteAllData(device.context);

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

  it('returns the number of added bites', async () => {
    const bytes = await createBackupBytes(device);
    await deleteBite(device.context, biteId);

    expect(await restoreBytes(device, bytes)).toBe(1);
  });

  it('keeps a bite that was edited after the backup', async () => {
    const bytes = await createBackupBytes(device);
    await editBite(device, biteId, { note: 'Newer note', personName: 'Lena', photos: [] });
    const expectedState = await readJournalState(device);

    await restoreBytes(device, bytes);

    expect(await readJournalState(device)).toEqual(expectedState);
  });

  it('merges a person with the stored person of the same name', async () => {
    await addBite(newDevice, { personName: 'MIA' });
    const [storedPerson] = selectPersons(newDevice.context.database);

    await restoreBytes(newDevice, await createBackupBytes(device));

    expect(loadBite(newDevice, biteId).personId).toBe(storedPerson.id);
    expect(selectPersons(newDevice.context.database)).toEqual([storedPerson]);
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
