import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';
import { clickButton } from '@/e2e/support/pageActions';
import {
  clickRow,
  openSettingsRow,
  pickFile,
  saveBackup,
  typeConfirmationWord,
} from '@/e2e/support/settingsActions';

function findBiteRow(page) {
  return page.getByRole('button', { name: /· Jonas,/ });
}

function readThumbnail(page) {
  return findBiteRow(page)
    .locator('img')
    .last()
    .evaluate(async (image) => (await (await fetch(image.src)).bytes()).toBase64());
}

test('a backup moves a bite and its photo to an empty installation', async ({ page, t }) => {
  await page.goto('/?scenario=sample');
  const expectedText = await findBiteRow(page).textContent();
  const expectedThumbnail = await readThumbnail(page);

  await openSettingsRow(page, t, 'Delete all data');
  const backupPath = await saveBackup(page, 'Save a backup first');
  await typeConfirmationWord(page, t);
  await clickButton(page, 'Delete everything');
  await clickButton(page, 'Go to Journal');
  await page.reload();
  await expect(page.getByText('No bites recorded')).toBeVisible();

  await openSettingsRow(page, t, 'Restore');
  await pickFile(page, 'Choose backup file', backupPath);
  await clickButton(page, 'Restore now');
  await clickButton(page, 'Go to Journal');

  await expect(findBiteRow(page)).toHaveText(expectedText);
  expect(await readThumbnail(page)).toBe(expectedThumbnail);
});

test('a backup replaces a journal that cannot be opened', async ({ page, t }) => {
  await page.goto('/?scenario=sample');
  const expectedText = await findBiteRow(page).textContent();
  await openSettingsRow(page, t, 'Save a backup');
  const backupPath = await saveBackup(page, 'Save to a folder');

  await page.goto('/settings?injectedFaults=database');
  await clickRow(page, 'Restore');
  await pickFile(page, 'Choose backup file', backupPath);
  await clickButton(page, 'Replace journal');
  await clickButton(page, 'Replace for good');
  await clickButton(page, 'Go to Journal');

  await expect(findBiteRow(page)).toHaveText(expectedText);
});
