import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';
import { clickButton, clickControl, findControl } from '@/e2e/support/pageActions';

async function advanceSteps(page, stepCount) {
  for (let index = 0; index < stepCount; index += 1) {
    await clickButton(page, 'Next step');
  }
}

async function saveBite(page, bodySite) {
  await clickControl(page, 'radio', bodySite);
  await clickButton(page, 'Save');
}

/** Launches the app at the local `time` and records an expanding rash from the reminder banner. */
async function recordRash(page, time, diameter) {
  await page.clock.setSystemTime(`${time}+02:00`);
  await page.goto('/');
  await clickButton(page, 'Check in');
  await clickControl(page, 'switch', 'Expanding rash');
  await page.getByLabel('Width at the widest point, in cm').fill(diameter);
  await clickButton(page, 'Save');
  await findControl(page, 'button', 'Add check-in').waitFor();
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
  await saveBite(page, 'Leg');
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

test('four ticks from one day need the name once, and three taps for each further tick', async ({
  page,
}) => {
  await page.goto('/?scenario=empty');
  await clickButton(page, 'New bite');
  await findControl(page, 'textbox', 'Name').fill('Mia');
  await saveBite(page, 'Leg');
  await clickButton(page, 'Turn on reminders');

  for (const bodySite of ['Arm', 'Neck', 'Head']) {
    await expect(findControl(page, 'button', /^Add another tick/)).toBeInViewport();
    await clickButton(page, /^Add another tick/);
    await saveBite(page, bodySite);
    await findControl(page, 'heading', bodySite).waitFor();
  }
  await page.goto('/');

  await expect(page.getByRole('button', { name: / · Mia, .*Day 0/ })).toHaveCount(4);
});

test('a rash that grows for two weeks ends in the doctor panel and a report of each width', async ({
  page,
  context,
}) => {
  await page.clock.setSystemTime('2027-06-01T12:00+02:00');
  await page.goto('/?scenario=empty');
  await clickButton(page, 'New bite');
  await saveBite(page, 'Leg');
  await clickButton(page, 'Turn on reminders');

  await recordRash(page, '2027-06-04T19:05', '2');
  await recordRash(page, '2027-06-08T19:05', '3,5');
  await expect(page.getByText('Have a doctor look at this')).toBeInViewport();
  await recordRash(page, '2027-06-15T19:05', '6');
  await expect(findControl(page, 'heading', 'See a doctor promptly')).toBeInViewport();
  const reportPagePromise = context.waitForEvent('page');
  await clickButton(page, 'Export PDF');

  const reportPage = await reportPagePromise;
  await expect(reportPage.locator('body')).toContainText(/2\scm.*3\.5\scm.*6\scm/s);
});
