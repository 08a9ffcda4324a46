import { test } from '@/e2e/support/screenshotFixtures';

test('First aid tab', async ({ page, t, captureScreen }) => {
  await page.goto('/first-aid');
  await page.getByRole('heading', { name: t('common.tabs.firstAid') }).waitFor();
  await captureScreen('first-aid');
});
