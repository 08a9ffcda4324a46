import { expect } from '@playwright/test';
import sharp from 'sharp';

import { test } from '@/e2e/support/fixtures';
import {
  generateBlankImage,
  generateTickImage,
  generateUnusableImage,
  pickImage,
  setWebcamImage,
} from '@/e2e/support/generatedImages';
import {
  clickBodySite,
  clickButton,
  clickControl,
  findControl,
  openSampleBite,
} from '@/e2e/support/pageActions';

const RED = [255, 0, 0];
const CYAN = [0, 255, 255];
const BLUE = [0, 0, 255];

/** Returns the colour on screen at the centre of `locator`, with each channel rounded to 0 or 255. */
async function readCenterColor(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const clip = { x: x + width / 2, y: y + height / 2, width: 1, height: 1 };
  const pixel = await sharp(await locator.page().screenshot({ clip }))
    .raw()
    .toBuffer();
  return [...pixel.subarray(0, 3)].map((channel) => Math.round(channel / 255) * 255);
}

async function openCropStep(page, image) {
  await page.goto('/analyse?scenario=empty');
  await pickImage(page, 'Choose from gallery', image);
  await expect(findControl(page, 'button', 'Analyse this area')).toBeEnabled();
}

test.describe('acceptance check 9: the Inspect camera with Invert on', () => {
  test.beforeEach(async ({ page }) => {
    await setWebcamImage(page, await generateBlankImage('red'));
    await page.goto('/camera?scenario=sample');
    await clickButton(page, 'Continue');
    await expect.poll(() => readCenterColor(page.locator('video'))).toEqual(RED);
    await clickControl(page, 'switch', 'Invert');
  });

  test('inverts the live preview', async ({ page }) => {
    await expect.poll(() => readCenterColor(page.locator('video'))).toEqual(CYAN);
  });

  test('shows a saved capture in its original colours', async ({ page }) => {
    await clickButton(page, 'Take photo');
    await clickButton(page, 'Save to a bite');
    await openSampleBite(page, 'Jonas');
    await clickButton(page, /^Photo from/);

    await expect.poll(() => readCenterColor(findControl(page, 'img', /^Photo from/))).toEqual(RED);
  });
});

test.describe('acceptance check 10: the bundled model', () => {
  test('gives a drawn tick a label, a confidence and an insight', async ({ page }) => {
    await openCropStep(page, await generateTickImage());
    await clickButton(page, 'Zoom in');
    await clickButton(page, 'Zoom in');
    await clickButton(page, 'Analyse this area');

    await expect(findControl(page, 'heading', 'Tick (adult or nymph)')).toBeVisible();
    await expect(page.getByText(/^\d\d%$/)).toBeVisible();
    await expect(page.getByText(/^This looks like/)).toBeVisible();
  });

  for (const color of ['white', 'black', 'peachpuff']) {
    test(`reports a blank ${color} image as empty`, async ({ page }) => {
      await openCropStep(page, await generateBlankImage(color));
      await clickButton(page, 'Analyse this area');

      await expect(findControl(page, 'heading', 'The photo is empty')).toBeVisible();
    });
  }

  test('asks for a retake of a blurred photo', async ({ page }) => {
    await openCropStep(page, await generateUnusableImage('blurred'));
    await clickButton(page, 'Analyse this area');

    await expect(findControl(page, 'heading', 'The photo is blurred')).toBeVisible();
  });
});

test('dragging the photo selects the area that is analysed', async ({ page }) => {
  const redImage = sharp(await generateBlankImage('red'));
  await openCropStep(page, await redImage.extend({ top: 1000, background: 'blue' }).toBuffer());

  await page.mouse.move(195, 250);
  await page.mouse.down();
  await page.mouse.move(195, 600, { steps: 10 });
  await page.mouse.up();
  await clickButton(page, 'Analyse this area');
  await page.getByText('Not a diagnosis').waitFor();

  await expect
    .poll(() => readCenterColor(findControl(page, 'img', 'The analysed area')))
    .toEqual(BLUE);
});

test('the self-timer takes a photo without a second tap', async ({ page }) => {
  await setWebcamImage(page, await generateTickImage());
  await page.goto('/camera?scenario=empty');
  await clickButton(page, 'Continue');
  await clickControl(page, 'switch', 'Self-timer, 5 seconds');

  await clickButton(page, 'Take photo in 5 seconds');

  await expect(page.getByRole('timer')).toBeVisible();
  await expect(findControl(page, 'button', 'Save to a bite')).toBeVisible();
});

test.describe('the result of a capture, with its size answered', () => {
  async function saveNewBite(page) {
    await clickBodySite(page, 'leg');
    await clickButton(page, 'Save');
    await clickButton(page, 'Not now');
  }

  test.beforeEach(async ({ page }) => {
    await setWebcamImage(page, await generateTickImage());
    await page.goto('/tools?scenario=empty&analysisLabel=adult_tick');
    await clickButton(page, /^Inspect camera/);
    await clickButton(page, 'Continue');
    await clickButton(page, 'Take photo');
    await clickButton(page, 'Analyse');
    await clickButton(page, 'Analyse this area');
    await clickControl(page, 'radio', /^Nymph/);
  });

  test('reaches the PDF together with the photo', async ({ page, context }) => {
    await clickButton(page, 'Attach to a bite');
    await clickButton(page, 'New bite');
    await saveNewBite(page);

    const reportPagePromise = context.waitForEvent('page');
    await clickButton(page, 'Export PDF');
    const reportPage = await reportPagePromise;

    await expect(reportPage.getByText('Tick nymph (size stated by the user)')).toBeVisible();
    await expect(reportPage.locator('img[src^="data:image/jpeg"]')).toHaveCount(1);
  });

  test('passes through First aid to "Record this bite"', async ({ page }) => {
    await clickButton(page, /^Open First aid/);
    await clickButton(page, /^Tweezers,/);
    await clickButton(page, 'All steps');
    await clickButton(page, /Note the date/);
    await clickButton(page, 'Record this bite');
    await saveNewBite(page);

    await expect(findControl(page, 'button', /^Photo from/)).toBeVisible();
    await expect(findControl(page, 'button', 'Remove analysis: Tick nymph')).toBeVisible();
  });
});
