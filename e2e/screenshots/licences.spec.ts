import { test } from '@/e2e/support/screenshotFixtures';
import { clickRow } from '@/e2e/support/settingsActions';

test('licences', async ({ page, t, captureScreen }) => {
  await page.goto('/settings/licences');
  await page.getByText(t('about.licences.introduction')).waitFor();
  await captureScreen('licences');
  await clickRow(page, t('about.licences.purposes.boundaries.title'));
  await captureScreen('licence-boundaries');
  await page.goBack();
  await clickRow(page, t('about.licences.purposes.localities.title'));
  await captureScreen('licence-localities');
  await page.goBack();
  await clickRow(page, t('about.licences.purposes.trainingPhotos.title'));
  await captureScreen('licence-training-photos');
  await page.goBack();
  await page
    .getByText(t('about.licences.librariesSection'), { exact: true })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen('licences-libraries');
  await clickRow(page, '@expo-google-fonts/figtree');
  await captureScreen('licence-library');
});
