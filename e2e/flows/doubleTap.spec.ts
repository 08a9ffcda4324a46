import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';
import { generateBlankImage, pickImage } from '@/e2e/support/generatedImages';
import {
  chooseSymptom,
  clickButton,
  findCenter,
  findControl,
  openSampleBite,
} from '@/e2e/support/pageActions';

/** Longer than a double tap, and than any effect that a second tap could have. */
const SETTLE_DURATION_MS = 700;

/** The events carry their own times, so a slow render does not lengthen `intervalMs`. */
async function doubleTapButton(page, name, intervalMs) {
  const position = await findCenter(findControl(page, 'button', name));
  const devTools = await page.context().newCDPSession(page);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  const startMs = Date.now();
  for (const timeMs of [startMs, startMs + intervalMs]) {
    const event = { ...position, button: 'left', clickCount: 1, timestamp: timeMs / 1000 };
    await devTools.send('Input.dispatchMouseEvent', { ...event, type: 'mousePressed' });
    await devTools.send('Input.dispatchMouseEvent', { ...event, type: 'mouseReleased' });
    await page.waitForTimeout(intervalMs);
  }
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

async function openCamera(page) {
  await page.goto('/camera?scenario=sample');
  await clickButton(page, 'Continue');
}

test('"Add check-in" opens the form and saves nothing', async ({ page }) => {
  await page.goto('/?scenario=sample');
  await clickButton(page, /^Jonas:/);

  await doubleTapButton(page, 'Add check-in', 400);

  await findControl(page, 'button', 'No symptoms today').click({ trial: true });
  await expect(page.getByText('Save as “No symptoms”?')).toBeHidden();
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE', viewport: { width: 320, height: 568 } });

  test("the banner's button stays at the first person", async ({ page }) => {
    await page.goto('/?scenario=sample');

    await doubleTapButton(page, 'Eintragen', 300);

    await expect(findControl(page, 'heading', 'Wie geht es Mia heute?')).toBeVisible();
  });
});

test('Save on a red check-in leaves the doctor panel in front', async ({ page }) => {
  await page.goto('/?scenario=sample');
  await openSampleBite(page, 'Anna');
  await clickButton(page, 'Add check-in');
  await chooseSymptom(page, 'Fever', 2);

  await doubleTapButton(page, 'Save', 400);

  await expect(findControl(page, 'heading', 'See a doctor promptly')).toBeVisible();
});

test('the shutter keeps the photo', async ({ page }) => {
  await openCamera(page);

  await doubleTapButton(page, 'Take photo', 400);

  await expect(findControl(page, 'button', 'Save to a bite')).toBeVisible();
});

test('"Save to a bite" chooses no bite', async ({ page }) => {
  await openCamera(page);
  await clickButton(page, 'Take photo');

  await doubleTapButton(page, 'Save to a bite', 300);

  await expect(findControl(page, 'button', /^Right arm · Anna/)).toBeVisible();
});

test("a photo's remove button removes one photo", async ({ page }) => {
  await page.goto('/bite/new?scenario=empty');
  await pickImage(page, 'Gallery', await generateBlankImage('red'));
  await pickImage(page, 'Gallery', await generateBlankImage('blue'));
  await findControl(page, 'button', 'Remove photo 2').waitFor();

  await doubleTapButton(page, 'Remove photo 1', 120);

  await expect(page.getByRole('button', { name: /^Remove photo/ })).toHaveCount(1);
});

test('"Find a place" chooses no row', async ({ page }) => {
  await page.goto('/risk?scenario=sample&deniedPermissions=location');

  await doubleTapButton(page, 'Find a place', 400);

  await expect(findControl(page, 'textbox', 'Town, village or district')).toBeVisible();
});

test('Close on a help page leaves the guide open', async ({ page }) => {
  await page.goto('/first-aid?scenario=empty');
  await clickButton(page, /^Tweezers/);
  await clickButton(page, 'All steps');
  await clickButton(page, /Watch for 4 weeks/);
  await clickButton(page, /^When to get help/);

  await doubleTapButton(page, 'Close', 400);

  await findControl(page, 'button', 'All steps').click({ trial: true });
  await expect(page).toHaveURL(/guide/);
});

test('"Next step" advances two steps', async ({ page }) => {
  await page.goto('/guide/tweezers?scenario=empty');

  await doubleTapButton(page, 'Next step', 120);

  await expect(page.getByText('Step 3 of 5')).toBeInViewport();
});
