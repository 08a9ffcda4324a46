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
const FOREIGN_FILE = {
  name: 'notes.zip',
  mimeType: 'application/zip',
  buffer: Buffer.from('notes'),
};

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
  const backupPath = await saveBackup(page, t);
  await page.goBack();

  await clickRow(page, t('backup.restore.title'));
  await captureScreen('restore');
  await pickFile(page, t('backup.restore.pick'), FOREIGN_FILE);
  await captureScreen('restore-foreign-file');
  await pickFile(page, t('backup.restore.pickAnother'), backupPath);
  await page.getByText(t('backup.preview.nothingMissing')).waitFor();
  await captureScreen('restore-nothing-missing');
  await page.goBack();

  await clickRow(page, t('settings.deleteAll.title'));
  await captureScreen('delete-data');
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
  await clickButton(
    page,
    new RegExp(t('backup.preview.action_other').replace('{{count}}', '\\d+')),
  );
  await page.locator('[role=progressbar]:not([aria-valuenow="0"])').waitFor();
  await captureScreen('restore-progress');
  await page.getByText(t('backup.restored.message')).waitFor();
  await captureScreen('restore-done');
});

test('blocked notifications and failed writes', async ({ page, t, captureScreen }) => {
  await page.goto('/settings?scenario=sample&deniedPermissions=notifications&injectedFaults=write');
  await clickControl(page, 'switch', t('settings.reminders.title'));
  await captureScreen('settings-blocked-and-failed');
  await clickRow(page, t('settings.deleteAll.title'));
  await typeConfirmationWord(page, t);
  await clickButton(page, t('settings.deleteAll.action'));
  await captureScreen('delete-data-failed');
});

test('unreadable journal', async ({ page, t, captureScreen }) => {
  await page.goto('/settings?injectedFaults=database');
  await page.getByText(t('states.readError.title')).last().waitFor();
  await captureScreen('settings-read-error');
});
