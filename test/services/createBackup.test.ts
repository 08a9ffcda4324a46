import { rmSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';

import { unzipSync } from 'fflate';

import { createBackup } from '@/lib/services/createBackup';
import { addSampleRecords, createBackupBytes, restoreBytes } from '@/test/support/backupFiles';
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
  it('names the file after the local date', async () => {
    device.now = new Date('2027-06-11T00:30');

    const { uri } = await createBackup(device.context);

    expect(basename(uri)).toBe('tickmark-backup-2027-06-11.zip');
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
