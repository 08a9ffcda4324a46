import { expect } from '@playwright/test';

import { generateTickImage, pickImage, setWebcamImage } from '@/e2e/support/generatedImages';
import { clickBodySite, clickButton, clickControl, findControl } from '@/e2e/support/pageActions';
import { test } from '@/e2e/support/screenshotFixtures';
import { MAX_BITE_PHOTO_COUNT } from '@/lib/domain/limits';

async function startCamera(page, t) {
  await clickButton(page, t('camera.permission.action'));
  await expect(findControl(page, 'button', t('camera.shutter'))).toBeEnabled();
}

async function addFullBite(page, t) {
  const image = await generateTickImage();
  await page.goto('/bite/new?scenario=empty');
  await clickBodySite(page, 'leg');
  for (let index = 0; index < MAX_BITE_PHOTO_COUNT; index += 1) {
    await pickImage(page, t('photos.gallery'), image);
    await findControl(page, 'button', t('photos.remove', { number: index + 1 })).waitFor();
  }
  await clickButton(page, t('common.save'));
  await clickButton(page, t('common.notNow'));
}

test.beforeEach(async ({ page }) => {
  await setWebcamImage(page, await generateTickImage());
});

test('capture without a bite', async ({ page, t, captureScreen }) => {
  await page.goto('/camera?scenario=empty');
  await page.getByText(t('camera.permission.title')).waitFor();
  await captureScreen('camera-permission');
  await startCamera(page, t);
  await captureScreen('camera');
  await clickControl(page, 'switch', t('camera.invert'));
  await clickButton(page, t('camera.zoomIn'));
  await clickButton(page, t('camera.zoomIn'));
  await captureScreen('camera-inverted');
  await clickButton(page, t('camera.shutter'));
  await page.getByText(t('camera.review.trueColors')).waitFor();
  await captureScreen('camera-review');
  await clickButton(page, t('common.close'));
  await captureScreen('camera-discard');
  await clickButton(page, t('camera.discard.cancel'));
  await clickButton(page, t('camera.save.action'));
  await captureScreen('camera-no-bites');
  await clickButton(page, t('biteForm.newTitle'));
  await clickButton(page, t('photos.camera'));
  await clickButton(page, t('camera.shutter'));
  await findControl(page, 'button', t('camera.review.usePhoto')).waitFor();
  await captureScreen('camera-review-form');
});

test('self-timer', async ({ page, t, captureScreen }) => {
  await page.goto('/camera?scenario=empty');
  await startCamera(page, t);
  await clickControl(page, 'switch', t('camera.timer.switch', { seconds: 5 }));
  await captureScreen('camera-timer');
  await clickButton(page, t('camera.timer.start', { seconds: 5 }));
  await captureScreen('camera-countdown');
});

test('full bite', async ({ page, t, captureScreen }) => {
  await addFullBite(page, t);
  await page.goto('/camera?analysisLabel=adult_tick');
  await startCamera(page, t);
  await clickButton(page, t('camera.shutter'));
  await clickButton(page, t('camera.save.action'));
  await captureScreen('camera-choose-bite');
  await clickButton(page, new RegExp(`^${t('terms.sidedBodySites.left.leg')},`));
  await page.getByText(t('camera.photoLimitReached.message')).waitFor();
  await captureScreen('camera-bite-full');
  await clickButton(page, t('common.cancel'));
  await clickButton(page, t('camera.review.analyse'));
  await clickButton(page, t('analysis.crop.action'));
  await clickButton(page, t('analysis.attach.action'));
  await clickButton(page, new RegExp(`^${t('terms.sidedBodySites.left.leg')},`));
  await page.getByText(t('analysis.failures.photoLimitReached.message')).waitFor();
  await captureScreen('analyse-bite-full');
});

test('failures', async ({ page, t, captureScreen }) => {
  await page.goto('/camera?deniedPermissions=camera&purpose=form');
  await page.getByText(t('camera.denied.saveFirst')).waitFor();
  await captureScreen('camera-denied-form');
  await page.goto('/camera?deniedPermissions=camera&injectedFaults=camera');
  await page.getByText(t('camera.denied.title')).waitFor();
  await captureScreen('camera-denied');
  await clickButton(page, t('common.openSystemSettings'));
  await page.getByText(t('camera.unavailable.title')).waitFor();
  await captureScreen('camera-unavailable');
  await page.goto('/camera?injectedFaults=capture');
  await startCamera(page, t);
  await clickButton(page, t('camera.shutter'));
  await captureScreen('camera-capture-failed');
});
