import { createBackup } from '@/lib/services/createBackup';
import { deleteAllData, PartialDeletionError } from '@/lib/services/deleteAllData';
import {
  addSampleRecords,
  createRecoveryContext,
  readJournalState,
  SAMPLE_NOTE,
} from '@/test/support/backupFiles';
import { createImageFile, addPerson } from '@/test/support/journalRecords';
import {
  countRows,
  createTestDevice,
  failNextStatement,
  listCacheFiles,
  listPendingNotifications,
  listPhotoPaths,
} from '@/test/support/testDevice';

let device;

function listPopulatedTables() {
  const [{ values }] = device.sqlite.exec("select name from sqlite_master where type = 'table'");
  return values.flat().filter((tableName) => countRows(device, tableName) > 0);
}

function readDatabaseFile() {
  return Buffer.from(device.sqlite.export());
}

beforeEach(async () => {
  device = await createTestDevice();
  await addSampleRecords(device);
  addPerson(device, { personName: 'Jonas', isDefault: true });
  device.context.notificationScheduler.deliverNotification(
    (await listPendingNotifications(device))[0].id,
  );
});

describe('deleteAllData', () => {
  it('empties every table', async () => {
    expect(listPopulatedTables()).toHaveLength(9);

    await deleteAllData(createRecoveryContext(device));

    expect(listPopulatedTables()).toEqual([]);
  });

  it.each([SAMPLE_NOTE, 'Jonas', 'Dizziness'])(
    'removes %j from the bytes of the database file',
    async (text) => {
      expect(readDatabaseFile().includes(text)).toBe(true);

      await deleteAllData(createRecoveryContext(device));

      expect(readDatabaseFile().includes(text)).toBe(false);
    },
  );

  it('removes cached images and exports', async () => {
    createImageFile(device);
    await createBackup(device.context);

    await deleteAllData(createRecoveryContext(device));

    expect(listCacheFiles(device)).toEqual([]);
  });

  it('dismisses delivered notifications', async () => {
    await deleteAllData(createRecoveryContext(device));

    expect(await device.context.notificationScheduler.listDeliveredIds()).toEqual([]);
  });

  it('deletes nothing when the transaction fails', async () => {
    const expectedState = await readJournalState(device);
    failNextStatement(device, 'delete from "setting"');

    await expect(deleteAllData(createRecoveryContext(device))).rejects.toThrow('disk is full');

    expect(await readJournalState(device)).toEqual(expectedState);
  });

  it.each([
    ['photoStorage', 'listPaths'],
    ['photoStorage', 'deleteFile'],
    ['temporaryStorage', 'deleteAllFiles'],
    ['notificationScheduler', 'cancelAllNotifications'],
    ['notificationScheduler', 'dismissNotification'],
  ])('reports a partial deletion when %s.%s fails', async (adapterName, methodName) => {
    jest.spyOn(device.context[adapterName], methodName).mockRejectedValue(new Error('EIO'));

    await expect(deleteAllData(createRecoveryContext(device))).rejects.toThrow(
      PartialDeletionError,
    );
  });

  it('reports a partial deletion when the vacuum fails', async () => {
    failNextStatement(device, 'vacuum');

    await expect(deleteAllData(createRecoveryContext(device))).rejects.toThrow(
      PartialDeletionError,
    );
  });

  describe('when one photo cannot be deleted', () => {
    beforeEach(async () => {
      jest.spyOn(device.context.photoStorage, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
      await expect(deleteAllData(createRecoveryContext(device))).rejects.toThrow(
        PartialDeletionError,
      );
    });

    it('deletes the other photos', async () => {
      expect(await listPhotoPaths(device)).toHaveLength(1);
    });

    it('cancels the notifications', async () => {
      expect(await listPendingNotifications(device)).toEqual([]);
    });

    it('deletes it on a retry', async () => {
      await deleteAllData(createRecoveryContext(device));

      expect(await listPhotoPaths(device)).toEqual([]);
    });
  });
});
