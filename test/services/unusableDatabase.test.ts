import { selectJournalRecords } from '@/lib/db/journalRecordQueries';
import { NewerDatabaseError } from '@/lib/db/migrateDatabase';
import { deleteAllData } from '@/lib/services/deleteAllData';
import {
  addSampleRecords,
  createBackupBytes,
  createRecoveryContext,
  flipBit,
  inspectBytes,
  readJournalState,
  restoreBytes,
} from '@/test/support/backupFiles';
import {
  createUnopenedDevice,
  damageHeader,
  damageRootPage,
  setNewerVersion,
} from '@/test/support/damagedDevice';
import { addBite, createDraftPhoto, loadBites } from '@/test/support/journalRecords';
import {
  createTestDevice,
  failNextStatement,
  launchServices,
  listPendingNotifications,
  listPhotoPaths,
} from '@/test/support/testDevice';

const CONFIRMED = { isReplacementConfirmed: true };

/** Holds one bite and one photo more than `backupBytes`. */
let source;
let backupBytes;
let backupState;
let device;

function failOpening(failureCount) {
  const { openDatabase } = device.dependencies;
  const errors = Array(failureCount).fill(new Error('openDatabase exceeded timeoutMs 15000'));
  device.dependencies.openDatabase = (fileName) =>
    errors.length > 0 ? Promise.reject(errors.pop()) : openDatabase(fileName);
}

beforeAll(async () => {
  source = await createTestDevice();
  await addSampleRecords(source);
  backupBytes = await createBackupBytes(source);
  backupState = await readJournalState(source);
  await addBite(source, { photos: [createDraftPhoto(source)] });
});

describe.each([
  ['header', damageHeader],
  ['table', (intactDevice) => damageRootPage(intactDevice, 'check_in')],
])('a database with a damaged %s', (_, damageDatabase) => {
  beforeEach(async () => {
    device = await createUnopenedDevice(source, damageDatabase(source));
  });

  it('is announced as a replacement by the preview', async () => {
    expect(await inspectBytes(device, backupBytes)).toMatchObject({ isReplacement: true });
  });

  it('is not replaced without confirmation', async () => {
    await expect(restoreBytes(device, backupBytes)).rejects.toThrow('isReplacementConfirmed');

    expect(() => device.sqlite.exec('select * from check_in')).toThrow(/not a database|malformed/);
  });

  it("is replaced by exactly the backup's journal after confirmation", async () => {
    await restoreBytes(device, backupBytes, CONFIRMED);

    expect(await readJournalState(device)).toEqual(backupState);
  });

  it('gets its notifications back', async () => {
    await restoreBytes(device, backupBytes, CONFIRMED);

    expect(await listPendingNotifications(device)).not.toEqual([]);
  });

  it('supplies a photo whose copy in the backup is damaged', async () => {
    await restoreBytes(device, flipBit(backupBytes, 'rash photo'), CONFIRMED);

    expect(await readJournalState(device)).toEqual(backupState);
  });

  it('leaves no staging file when the restore fails', async () => {
    failNextStatement(device, 'insert into "photo"');

    await expect(restoreBytes(device, backupBytes, CONFIRMED)).rejects.toThrow('full');

    expect(await device.context.databaseFiles.hasFile('staging.db')).toBe(false);
  });
});

describe('a database with a damaged index', () => {
  it('keeps the records that the backup lacks when it is replaced', async () => {
    device = await createUnopenedDevice(source, damageRootPage(source, 'bite_bitten_at'));

    await restoreBytes(device, backupBytes, CONFIRMED);

    expect(selectJournalRecords(device.context.database)).toEqual(
      selectJournalRecords(source.context.database),
    );
  });
});

describe('an intact database that fails to open for a while', () => {
  beforeEach(async () => {
    device = await createUnopenedDevice(source, source.sqlite.export());
  });

  it('is merged, not replaced, when it opens after the preview', async () => {
    failOpening(1);
    await inspectBytes(device, backupBytes);

    await restoreBytes(device, backupBytes, CONFIRMED);

    expect(await readJournalState(device)).toEqual(await readJournalState(source));
  });

  it('is kept when it opens just before its replacement', async () => {
    failOpening(1);

    await expect(restoreBytes(device, backupBytes, CONFIRMED)).rejects.toThrow('became usable');

    expect(await readJournalState(device)).toEqual(await readJournalState(source));
  });
});

describe('a database of a newer version', () => {
  it.each([0, 1])('is not replaced after %i failures to open it', async (failureCount) => {
    device = await createUnopenedDevice(source, setNewerVersion(source));
    failOpening(failureCount);

    await expect(restoreBytes(device, backupBytes, CONFIRMED)).rejects.toThrow(NewerDatabaseError);

    expect(Buffer.from(setNewerVersion(source)).equals(device.sqlite.export())).toBe(true);
  });
});

describe.each([
  ['a damaged header', damageHeader],
  ['a damaged index', (intactDevice) => damageRootPage(intactDevice, 'bite_bitten_at')],
  ['a newer version', setNewerVersion],
])('deleteAllData on a database with %s', (_, createBytes) => {
  beforeEach(async () => {
    device = await createUnopenedDevice(source, createBytes(source));
    await deleteAllData(createRecoveryContext(device));
  });

  it('leaves an empty journal that opens', async () => {
    await launchServices(device);

    expect(loadBites(device)).toEqual([]);
  });

  it('deletes the photos', async () => {
    expect(await listPhotoPaths(device)).toEqual([]);
  });
});
