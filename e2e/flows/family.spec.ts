import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';
import {
  clickBodySite,
  clickButton,
  clickControl,
  countTaps,
  findControl,
} from '@/e2e/support/pageActions';

async function saveBite(page, bodySite) {
  await clickBodySite(page, bodySite);
  await clickButton(page, 'Save');
}

/** Records three bites on Mia and one on Anna, from an empty journal. */
async function recordFamilyBites(page) {
  await page.clock.setSystemTime('2027-06-01T18:00+02:00');
  await page.goto('/?scenario=empty');
  await clickButton(page, 'New bite');
  await clickControl(page, 'textbox', 'Name');
  await page.keyboard.type('Mia');
  await saveBite(page, 'head');
  await clickButton(page, 'Turn on reminders');
  for (const bodySite of ['armpit', 'leg']) {
    await clickButton(page, /^Add another tick/);
    await saveBite(page, bodySite);
  }
  await clickButton(page, /^Add another tick/);
  await clickControl(page, 'radio', '+ New');
  await page.keyboard.type('Anna');
  await saveBite(page, 'arm');
  await findControl(page, 'button', 'Anna').waitFor();
}

test('recording four bites on two people takes at most 22 taps', async ({ page }) => {
  await recordFamilyBites(page);

  expect(countTaps(page)).toBeLessThanOrEqual(22);
});

test('an evening without symptoms takes at most 3 taps for four bites', async ({ page }) => {
  await recordFamilyBites(page);
  await page.clock.setSystemTime('2027-06-04T19:05+02:00');
  await page.goto('/');
  const initialTapCount = countTaps(page);

  await clickButton(page, 'Check in');
  await clickButton(page, 'No symptoms today');
  await findControl(page, 'heading', 'How is Anna today?').waitFor();
  await clickButton(page, 'No symptoms today');

  await expect(page.getByText('Next check-in: 8 June 2027')).toBeInViewport();
  expect(countTaps(page) - initialTapCount).toBeLessThanOrEqual(3);
});

test('a reload of the preview keeps what was entered in a scenario', async ({ page }) => {
  await recordFamilyBites(page);
  await page.goBack();

  await page.reload();

  await expect(findControl(page, 'button', /^Right arm · Anna/)).toBeVisible();
});
