// Release 1.0.0 wrote the format 1 fixtures and 1.1.0 those of format 2. Never regenerate them.
import { readFileSync } from 'node:fs';

import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { sumChanges } from '@/lib/backup/countChanges';
import { selectSettings } from '@/lib/db/settingQueries';
import { refreshReminders } from '@/lib/services/notifications';
import version1Bites from '@/test/fixtures/bites-v1.json';
import version2Journal from '@/test/fixtures/journal-v2.json';
import { readJournalState, restoreBytes } from '@/test/support/backupFiles';
import { loadBites } from '@/test/support/journalRecords';
import { setTimeZone } from '@/test/support/setTimeZone';
import { createTestDevice, launchServices, listPhotoPaths } from '@/test/support/testDevice';

const expectedBites = version1Bites.map(({ isBiteTimeUnknown, ...bite }) => ({
  ...bite,
  timeBasis: isBiteTimeUnknown ? 'found' : 'bitten',
}));

async function openDatabaseBytes(device, bytes) {
  const { Database } = await initSqlJs();
  device.dependencies.openDatabase = async () => drizzle(new Database(bytes));
  await launchServices(device);
}

describe.each([
  ['database-v1.sqlite', openDatabaseBytes],
  ['backup-v1.zip', restoreBytes],
  // Extracted into a directory and zipped again with Info-ZIP.
  ['backup-v1-rezipped.zip', restoreBytes],
])('%s', (fileName, loadFixture) => {
  let device;

  beforeEach(async () => {
    device = await createTestDevice('2027-06-10T12:00');
    await loadFixture(device, readFileSync(`test/fixtures/${fileName}`));
  });

  it('yields its bites with all their records', () => {
    expect(loadBites(device)).toMatchObject(expectedBites);
  });

  it('makes each check-in its own group', () => {
    const { checkIns } = loadBites(device)[0];

    expect(checkIns.map(({ groupId }) => groupId)).toEqual(
      expectedBites[0].checkIns.map(({ id }) => id),
    );
  });

  it("gives each time the phone's offset at its instant", () => {
    expect(loadBites(device)[0]).toMatchObject({
      bittenAtOffset: 120,
      removedAtOffset: 120,
      checkIns: [{ atOffset: 120 }, { atOffset: 120 }],
      photos: [{ takenAtOffset: 120 }, { takenAtOffset: 120 }],
      analyses: [{ atOffset: 120 }],
    });
  });

  it('yields its settings', () => {
    expect(selectSettings(device.context.database)).toMatchObject({
      reminderHour: 7,
      reminderMinute: 30,
      defaultPersonId: expectedBites[0].personId,
    });
  });
});

describe.each(['Europe/Berlin', 'Pacific/Auckland', 'America/Los_Angeles'])(
  'backup-v1.zip restored in %s over its own database, migrated in Europe/Berlin',
  (timeZone) => {
    const backupBytes = readFileSync('test/fixtures/backup-v1.zip');
    let device;

    beforeEach(async () => {
      device = await createTestDevice('2027-06-10T12:00');
      await openDatabaseBytes(device, readFileSync('test/fixtures/database-v1.sqlite'));
      setTimeZone(timeZone);
      refreshReminders(device.context);
    });

    it('changes no record', async () => {
      const expectedState = await readJournalState(device);

      await restoreBytes(device, backupBytes);

      expect(await readJournalState(device)).toEqual({
        ...expectedState,
        files: expect.anything(),
      });
    });

    it('counts only the image files, which the database fixture lacks', async () => {
      const { counts } = await restoreBytes(device, backupBytes);

      expect([sumChanges(counts, 'added'), sumChanges(counts, 'updated')]).toEqual([0, 3]);
    });
  },
);

it.each([
  ['database-v2.sqlite', openDatabaseBytes],
  ['backup-v2.zip', restoreBytes],
])('%s yields all its records and settings', async (fileName, loadFixture) => {
  const device = await createTestDevice('2027-06-10T12:00');

  await loadFixture(device, readFileSync(`test/fixtures/${fileName}`));

  expect(await readJournalState(device)).toMatchObject(version2Journal);
});

it('backup-v2.zip yields the file of each photo and analysis', async () => {
  const device = await createTestDevice('2027-06-10T12:00');
  const expectedPaths = version2Journal.bites.flatMap(({ photos, analyses }) => [
    ...photos.map(({ fileUri }) => fileUri),
    ...analyses.map(({ imageUri }) => imageUri),
  ]);

  await restoreBytes(device, readFileSync('test/fixtures/backup-v2.zip'));

  expect((await listPhotoPaths(device)).sort()).toEqual(expectedPaths.sort());
});
