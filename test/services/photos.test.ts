import { existsSync, renameSync } from 'node:fs';
import { basename } from 'node:path';

import { createDirectoryPhotoStorage } from '@/dev/node/directoryStorage';
import { readFakeImage } from '@/dev/node/fakeImages';
import { deleteBite } from '@/lib/services/bites';
import { addBitePhoto } from '@/lib/services/photos';
import {
  addBite,
  addCheckIn,
  createDraftPhoto,
  createDraftPhotos,
  editBite,
  loadBite,
} from '@/test/support/journalRecords';
import {
  countRows,
  createTestDevice,
  failNextStatement,
  launchServices,
  listCacheFiles,
  listPhotoPaths,
} from '@/test/support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice('2027-06-10T12:00');
});

async function storePhoto(image) {
  const biteId = await addBite(device, { photos: [createDraftPhoto(device, image)] });
  return loadBite(device, biteId).photos[0];
}

function failSecondImport() {
  const { photoStorage } = device.dependencies;
  const { importFile } = photoStorage;
  jest
    .spyOn(photoStorage, 'importFile')
    .mockImplementationOnce(importFile)
    .mockRejectedValueOnce(new Error('ENOSPC'));
}

describe('storing a photo', () => {
  it.each([
    [
      { width: 4000, height: 3000 },
      { width: 2048, height: 1536 },
    ],
    [
      { width: 3000, height: 4000 },
      { width: 1536, height: 2048 },
    ],
    [
      { width: 800, height: 600 },
      { width: 800, height: 600 },
    ],
  ])('stores %j as %j', async (size, expectedSize) => {
    expect(await storePhoto(size)).toMatchObject(expectedSize);
  });

  it('re-encodes even a small image at quality 0.8', async () => {
    const { fileUri } = await storePhoto({ width: 10, height: 10 });

    expect(readFakeImage(device.context.photoStorage.resolveUri(fileUri)).encoding.quality).toBe(
      0.8,
    );
  });

  it('stores fileUri relative to the document directory', async () => {
    const { id, fileUri } = await storePhoto();

    expect(fileUri).toBe(`journal/photos/${id}.jpg`);
  });

  it('leaves only the draft in the cache', async () => {
    await storePhoto();

    expect(listCacheFiles(device)).toHaveLength(1);
  });

  it('deletes the file of a photo that an edit removes', async () => {
    const { biteId } = await storePhoto();

    await editBite(device, biteId, { photos: [] });

    expect(await listPhotoPaths(device)).toEqual([]);
  });
});

describe.each([
  ['the second photo', failSecondImport],
  ['the transaction', () => failNextStatement(device, 'insert into "photo"')],
])('when %s fails', (_, injectFailure) => {
  let values;

  beforeEach(async () => {
    values = { personName: 'Mia', photos: createDraftPhotos(device, 2) };
    injectFailure();
    await expect(addBite(device, values)).rejects.toThrow();
  });

  it.each(['bite', 'photo', 'reminder', 'person'])('stores no %s row', (tableName) => {
    expect(countRows(device, tableName)).toBe(0);
  });

  it('leaves no file in the photo directory', async () => {
    expect(await listPhotoPaths(device)).toEqual([]);
  });

  it('keeps only the drafts in the cache', () => {
    const draftNames = values.photos.map(({ uri }) => basename(uri));

    expect(listCacheFiles(device).sort()).toEqual(draftNames.sort());
  });

  it('saves the same input on retry', async () => {
    expect(loadBite(device, await addBite(device, values)).photos).toHaveLength(2);
  });
});

describe('after the document directory moves', () => {
  let photo;

  beforeEach(async () => {
    photo = await storePhoto();
    const movedDirectory = `${device.documentDirectory}-moved`;
    renameSync(device.documentDirectory, movedDirectory);
    device.dependencies.photoStorage = createDirectoryPhotoStorage(movedDirectory);
    await launchServices(device);
  });

  it('resolves the photo to an existing file', () => {
    expect(existsSync(device.context.photoStorage.resolveUri(photo.fileUri))).toBe(true);
  });

  it('deletes the photo with its bite', async () => {
    await deleteBite(device.context, photo.biteId);

    expect(await listPhotoPaths(device)).toEqual([]);
  });
});

describe('launch', () => {
  it('deletes only the files that no row refers to', async () => {
    const { fileUri } = await storePhoto();
    await device.context.photoStorage.writeFile(
      'journal/photos/unreferenced.jpg',
      new Uint8Array(1),
    );

    await launchServices(device);

    expect(await listPhotoPaths(device)).toEqual([fileUri]);
  });

  it('deletes no file when the photo rows cannot be read', async () => {
    const { fileUri } = await storePhoto();
    failNextStatement(device, 'select "file_uri"');

    await launchServices(device);

    expect(await listPhotoPaths(device)).toEqual([fileUri]);
  });
});

describe('addBitePhoto', () => {
  it.each([
    [5, 'saved'],
    [6, 'photoLimitReached'],
  ])('with %d stored photos returns %s and leaves six', async (photoCount, expectedOutcome) => {
    const biteId = await addBite(device, { photos: createDraftPhotos(device, photoCount) });

    const outcome = await addBitePhoto(device.context, biteId, createDraftPhoto(device));

    expect(outcome).toBe(expectedOutcome);
    expect(loadBite(device, biteId).photos).toHaveLength(6);
  });

  it('keeps the draft file when the bite is full', async () => {
    const biteId = await addBite(device, { photos: createDraftPhotos(device, 6) });
    const draft = createDraftPhoto(device);

    await addBitePhoto(device.context, biteId, draft);

    expect(existsSync(draft.uri)).toBe(true);
  });

  it('does not count the photos of check-ins', async () => {
    const biteId = await addBite(device, { photos: createDraftPhotos(device, 5) });
    await addCheckIn(device, biteId, { photos: createDraftPhotos(device, 4) });

    expect(await addBitePhoto(device.context, biteId, createDraftPhoto(device))).toBe('saved');
  });
});
