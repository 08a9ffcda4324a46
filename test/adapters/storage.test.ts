// jest-expo backs expo-file-system with the in-memory native module that the package ships.
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { photoStorage } from '@/lib/adapters/photoStorage';
import { temporaryStorage } from '@/lib/adapters/temporaryStorage';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const BYTES = Uint8Array.of(1, 2, 3, 4);
const PHOTO_PATH = 'journal/photos/photo-1.jpg';

function createFile(directory, path) {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  file.write(BYTES);
  return file;
}

beforeEach(() => {
  jest.clearAllMocks();
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
});

describe('photoStorage', () => {
  it('imports a file before the photo directory exists', async () => {
    await photoStorage.importFile(createFile(Paths.cache, 'Camera/a.jpg').uri, PHOTO_PATH);

    expect(await photoStorage.readFile(PHOTO_PATH)).toEqual(BYTES);
  });

  it('leaves no temporary file after an import', async () => {
    const capture = createFile(Paths.cache, 'Camera/a.jpg');

    await photoStorage.importFile(capture.uri, PHOTO_PATH);

    expect(capture.exists).toBe(false);
  });

  it('lists photos by relative path, without the database', async () => {
    createFile(Paths.document, 'journal/tickmark.db');
    await photoStorage.writeFile(PHOTO_PATH, BYTES);

    expect(await photoStorage.listPaths()).toEqual([PHOTO_PATH]);
  });

  it('lists nothing before the photo directory exists', async () => {
    expect(await photoStorage.listPaths()).toEqual([]);
  });

  it('deletes a photo', async () => {
    const photo = createFile(Paths.document, PHOTO_PATH);

    await photoStorage.deleteFile(PHOTO_PATH);

    expect(photo.exists).toBe(false);
  });

  it('resolves when the photo to delete is missing', async () => {
    await expect(photoStorage.deleteFile(PHOTO_PATH)).resolves.toBeUndefined();
  });

  it('reports a synchronous write error as a rejection', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    await expect(photoStorage.writeFile(PHOTO_PATH, BYTES)).rejects.toThrow('ENOSPC');
  });

  it('resolves a path against the document directory', () => {
    expect(photoStorage.resolveUri(PHOTO_PATH)).toBe(`${Paths.document.uri}${PHOTO_PATH}`);
  });
});

describe('temporaryStorage', () => {
  it('reads a file as base64', async () => {
    const { uri } = createFile(Paths.cache, 'ImageManipulator/a.jpg');

    expect(await temporaryStorage.readBase64(uri)).toBe('AQIDBA==');
  });

  it('reads a range at the end of a file', async () => {
    const reader = temporaryStorage.openReader(createFile(Paths.cache, 'DocumentPicker/a.zip').uri);

    expect(await reader.readRange(reader.byteLength - 2, 2)).toEqual(Uint8Array.of(3, 4));
  });

  it('replaces an earlier export with the appended chunks', async () => {
    createFile(Paths.cache, 'Exports/backup.zip');

    const writer = temporaryStorage.createExportFile('backup.zip');
    writer.appendBytes(Uint8Array.of(8));
    writer.appendBytes(Uint8Array.of(9));

    expect(await temporaryStorage.readFile(writer.closeFile())).toEqual(Uint8Array.of(8, 9));
  });

  it('gives a moved export the requested name', async () => {
    const { uri } = createFile(Paths.cache, 'Print/3f2a.pdf');

    const exportFile = new File(await temporaryStorage.moveToExports(uri, 'report.pdf'));

    expect(exportFile).toMatchObject({ name: 'report.pdf', exists: true });
  });

  it('deletes exports but no unsaved capture', async () => {
    const report = createFile(Paths.cache, 'Exports/report.pdf');
    const capture = createFile(Paths.cache, 'Camera/a.jpg');

    await temporaryStorage.deleteExports();

    expect([report.exists, capture.exists]).toEqual([false, true]);
  });

  it('deletes a cached file', async () => {
    const capture = createFile(Paths.cache, 'Camera/a.jpg');

    await temporaryStorage.deleteFile(capture.uri);

    expect(capture.exists).toBe(false);
  });

  it.each([`${Paths.document.uri}${PHOTO_PATH}`, `${Paths.cache.uri}../document/${PHOTO_PATH}`])(
    'keeps %s, which is outside the cache',
    async (uri) => {
      const photo = createFile(Paths.document, PHOTO_PATH);

      await temporaryStorage.deleteFile(uri);

      expect(photo.exists).toBe(true);
    },
  );
});

describe('temporaryStorage.deleteAllFiles', () => {
  it.each(['Camera', 'DocumentPicker', 'Exports', 'ImageManipulator', 'ImagePicker', 'Print'])(
    'empties the %s directory',
    async (directoryName) => {
      const file = createFile(Paths.cache, `${directoryName}/file`);

      await temporaryStorage.deleteAllFiles();

      expect(file.exists).toBe(false);
    },
  );

  it('keeps the cached copy of the model', async () => {
    const model = createFile(Paths.cache, 'ExponentAsset-3f2a.tflite');

    await temporaryStorage.deleteAllFiles();

    expect(model.exists).toBe(true);
  });

  it('clears both expo-image caches', async () => {
    await temporaryStorage.deleteAllFiles();

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});
