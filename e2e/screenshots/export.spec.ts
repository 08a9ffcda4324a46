import { clickButton, clickControl, findControl, openSampleBite } from '@/e2e/support/pageActions';
import { test } from '@/e2e/support/screenshotFixtures';

const FULL_HEIGHT = { isFullHeight: true };

/** Holds the next export at its first photo. */
function suspendImageDecoding(page) {
  return page.evaluate(() => {
    window.createImageBitmap = () => new Promise(() => undefined);
  });
}

test('export', async ({ page, t, captureScreen }) => {
  await page.goto('/export?scenario=sample&injectedFaults=print');
  await page.getByText(t('report.export.summaryScope.bite')).waitFor();
  await captureScreen('export-bite');
  await clickControl(page, 'radio', t('report.export.scopes.person'));
  await captureScreen('export-person', FULL_HEIGHT);
  await clickControl(page, 'radio', t('report.export.scopes.all'));
  await captureScreen('export-all');
  await clickButton(page, t('report.export.generatePdf'));
  await findControl(page, 'button', t('common.retry')).waitFor();
  await captureScreen('export-failure');

  await suspendImageDecoding(page);
  await clickButton(page, t('common.retry'));
  await findControl(page, 'progressbar', /1/).waitFor();
  await captureScreen('export-progress');
});

test('export of a year', async ({ page, t, captureScreen }) => {
  await page.goto('/export?scenario=large');
  await clickControl(page, 'radio', t('report.export.scopes.person'));
  await captureScreen('export-person-years', FULL_HEIGHT);
  await clickControl(page, 'radio', t('report.export.scopes.all'));
  await clickControl(page, 'radio', /^\d{4}$/);
  await captureScreen('export-year', FULL_HEIGHT);
});

test('export without bites', async ({ page, t, captureScreen }) => {
  await page.goto('/export?scenario=empty');
  await page.getByText(t('report.export.emptyMessage')).waitFor();
  await captureScreen('export-empty');
});

test('export from Bite detail', async ({ page, t, captureScreen }) => {
  await page.goto('/?scenario=sample&injectedFaults=print');
  await openSampleBite(page, 'Jonas');
  await captureScreen('export-buttons');
  await clickButton(page, t('report.export.exportPdf'));
  await findControl(page, 'button', t('common.retry')).waitFor();
  await captureScreen('export-button-failure');
  await clickButton(page, t('common.cancel'));
  await suspendImageDecoding(page);
  await clickButton(page, t('report.export.exportPdf'));
  await captureScreen('export-button-busy');
});
