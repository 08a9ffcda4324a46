import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';
import { clickButton, clickControl, findControl } from '@/e2e/support/pageActions';

async function advanceSteps(page, stepCount) {
  for (let index = 0; index < stepCount; index += 1) {
    await clickButton(page, 'Next step');
  }
}

test('a guide, its aftercare and "Record this bite" end in a Journal row that survives a restart', async ({
  page,
}) => {
  await page.goto('/?scenario=empty');
  await clickButton(page, 'Remove a tick');
  await clickButton(page, /^Tweezers/);
  await expect(page.getByText('Step 1 of 5')).toBeInViewport();
  await advanceSteps(page, 4);
  await clickButton(page, 'The tick is out');
  await advanceSteps(page, 6);
  await clickButton(page, 'Record this bite');
  await clickControl(page, 'radio', 'Leg');
  await clickButton(page, 'Save');
  await clickButton(page, 'Turn on reminders');

  await page.goto('/');

  await expect(findControl(page, 'button', /^Leg, Found .*No check-in yet/)).toBeVisible();
});

test('the due reminder is answered in two taps', async ({ page }) => {
  await page.goto('/?scenario=sample');

  await clickButton(page, 'Check in');
  await clickButton(page, 'No symptoms today');

  await expect(page.getByText('Day 14 · No symptoms')).toBeVisible();
});
