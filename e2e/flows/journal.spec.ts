import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';
import { chooseSymptom, clickBodySite, clickButton, findControl } from '@/e2e/support/pageActions';

async function advanceSteps(page, stepCount) {
  for (let index = 0; index < stepCount; index += 1) {
    await clickButton(page, 'Next step');
  }
}

async function saveBite(page, bodySite) {
  await clickBodySite(page, bodySite);
  await clickButton(page, 'Save');
}

/** Launches the app at the local `time` and records an expanding rash from the reminder banner. */
async function recordRash(page, time, diameter) {
  await page.clock.setSystemTime(`${time}+02:00`);
  await page.goto('/');
  await clickButton(page, 'Check in');
  await chooseSymptom(page, 'Expanding rash');
  await page.getByLabel('Width at the widest point, in cm').fill(diameter);
  await clickButton(page, 'Save');
  await findControl(page, 'button', 'Add check-in').waitFor();
}

test('a guide, its aftercare and "Record this bite" end in a Journal row that survives a restart', async ({
  page,
}) => {
  await page.goto('/?scenario=empty');
  await clickButton(page, 'Open First aid');
  await clickButton(page, /^Tweezers/);
  await expect(page.getByText('Step 1 of 5')).toBeInViewport();
  await advanceSteps(page, 4);
  await clickButton(page, 'The tick is out');
  await advanceSteps(page, 6);
  await clickButton(page, 'Record this bite');
  await saveBite(page, 'leg');
  await clickButton(page, 'Turn on reminders');
  await findControl(page, 'button', 'Add check-in').waitFor();

  await page.goto('/');

  await expect(findControl(page, 'button', /^Left leg, Found .*No check-in yet/)).toBeVisible();
});

test('closing a guide after a change of tool offers to record the bite with that tool', async ({
  page,
}) => {
  await page.goto('/guide/tweezers?scenario=empty');
  await clickButton(page, 'How to use fingernails');
  await clickButton(page, 'Removed with a thread');
  await expect(page.getByText('Aftercare 1 of 7')).toBeInViewport();

  await clickButton(page, 'Close');
  await clickButton(page, 'Record this bite');
  await saveBite(page, 'leg');
  await clickButton(page, 'Turn on reminders');
  await findControl(page, 'button', 'Add check-in').waitFor();

  await expect(page.getByText('Thread', { exact: true })).toBeVisible();
});

test('a rash that grows for two weeks ends in the doctor panel and a report of each width', async ({
  page,
  context,
}) => {
  await page.clock.setSystemTime('2027-06-01T12:00+02:00');
  await page.goto('/?scenario=empty');
  await clickButton(page, 'New bite');
  await saveBite(page, 'leg');
  await clickButton(page, 'Turn on reminders');
  await findControl(page, 'button', 'Add check-in').waitFor();

  await recordRash(page, '2027-06-04T19:05', '2');
  await recordRash(page, '2027-06-08T19:05', '3,5');
  await expect(findControl(page, 'heading', 'Call a doctor today')).toBeInViewport();
  await recordRash(page, '2027-06-15T19:05', '6');
  await expect(findControl(page, 'heading', 'See a doctor promptly')).toBeInViewport();
  const reportPagePromise = context.waitForEvent('page');
  await clickButton(page, 'Export PDF');

  const reportPage = await reportPagePromise;
  await expect(reportPage.locator('body')).toContainText(/2\scm.*3\.5\scm.*6\scm/s);
});

test('the empty Journal has one First aid button, in view at 320 × 568', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/?scenario=empty');
  await page.getByText('No bites recorded').waitFor();

  await expect(
    page.getByRole('button', { name: /^(Remove a tick|Open First aid)$/ }),
  ).toBeInViewport({ ratio: 1 });
});

test('scrolling the Journal loads the bites beyond its first page', async ({ page }) => {
  await page.clock.setSystemTime('2027-06-10T12:00+02:00');
  await page.goto('/?scenario=large');
  await findControl(page, 'button', 'Symptom overview').hover();

  // There is one bite a day, so those of January are on the third page.
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText(/^Found \d+\sJan/).first()).toBeAttached({ timeout: 500 });
  }).toPass({ timeout: 120_000 });
});
