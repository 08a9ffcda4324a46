import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { unzipSync } from 'fflate';

import { createBackup, saveBackupToDirectory } from '@/lib/services/createBackup';
import {
  addSampleRecords,
  createBackupBytes,
  readJournalState,
  restoreBytes,
  selectDirectory,
  transferBackup,
} from '@/test/support/backupFiles';
import { loadBite } from '@/test/support/journalRecords';
import { createTestDevice, listCacheFiles } from '@/test/support/testDevice';

let device;
let biteId;

function getFirstPhotoUri() {
  return device.context.photoStorage.resolveUri(loadBite(device, biteId).photos[0].fileUri);
}

beforeEach(async () => {
  device = await createTestDevice();
  biteId = await addSampleRecords(device);
  await device.context.temporaryStorage.deleteAllFiles();
});

describe('createBackup', () => {
  it('names the file after the local date and time', async () => {
    device.now = new Date('2027-06-11T00:30');

    const { uri } = await createBackup(device.context);

    expect(basename(uri)).toBe('tickmark-backup-2027-06-11-003000.zip');
  });

  it('writes a zip of the manifest and every image', async () => {
    const { photos, analyses } = loadBite(device, biteId);

    expect(Object.keys(unzipSync(await createBackupBytes(device)))).toEqual([
      ...[...photos, ...analyses].map(({ id }) => `photos/${id}.jpg`),
      'journal.json',
    ]);
  });

  it('reports progress after each image', async () => {
    const onProgress = jest.fn();

    await createBackup(device.context, { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
  });

  describe.each([
    ['is missing', (uri) => rmSync(uri)],
    ['is empty', (uri) => writeFileSync(uri, '')],
  ])('when a photo file %s', (_, corruptFile) => {
    beforeEach(() => corruptFile(getFirstPhotoUri()));

    it('counts it as missing', async () => {
      expect(await createBackup(device.context)).toMatchObject({ missingPhotoCount: 1 });
    });

    it('writes a backup that restores the other photos', async () => {
      const newDevice = await createTestDevice();

      await restoreBytes(newDevice, await createBackupBytes(device));

      expect(loadBite(newDevice, biteId).photos).toEqual(loadBite(device, biteId).photos.slice(1));
    });
  });

  it('keeps the result of an analysis whose image is missing', async () => {
    const { analyses } = loadBite(device, biteId);
    await device.context.photoStorage.deleteFile(analyses[0].imageUri);
    const newDevice = await createTestDevice();

    await transferBackup(device, newDevice);

    expect(loadBite(newDevice, biteId).analyses).toEqual(analyses);
  });

  describe('when a photo exceeds the size that a restore accepts', () => {
    beforeEach(() => writeFileSync(getFirstPhotoUri(), Buffer.alloc(32_000_001, 'ffd8ff', 'hex')));

    it('rejects as oversized', async () => {
      await expect(createBackup(device.context)).rejects.toMatchObject({ code: 'oversized' });
    });

    it('leaves no partial file', async () => {
      await expect(createBackup(device.context)).rejects.toThrow();

      expect(listCacheFiles(device)).toEqual([]);
    });
  });
});

describe('saveBackupToDirectory', () => {
  let directory;

  async function saveBackup() {
    return saveBackupToDirectory(
      device.context,
      await device.context.directoryPicker.pickDirectory(),
    );
  }

  beforeEach(() => {
    directory = selectDirectory(device);
  });

  it('writes a file that restores the whole journal', async () => {
    const { fileName } = await saveBackup();
    const newDevice = await createTestDevice();

    await restoreBytes(newDevice, readFileSync(join(directory, fileName)));

    expect(await readJournalState(newDevice)).toEqual(await readJournalState(device));
  });

  it('keeps an earlier backup of the same day', async () => {
    await saveBackup();
    device.now = new Date('2027-06-10T12:00:05');

    await saveBackup();

    expect(readdirSync(directory)).toHaveLength(2);
  });

  it('keeps a file that was shared before', async () => {
    const { uri } = await createBackup(device.context);
    device.now = new Date('2027-06-10T12:00:05');

    await saveBackup();

    expect(existsSync(uri)).toBe(true);
  });

  it('leaves no file in the cache', async () => {
    await saveBackup();

    expect(listCacheFiles(device)).toEqual([]);
  });

  it('leaves no file in the cache when the copy fails', async () => {
    rmSync(directory, { recursive: true });

    await expect(saveBackup()).rejects.toThrow('ENOENT');

    expect(listCacheFiles(device)).toEqual([]);
  });

  it('copies nothing when the written archive cannot be opened', async () => {
    const { temporaryStorage } = device.context;
    const file = temporaryStorage.createExportFile('empty.zip');
    temporaryStorage.createExportFile = () => ({ ...file, appendBytes: jest.fn() });

    await expect(saveBackup()).rejects.toThrow('too small for a zip');

    expect(readdirSync(directory)).toEqual([]);
  });
});
