import {
  generateTickImage,
  generateUnusableImage,
  pickImage,
  setWebcamImage,
} from '@/e2e/support/generatedImages';
import { clickBodySite, clickButton, clickControl } from '@/e2e/support/pageActions';
import { test } from '@/e2e/support/screenshotFixtures';
import { PHOTO_DEFECTS } from '@/lib/domain/classifier/photoDefect';

const FULL_HEIGHT = { isFullHeight: true };

async function cropTickImage(page, t) {
  await pickImage(page, t('analysis.source.gallery'), await generateTickImage());
  await page.getByRole('img', { name: t('analysis.crop.photo') }).waitFor();
  await clickButton(page, t('camera.zoomIn'));
  await clickButton(page, t('camera.zoomIn'));
}

test('analysis for a new bite', async ({ page, t, captureScreen }) => {
  await page.goto('/analyse?scenario=empty&analysisLabel=adult_tick');
  await page.getByText(t('analysis.source.title')).waitFor();
  await captureScreen('analyse');
  await cropTickImage(page, t);
  await captureScreen('analyse-crop');
  await clickButton(page, t('analysis.crop.action'));
  await page.getByText(t('analysis.disclaimer')).waitFor();
  await captureScreen('analyse-tick');
  await captureScreen('analyse-size-question', FULL_HEIGHT);
  await clickControl(page, 'radio', new RegExp(`^${t('analysis.sizes.nymph.name')}`));
  await captureScreen('analyse-size-answered', FULL_HEIGHT);
  await clickButton(page, new RegExp(`^${t('states.openFirstAid')}`));
  await captureScreen('analyse-tools');
  await clickButton(page, t('common.cancel'));
  await clickButton(page, t('common.close'));
  await captureScreen('analyse-discard');
  await clickButton(page, t('analysis.discard.cancel'));
  await clickButton(page, t('analysis.attach.action'));
  await clickButton(page, t('biteForm.newTitle'));
  await page.getByText(t('analysis.attached.title')).waitFor();
  await captureScreen('analyse-new-bite');
  await clickBodySite(page, 'leg');
  await clickButton(page, t('common.save'));
  await clickButton(page, t('common.notNow'));
  await page.getByText(t('terms.noCheckIn')).last().waitFor();
  await captureScreen('analyse-attached', FULL_HEIGHT);
  await clickButton(page, new RegExp(`^${t('analysis.labels.nymph')}`));
  await captureScreen('analyse-attached-picture');
});

for (const label of ['engorged_tick', 'not_tick', 'uncertain']) {
  test(`result ${label}`, async ({ page, t, captureScreen }) => {
    await page.goto(`/analyse?scenario=empty&analysisLabel=${label}`);
    await cropTickImage(page, t);
    await clickButton(page, t('analysis.crop.action'));
    await page.getByText(t('analysis.disclaimer')).waitFor();
    await captureScreen(`analyse-${label}`, FULL_HEIGHT);
  });
}

for (const defect of PHOTO_DEFECTS) {
  test(`unusable photo ${defect}`, async ({ page, t, captureScreen }) => {
    await page.goto(`/analyse?scenario=empty&photoDefect=${defect}`);
    await pickImage(page, t('analysis.source.gallery'), await generateUnusableImage(defect));
    await clickButton(page, t('analysis.crop.action'));
    await page
      .getByText(t(`analysis.defects.${defect}.title`))
      .first()
      .waitFor();
    await captureScreen(`analyse-${defect}`);
  });
}

test('replacing a capture', async ({ page, t, captureScreen }) => {
  await setWebcamImage(page, await generateTickImage());
  await page.goto('/camera?scenario=empty&analysisLabel=not_tick');
  await clickButton(page, t('camera.permission.action'));
  await clickButton(page, t('camera.shutter'));
  await clickButton(page, t('camera.review.analyse'));
  await clickButton(page, t('analysis.crop.action'));
  await clickButton(page, t('common.discard'));
  await captureScreen('analyse-discard-capture');
  await clickButton(page, t('analysis.discardCapture.cancel'));
  await clickButton(page, new RegExp(`^${t('analysis.nextSteps.inspect')}`));
  await clickButton(page, t('camera.shutter'));
  await clickButton(page, t('camera.review.usePhoto'));
  await captureScreen('analyse-replace');
});

test('progress', async ({ page, t, captureScreen }) => {
  // The request for the model never completes.
  await page.route(/\.tflite/, () => undefined);
  await page.goto('/analyse?scenario=empty');
  await cropTickImage(page, t);
  await clickButton(page, t('analysis.crop.action'));
  await captureScreen('analyse-progress');
});

test('unreadable photo', async ({ page, t, captureScreen }) => {
  await page.addInitScript(() => {
    OffscreenCanvas.prototype.convertToBlob = () => Promise.reject(new Error('EncodingError'));
  });
  await page.goto('/analyse?scenario=empty');
  await pickImage(page, t('analysis.source.gallery'), await generateTickImage());
  await page.getByText(t('analysis.failures.unreadable.title')).waitFor();
  await captureScreen('analyse-unreadable');
});

test('model failure', async ({ page, t, captureScreen }) => {
  await page.goto('/analyse?scenario=empty&injectedFaults=classifier');
  await cropTickImage(page, t);
  await clickButton(page, t('analysis.crop.action'));
  await page.getByText(t('analysis.failures.unavailable.title')).waitFor();
  await captureScreen('analyse-unavailable');
});
