// The real services on the real file adapters, down to expo-file-system's in-memory native module.
import { createHash } from 'node:crypto';

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { databaseFiles } from '@/lib/adapters/databaseFiles';
import { directoryPicker } from '@/lib/adapters/directoryPicker';
import { documentPicker } from '@/lib/adapters/documentPicker';
import { closeDatabase, openDatabase } from '@/lib/adapters/openDatabase';
import { photoStorage } from '@/lib/adapters/photoStorage';
import { temporaryStorage } from '@/lib/adapters/temporaryStorage';
import { deleteBite } from '@/lib/services/bites';
import { createBackup, saveBackupToDirectory } from '@/lib/services/createBackup';
import { deleteAllData } from '@/lib/services/deleteAllData';
import { waitForReconciliation } from '@/lib/services/notifications';
import { restoreBackup } from '@/lib/services/restoreBackup';
import {
  addSampleRecords,
  createBackupBytes,
  createRecoveryContext,
  restoreBytes,
} from '@/test/support/backupFiles';
import { openFakeConnection } from '@/test/support/fakeSqliteConnection';
import { loadBites } from '@/test/support/journalRecords';
import { createTestDevice } from '@/test/support/testDevice';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const ADAPTERS = { databaseFiles, openDatabase, photoStorage, temporaryStorage };
const BACKUP_NAME = 'tickmark-backup-2027-06-10-120000.zip';
const { pickedDirectoryUri, pickedDocumentUri, cancellationCode } = Platform.select({
  ios: {
    pickedDirectoryUri: 'file:///mock/File%20Provider/Backups/',
    pickedDocumentUri: 'file:///mock/tmp/Inbox/backup.zip',
    cancellationCode: 'ERR_FILE_PICKING_CANCELLED',
  },
  android: {
    pickedDirectoryUri: 'content://documents/tree/primary%3ABackups/',
    pickedDocumentUri: 'file:///mock/cache/DocumentPicker/backup.zip',
    cancellationCode: 'ERR_PICKER_CANCELLED',
  },
});

const nativeFile = Object.getPrototypeOf(File.prototype);
const journalDirectory = new Directory(Paths.document, 'journal');
const pickedDirectory = new Directory(pickedDirectoryUri);

let source;
let biteId;
let backupBytes;
let device;

function writeFile(file, content) {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
}

function listFileNames(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof File ? entry.name : listFileNames(entry)));
}

/** The package's mock derives `md5` from the URI. */
function computeMd5() {
  return createHash('md5').update(this.bytesSync()).digest('hex');
}

async function pickAndRestore(options) {
  writeFile(new File(pickedDocumentUri), backupBytes);
  return restoreBackup(createRecoveryContext(device), await documentPicker.pickDocument(), options);
}

async function pickAndSave() {
  return saveBackupToDirectory(device.context, await directoryPicker.pickDirectory());
}

beforeAll(async () => {
  source = await createTestDevice();
  biteId = await addSampleRecords(source);
  backupBytes = await createBackupBytes(source);
});

beforeEach(() => {
  [Paths.cache, Paths.document, pickedDirectory].forEach((directory) =>
    directory.create({ intermediates: true, overwrite: true }),
  );
  openDatabaseAsync.mockImplementation(openFakeConnection);
  jest.spyOn(nativeFile, 'md5', 'get').mockImplementation(computeMd5);
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(pickedDirectory);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: pickedDocumentUri }] });
  const dependencies = { ...source.dependencies, ...ADAPTERS };
  device = { dependencies, context: { ...dependencies, language: 'en', t: source.context.t } };
});

afterEach(async () => {
  await waitForReconciliation();
  await closeDatabase('tickmark.db');
});

describe('restoring a picked document', () => {
  it('writes its records', async () => {
    await pickAndRestore();

    expect(loadBites(device)).toEqual(loadBites(source));
  });

  it('writes its photos', async () => {
    const [{ fileUri }] = loadBites(source)[0].photos;

    await pickAndRestore();

    expect(await new File(Paths.document, fileUri).bytes()).toEqual(
      await source.context.photoStorage.readFile(fileUri),
    );
  });
});

describe('saving to a picked directory', () => {
  beforeEach(() => pickAndRestore());

  it('writes a backup that restores', async () => {
    const newDevice = await createTestDevice();

    await pickAndSave();
    await restoreBytes(newDevice, await pickedDirectory.list()[0].bytes());

    expect(loadBites(newDevice)).toEqual(loadBites(source));
  });

  it('keeps an existing file of the same name', async () => {
    const earlierFile = new File(pickedDirectory, BACKUP_NAME);
    writeFile(earlierFile, 'earlier backup');

    await expect(pickAndSave()).rejects.toThrow('already exists');

    expect(await earlierFile.text()).toBe('earlier backup');
  });

  it('rejects when the files cannot be read back', async () => {
    jest.spyOn(nativeFile, 'md5', 'get').mockReturnValue(null);

    await expect(pickAndSave()).rejects.toThrow('expectedMd5');
  });

  it('removes an incomplete copy, but no other new file', async () => {
    jest.spyOn(nativeFile, 'copy').mockImplementationOnce(async () => {
      writeFile(new File(pickedDirectory, BACKUP_NAME), backupBytes.subarray(0, 100));
      writeFile(new File(pickedDirectory, 'synchronised.txt'), 'text');
    });

    await expect(pickAndSave()).rejects.toThrow('expectedMd5');

    expect(listFileNames(pickedDirectory)).toEqual(['synchronised.txt']);
  });
});

describe('directoryPicker', () => {
  it('returns null on cancellation', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(
      Object.assign(new Error('cancelled'), { code: cancellationCode }),
    );

    expect(await directoryPicker.pickDirectory()).toBeNull();
  });

  it('rejects on any other error', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error('no activity'));

    await expect(directoryPicker.pickDirectory()).rejects.toThrow('no activity');
  });
});

describe('file deletion', () => {
  beforeEach(() => pickAndRestore());

  it('removes the images of a deleted bite', async () => {
    await deleteBite(device.context, biteId);

    expect(listFileNames(journalDirectory)).toEqual(['tickmark.db']);
  });

  it('leaves only the emptied database after Delete all data', async () => {
    await createBackup(device.context);

    await deleteAllData(createRecoveryContext(device));

    expect([Paths.document, Paths.cache].flatMap(listFileNames)).toEqual(['tickmark.db']);
  });

  it('keeps a backup in the picked directory after Delete all data', async () => {
    await pickAndSave();

    await deleteAllData(createRecoveryContext(device));

    expect(listFileNames(pickedDirectory)).toEqual([BACKUP_NAME]);
  });
});

describe('a damaged database file with a rollback journal', () => {
  beforeEach(() => {
    writeFile(new File(journalDirectory, 'tickmark.db'), 'damaged'.repeat(1000));
    writeFile(new File(journalDirectory, 'tickmark.db-journal'), 'pages');
    writeFile(new File(journalDirectory, 'photos/earlier.jpg'), 'photo');
  });

  it('is replaced by a confirmed restore', async () => {
    await pickAndRestore({ isReplacementConfirmed: true });

    expect(loadBites(device)).toEqual(loadBites(source));
  });

  it('leaves no file beside its replacement', async () => {
    await pickAndRestore({ isReplacementConfirmed: true });

    expect(
      journalDirectory
        .list()
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['photos', 'tickmark.db']);
  });

  it('is deleted by Delete all data, which keeps the journal directory', async () => {
    await deleteAllData(createRecoveryContext(device));

    expect(listFileNames(journalDirectory)).toEqual([]);
  });
});
