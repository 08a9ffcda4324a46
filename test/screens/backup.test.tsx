import { screen } from '@testing-library/react-native';

import { addSampleRecords, createBackupBytes, selectDocument } from '@/test/support/backupFiles';
import { loadBites } from '@/test/support/journalRecords';
import { advanceTimers, navigateBack, renderApp } from '@/test/support/renderApp';
import {
  createTestDevice,
  failNextStatement,
  listCacheFiles,
  listPhotoPaths,
} from '@/test/support/testDevice';
import { doubleTapButton, pressButton } from '@/test/support/userActions';

const FILE_DELAY_MS = 1000;

let sourceDevice;

function delayMethod(storage, methodName) {
  const method = storage[methodName];
  storage[methodName] = async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, FILE_DELAY_MS));
    return method(...parameters);
  };
}

beforeEach(async () => {
  sourceDevice = await createTestDevice();
  await addSampleRecords(sourceDevice);
});

describe('Save a backup', () => {
  beforeEach(() => renderApp({ device: sourceDevice, initialUrl: '/data/backup' }));

  it('says that the file is not encrypted', () => {
    expect(screen.getByText('The file is not encrypted')).toBeOnTheScreen();
  });

  it('shares one zip after a double tap', async () => {
    await doubleTapButton('Save backup file');

    expect(sourceDevice.sharedFiles).toEqual([
      { uri: expect.stringMatching(/\.zip$/), mimeType: 'application/zip' },
    ]);
  });

  it('shows its progress', async () => {
    delayMethod(sourceDevice.dependencies.photoStorage, 'readFile');

    await pressButton('Save backup file');
    await advanceTimers(FILE_DELAY_MS);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 33 });
  });

  it('reports a photo that it left out', async () => {
    await sourceDevice.dependencies.photoStorage.deleteFile(
      (await listPhotoPaths(sourceDevice))[0],
    );

    await pressButton('Save backup file');

    expect(screen.getByRole('alert')).toHaveTextContent(/^1 photo could not be read/);
  });

  it('reports a failure of the share sheet', async () => {
    jest
      .spyOn(sourceDevice.dependencies.fileSharer, 'shareFile')
      .mockRejectedValue(new Error('EIO'));

    await pressButton('Save backup file');

    expect(screen.getByRole('alert')).toHaveTextContent(/^The backup could not be saved/);
  });
});

describe('Save a backup without bites', () => {
  it('explains that there is nothing to save', async () => {
    await renderApp({ initialUrl: '/data/backup' });

    expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  let backupBytes;
  let device;

  function pickBytes(bytes, buttonName = 'Choose backup file') {
    selectDocument(device, bytes);
    return pressButton(buttonName);
  }

  beforeEach(async () => {
    backupBytes = await createBackupBytes(sourceDevice);
    device = await createTestDevice();
    device.dependencies.notificationScheduler.permission.status = 'requestable';
    await renderApp({ device, initialUrl: '/data/restore' });
  });

  it('lists the bites of the picked file', async () => {
    await pickBytes(backupBytes);

    expect(screen.getByText('Behind the left knee · Mia')).toBeOnTheScreen();
  });

  it('reports the added bites after a double tap', async () => {
    await pickBytes(backupBytes);

    await doubleTapButton('Restore 2 bites');

    expect(screen.getByText('2 bites restored')).toBeOnTheScreen();
  });

  it('offers to allow notifications on a new phone', async () => {
    await pickBytes(backupBytes);

    await pressButton('Restore 2 bites');

    expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
  });

  it('stays at the start when the picker is cancelled', async () => {
    await pressButton('Choose backup file');

    expect(screen.getByText('Bring your journal back')).toBeOnTheScreen();
  });

  it('names the fault of an invalid file', async () => {
    await pickBytes(backupBytes.subarray(0, 100));

    expect(screen.getByText('The file is incomplete')).toBeOnTheScreen();
  });

  it('accepts a valid file after an invalid one', async () => {
    await pickBytes(Buffer.from('notes'));

    await pickBytes(backupBytes, 'Choose another file');

    expect(screen.getByRole('button', { name: 'Restore 2 bites' })).toBeOnTheScreen();
  });

  it('says that nothing was restored when a write fails', async () => {
    await pickBytes(backupBytes);
    failNextStatement(device, 'insert into "bite"');

    await pressButton('Restore 2 bites');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing was restored/);
  });

  it('deletes the picked copy when the user leaves', async () => {
    await pickBytes(backupBytes);

    await navigateBack();

    expect(listCacheFiles(device)).toEqual([]);
  });

  it('adds nothing when the user leaves while it runs', async () => {
    delayMethod(device.dependencies.photoStorage, 'writeFile');
    await pickBytes(backupBytes);
    await pressButton('Restore 2 bites');

    await navigateBack();
    await advanceTimers(4 * FILE_DELAY_MS);

    expect([...loadBites(device), ...(await listPhotoPaths(device))]).toEqual([]);
  });
});
