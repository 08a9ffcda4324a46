import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { QueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import {
  addSampleRecords,
  readJournalState,
  restoreBytes,
  selectDirectory,
} from '@/test/support/backupFiles';
import { renderApp } from '@/test/support/renderApp';
import {
  createTestDevice,
  failNextStatement,
  listPendingNotifications,
  listPhotoPaths,
} from '@/test/support/testDevice';
import { pressButton, typeText } from '@/test/support/userActions';

let device;

async function confirmDeletion() {
  await typeText('Type DELETE to confirm', ' delete ');
  await pressButton('Delete everything');
}

beforeEach(async () => {
  device = await createTestDevice();
  await addSampleRecords(device);
});

describe('acceptance check 12: Delete all data with several bites', () => {
  const mountClient = jest.spyOn(QueryClient.prototype, 'mount');

  beforeEach(async () => {
    await renderApp({ device, initialUrl: '/settings' });
    await pressButton('Delete all data');
    await confirmDeletion();
  });

  it('empties the list', async () => {
    await pressButton('Go to Journal');

    expect(screen.getByText('No bites recorded')).toBeOnTheScreen();
  });

  it('leaves no notification', async () => {
    expect(await listPendingNotifications(device)).toEqual([]);
  });

  it('empties the photo directory', async () => {
    expect(await listPhotoPaths(device)).toEqual([]);
  });

  it('leaves no name in the query cache', () => {
    const cachedData = mountClient.mock.contexts
      .at(-1)
      .getQueriesData({ predicate: ({ queryKey }) => queryKey[0] !== 'database' });

    expect(JSON.stringify(cachedData)).not.toContain('Mia');
  });
});

describe('the confirmation of Delete all data', () => {
  it('disables the button for an incomplete word', async () => {
    await renderApp({ device, initialUrl: '/data/delete' });

    await typeText('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it.each(['Löschen', 'LOESCHEN'])('accepts %s in German', async (word) => {
    await renderApp({ device, initialUrl: '/data/delete', language: 'de' });

    await typeText('Zum Bestätigen LÖSCHEN eingeben', word);

    expect(screen.getByRole('button', { name: 'Alles löschen' })).toBeEnabled();
  });
});

describe('Save a backup first', () => {
  let directory;

  beforeEach(async () => {
    directory = selectDirectory(device);
    await renderApp({ device, initialUrl: '/data/delete' });
  });

  it('leaves a file that restores the journal after the deletion', async () => {
    const expectedState = await readJournalState(device);
    await pressButton('Save a backup first');
    await confirmDeletion();

    await restoreBytes(device, readFileSync(join(directory, readdirSync(directory)[0])));

    expect(await readJournalState(device)).toEqual(expectedState);
  });

  it('confirms the verified file', async () => {
    await pressButton('Save a backup first');

    expect(screen.getByText('Backup saved and checked')).toBeOnTheScreen();
  });

  it('offers no deletion while it runs', async () => {
    jest
      .spyOn(device.dependencies.photoStorage, 'readFile')
      .mockReturnValue(new Promise(jest.fn()));

    await pressButton('Save a backup first');

    expect(screen.queryByRole('button', { name: 'Delete everything' })).toBeNull();
  });

  it('reports a failure', async () => {
    rmSync(directory, { recursive: true });

    await pressButton('Save a backup first');

    expect(screen.getByRole('alert')).toHaveTextContent(/^The backup could not be saved/);
  });
});

describe('a failure of Delete all data', () => {
  beforeEach(() => renderApp({ device, initialUrl: '/data/delete' }));

  it('says that nothing was deleted when the transaction fails', async () => {
    failNextStatement(device, 'delete from "bite"');

    await confirmDeletion();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing was deleted/);
  });

  it('says that files may remain when a photo cannot be deleted', async () => {
    jest.spyOn(device.context.photoStorage, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));

    await confirmDeletion();

    expect(screen.getByRole('alert')).toHaveTextContent(/some files or notifications may remain/);
  });

  it('can be retried without typing the word again', async () => {
    failNextStatement(device, 'vacuum');
    await confirmDeletion();

    await pressButton('Try again');

    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  });
});
