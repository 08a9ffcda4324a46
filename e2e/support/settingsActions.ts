import { removeSoftHyphens } from '@/lib/i18n/softHyphens';

import { clickButton, findControl } from './pageActions';

/** A row's name is its title, followed by its subtitle if it has one. */
export function clickRow(page, title) {
  return clickButton(page, new RegExp(`^${removeSoftHyphens(title)}(,|$)`));
}

export async function openSettingsRow(page, t, title) {
  await page.getByLabel(t('common.tabs.settings'), { exact: true }).click();
  await clickRow(page, title);
}

/** Returns the path of the saved file. */
export async function saveBackup(page, buttonName) {
  const download = page.waitForEvent('download');
  await clickButton(page, buttonName);
  return (await download).path();
}

export async function pickFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export function typeConfirmationWord(page, t) {
  const word = t('settings.deleteAll.confirmationWord');
  return findControl(page, 'textbox', t('settings.deleteAll.confirmationLabel', { word })).fill(
    word,
  );
}
