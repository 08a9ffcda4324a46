import { readFileSync } from 'node:fs';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { clickButton, clickControl } from '@/e2e/support/pageActions';
import { test } from '@/e2e/support/screenshotFixtures';
import {
  clickRow,
  openSettingsRow,
  pickFile,
  saveBackup,
  typeConfirmationWord,
} from '@/e2e/support/settingsActions';

const FULL_HEIGHT = { isFullHeight: true };

function createZipFile(files) {
  return { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(zipSync(files)) };
}

/** Returns the backup with a new bite whose photo is missing, and a bite that was moved past its check-ins. */
function createEditedBackup(backupPath) {
  const files = unzipSync(readFileSync(backupPath));
  const manifest = JSON.parse(strFromU8(files['journal.json']));
  const bite = manifest.bites.find(
    ({ checkIns, photos }) => checkIns.length > 0 && photos.length > 0,
  );
  const photos = [{ ...bite.photos[0], id: 'new-photo', checkInId: null }];
  manifest.bites.push({
    ...bite,
    id: 'new-bite',
    photos,
    checkIns: [],
    analyses: [],
    reminders: [],
  });
  const { createdAt } = manifest;
  Object.assign(bite, {
    note: 'Edited',
    bittenAt: createdAt,
    removedAt: null,
    updatedAt: createdAt,
  });
  return createZipFile({ ...files, 'journal.json': strToU8(JSON.stringify(manifest)) });
}

/** Runs in the page, so that a restore lasts long enough to be captured. */
function delayFileReads() {
  const readBytes = Blob.prototype.bytes;
  Blob.prototype.bytes = async function readBytesSlowly() {
    await new Promise((resolve) => setTimeout(resolve, 200));
    return readBytes.call(this);
  };
}

test('settings and about', async ({ page, t, captureScreen }) => {
  await page.goto('/settings?scenario=sample');
  await page.getByText(t('settings.notifications.requestable.title')).waitFor();
  await captureScreen('settings-notifications-requestable');
  await clickButton(page, t('settings.notifications.allow'));
  await captureScreen('settings', FULL_HEIGHT);
  await clickRow(page, t('about.title'));
  await captureScreen('about', FULL_HEIGHT);
});

test('backup, deletion and restore', async ({ page, t, captureScreen }) => {
  await page.goto('/settings?scenario=sample');
  await clickRow(page, t('backup.save.title'));
  await captureScreen('backup', FULL_HEIGHT);
  const backupPath = await saveBackup(page, t('backup.save.toDirectory'));
  await captureScreen('backup-saved');
  await page.goBack();

  await clickRow(page, t('backup.restore.title'));
  await captureScreen('restore');
  await pickFile(page, t('backup.restore.pick'), createZipFile({ 'notes.txt': strToU8('') }));
  await captureScreen('restore-foreign-file');
  await pickFile(
    page,
    t('backup.restore.pickAnother'),
    createZipFile({ 'a/journal.json': strToU8(''), 'b/journal.json': strToU8('') }),
  );
  await captureScreen('restore-multiple-backups');
  await pickFile(page, t('backup.restore.pickAnother'), backupPath);
  await page.getByText(t('backup.preview.nothingNew')).waitFor();
  await captureScreen('restore-nothing-new');
  await pickFile(page, t('backup.restore.pickAnother'), createEditedBackup(backupPath));
  await page.getByText(t('backup.preview.heading')).waitFor();
  await captureScreen('restore-merge', FULL_HEIGHT);
  await page.goBack();

  await clickRow(page, t('settings.deleteAll.title'));
  await captureScreen('delete-data');
  await saveBackup(page, t('settings.deleteAll.backupFirst'));
  await captureScreen('delete-data-backup-saved');
  await typeConfirmationWord(page, t);
  await clickButton(page, t('settings.deleteAll.action'));
  await page.getByText(t('settings.deleteAll.doneTitle')).waitFor();
  await captureScreen('delete-data-done');
  await clickButton(page, t('states.missingRecord.action'));

  await openSettingsRow(page, t, t('backup.save.title'));
  await captureScreen('backup-empty');
  await clickButton(page, t('backup.restore.title'));
  await pickFile(page, t('backup.restore.pick'), backupPath);
  await page.getByText(t('backup.preview.withSettings')).waitFor();
  await captureScreen('restore-preview');
  await page.evaluate(delayFileReads);
  await clickButton(page, t('backup.preview.action'));
  await page.locator('[role=progressbar]:not([aria-valuenow="0"])').waitFor();
  await captureScreen('restore-progress');
  await page.getByText(t('backup.restored.message')).waitFor();
  await captureScreen('restore-done');
});

test('blocked notifications and failed writes', async ({ page, t, captureScreen }) => {
  await page.goto(
    '/settings?scenario=sample&deniedPermissions=notifications&injectedFaults=write,directory',
  );
  await clickControl(page, 'switch', t('settings.reminders.title'));
  await captureScreen('settings-blocked-and-failed');
  await clickRow(page, t('settings.deleteAll.title'));
  await clickButton(page, t('settings.deleteAll.backupFirst'));
  await page.getByText(t('backup.save.failed')).waitFor();
  await captureScreen('delete-data-backup-failed');
  await typeConfirmationWord(page, t);
  await clickButton(page, t('settings.deleteAll.action'));
  await captureScreen('delete-data-failed');
});

test('unreadable journal', async ({ page, t, captureScreen }) => {
  await page.goto('/data/backup?scenario=sample');
  const backupPath = await saveBackup(page, t('backup.save.toDirectory'));
  await page.goto('/settings?injectedFaults=database');
  await page.getByText(t('states.readError.title')).last().waitFor();
  await captureScreen('settings-read-error');
  await clickRow(page, t('settings.deleteAll.title'));
  await captureScreen('delete-data-read-error', FULL_HEIGHT);
  await page.goBack();

  await clickRow(page, t('backup.restore.title'));
  await pickFile(page, t('backup.restore.pick'), backupPath);
  await page.getByText(t('backup.replace.title')).waitFor();
  await captureScreen('restore-replace');
  await clickButton(page, t('backup.replace.action'));
  await captureScreen('restore-replace-question');

  await page.goto('/settings?injectedFaults=newerDatabase');
  await page.getByText(t('states.newerDatabase.title')).last().waitFor();
  await captureScreen('settings-newer-database');
});
