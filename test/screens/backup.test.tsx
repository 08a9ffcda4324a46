import { readdirSync, rmSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import {
  addSampleRecords,
  createBackupBytes,
  flipBit,
  selectDirectory,
  selectDocument,
  transferBackup,
} from '@/test/support/backupFiles';
import {
  addBite,
  addCheckIn,
  createDraftPhotos,
  editBite,
  loadBites,
} from '@/test/support/journalRecords';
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
let biteId;

function delayMethod(storage, methodName) {
  const method = storage[methodName];
  storage[methodName] = async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, FILE_DELAY_MS));
    return method(...parameters);
  };
}

beforeEach(async () => {
  sourceDevice = await createTestDevice();
  biteId = await addSampleRecords(sourceDevice);
});

describe('Save a backup', () => {
  beforeEach(() => renderApp({ device: sourceDevice, initialUrl: '/data/backup' }));

  it('says that the file is not encrypted', () => {
    expect(screen.getByText('The file is not encrypted')).toBeOnTheScreen();
  });

  it('shares one zip after a double tap', async () => {
    await doubleTapButton('Share');

    expect(sourceDevice.sharedFiles).toEqual([
      { uri: expect.stringMatching(/\.zip$/), mimeType: 'application/zip' },
    ]);
  });

  it('names the file that it saved to a picked directory', async () => {
    const directory = selectDirectory(sourceDevice);

    await pressButton('Save to a folder');

    expect(screen.getByText(readdirSync(directory)[0])).toBeOnTheScreen();
  });

  it('reports nothing when the directory picker is cancelled', async () => {
    await pressButton('Save to a folder');

    expect(screen.queryByText(/saved/)).toBeNull();
  });

  it('reports a failure to write to the picked directory', async () => {
    rmSync(selectDirectory(sourceDevice), { recursive: true });

    await pressButton('Save to a folder');

    expect(screen.getByRole('alert')).toHaveTextContent(/^The backup could not be saved/);
  });

  it('shows its progress', async () => {
    delayMethod(sourceDevice.dependencies.photoStorage, 'readFile');

    await pressButton('Share');
    await advanceTimers(FILE_DELAY_MS);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 33 });
  });

  it('reports a photo that it left out', async () => {
    await sourceDevice.dependencies.photoStorage.deleteFile(
      (await listPhotoPaths(sourceDevice))[0],
    );

    await pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent(/^1 photo could not be read/);
  });

  it('reports a failure of the share sheet', async () => {
    jest
      .spyOn(sourceDevice.dependencies.fileSharer, 'shareFile')
      .mockRejectedValue(new Error('EIO'));

    await pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent(/^The backup could not be saved/);
  });
});

describe('Save a backup of an empty journal', () => {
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

  it('counts the records as added after a double tap', async () => {
    await pickBytes(backupBytes);

    await doubleTapButton('Restore now');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(screen.getByLabelText('Added: 9')).toBeOnTheScreen();
  });

  it('previews the numbers of updated and unchanged records', async () => {
    await transferBackup(sourceDevice, device);
    await editBite(sourceDevice, biteId, { note: 'Newer note' });

    await pickBytes(await createBackupBytes(sourceDevice));

    expect(screen.getByText('1 updated, 1 unchanged')).toBeOnTheScreen();
  });

  it('offers no restore for a backup that holds nothing new', async () => {
    await transferBackup(sourceDevice, device);

    await pickBytes(backupBytes);

    expect(screen.getByText('Nothing new to restore')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore now' })).toBeNull();
  });

  it('states the loss of a damaged photo in the result', async () => {
    await pickBytes(flipBit(backupBytes, 'rash photo'));

    await pressButton('Restore now');

    expect(screen.getByText('1 photo cannot be restored')).toBeOnTheScreen();
  });

  it('offers to allow notifications on a new phone', async () => {
    await pickBytes(backupBytes);

    await pressButton('Restore now');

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

    expect(screen.getByRole('button', { name: 'Restore now' })).toBeOnTheScreen();
  });

  it('says that nothing was restored when a write fails', async () => {
    await pickBytes(backupBytes);
    failNextStatement(device, 'insert into "bite"');

    await pressButton('Restore now');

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
    await pressButton('Restore now');

    await navigateBack();
    await advanceTimers(4 * FILE_DELAY_MS);

    expect([...loadBites(device), ...(await listPhotoPaths(device))]).toEqual([]);
  });
});

describe('a record that a restore has brought above its photo limit', () => {
  let device;
  let groupId;

  async function addPhotos(targetDevice) {
    await editBite(targetDevice, biteId, { photos: createDraftPhotos(targetDevice, 4) });
    await addCheckIn(targetDevice, biteId, {
      groupId,
      severities: { fever: 1 },
      photos: createDraftPhotos(targetDevice, 3),
    });
  }

  beforeEach(async () => {
    device = await createTestDevice();
    await addBite(sourceDevice, { personName: 'Mia' });
    groupId = await addCheckIn(sourceDevice, biteId);
    await transferBackup(sourceDevice, device);
    await addPhotos(sourceDevice);
    await addPhotos(device);
    await transferBackup(sourceDevice, device);
  });

  it.each(['edit', 'edit-check-in'])(
    'names the cause when the %s form is saved',
    async (routeName) => {
      await renderApp({ device, initialUrl: `/bite/${biteId}/${routeName}?groupId=${groupId}` });

      await pressButton('Save');

      expect(screen.getByText(/too many photos/)).toBeOnTheScreen();
    },
  );
});
