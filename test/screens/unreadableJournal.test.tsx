import { screen } from '@testing-library/react-native';

import { addSampleRecords, createBackupBytes, selectDocument } from '@/test/support/backupFiles';
import {
  createUnopenedDevice,
  damageHeader,
  damageRootPage,
  setNewerVersion,
} from '@/test/support/damagedDevice';
import { advanceTimers, renderApp } from '@/test/support/renderApp';
import { createTestDevice } from '@/test/support/testDevice';
import { pressButton, typeText } from '@/test/support/userActions';

const SHEET_CLOSE_DURATION_MS = 500;

let source;
let backupBytes;
let device;

async function renderWithDatabase(databaseBytes, initialUrl) {
  device = await createUnopenedDevice(source, databaseBytes);
  return renderApp({ device, initialUrl });
}

function pickBackup() {
  selectDocument(device, backupBytes);
  return pressButton('Choose backup file');
}

async function pressSheetButton(name) {
  await pressButton(name);
  await advanceTimers(SHEET_CLOSE_DURATION_MS);
}

async function deleteEverything() {
  await pressButton('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}

beforeAll(async () => {
  source = await createTestDevice();
  await addSampleRecords(source);
  backupBytes = await createBackupBytes(source);
});

describe.each([
  ['cannot be opened', damageHeader],
  ['has a damaged table', (intactDevice) => damageRootPage(intactDevice, 'bite')],
])('Settings, when the database %s', (_, damageDatabase) => {
  beforeEach(() => renderWithDatabase(damageDatabase(source), '/settings'));

  it('restores a backup after a confirmation', async () => {
    await pressButton(/^Restore,/);
    await pickBackup();

    await pressButton('Replace journal');
    await pressSheetButton('Replace for good');
    await pressButton('Go to Journal');

    expect(screen.getByText('Behind the left knee · Mia')).toBeOnTheScreen();
  });

  it('keeps the database when the confirmation is cancelled', async () => {
    await pressButton(/^Restore,/);
    await pickBackup();

    await pressButton('Replace journal');
    await pressSheetButton('Cancel');

    expect(() => device.sqlite.exec('select * from bite')).toThrow(/not a database|malformed/);
  });

  it('deletes all data', async () => {
    await deleteEverything();
    await pressButton('Go to Journal');

    expect(screen.getByText('No bites recorded')).toBeOnTheScreen();
  });
});

describe('when the database cannot be opened', () => {
  it('the Journal links to Restore', async () => {
    const view = await renderWithDatabase(damageHeader(source), '/');

    await pressButton('Restore a backup');

    expect(view.getPathname()).toBe('/data/restore');
  });

  it('Delete all data warns that it may be intact', async () => {
    await renderWithDatabase(damageHeader(source), '/data/delete');

    expect(screen.getByText(/may still be intact/)).toBeOnTheScreen();
  });

  it('a failed deletion can be retried without typing the word again', async () => {
    await renderWithDatabase(damageHeader(source), '/settings');
    jest
      .spyOn(device.dependencies.databaseFiles, 'deleteFile')
      .mockRejectedValueOnce(new Error('EIO'));
    await deleteEverything();

    await pressButton('Try again');

    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  });
});

describe('when the database is from a newer version', () => {
  it('Settings offers no restore', async () => {
    await renderWithDatabase(setNewerVersion(source), '/settings');

    expect(screen.queryByRole('button', { name: /^Restore/ })).toBeNull();
  });

  it('Restore asks for an update instead of blaming the file', async () => {
    await renderWithDatabase(setNewerVersion(source), '/data/restore');

    await pickBackup();

    expect(screen.getByText(/^A newer version of the app saved this journal/)).toBeOnTheScreen();
  });
});
