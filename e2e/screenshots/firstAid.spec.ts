import { test } from '@/e2e/support/screenshotFixtures';
import { getForwardAction, listGuideSteps } from '@/lib/domain/guides';

const GUIDE_SECTIONS = {
  tweezers: 'removal',
  card: 'removal',
  loop: 'removal',
  aftercare: 'aftercare',
};
const HELP_PAGES = ['noTool', 'mistakes', 'remnant', 'doctor', 'sources'];

test('First aid tab and help pages', async ({ page, t, captureScreen }) => {
  await page.goto('/first-aid');
  await page.getByRole('heading', { name: t('common.tabs.firstAid') }).waitFor();
  await captureScreen('first-aid', { isFullHeight: true });

  for (const helpPage of HELP_PAGES) {
    await page.getByRole('button', { name: t(`firstAid.${helpPage}.title`) }).click();
    await captureScreen(`help-${helpPage}`, { isFullHeight: true });
    await page.goBack();
  }
});

for (const [guideId, section] of Object.entries(GUIDE_SECTIONS)) {
  test(`${guideId} guide`, async ({ page, t, captureScreen }) => {
    await page.goto(`/guide/${guideId}`);
    const steps = listGuideSteps(guideId).filter((step) => step.section === section);

    for (const step of steps) {
      await page.getByRole('heading', { name: t(`guides.steps.${step.id}.title`) }).waitFor();
      await captureScreen(`guide-${guideId}-${step.number}`);
      if (getForwardAction(step) === 'next') {
        await page.getByRole('button', { name: t('guides.next'), exact: true }).click();
      }
    }
  });
}

test('list of all steps', async ({ page, t, captureScreen }) => {
  await page.goto('/guide/tweezers');
  await page.getByRole('button', { name: t('guides.allSteps') }).click();
  await captureScreen('guide-list');
  await captureScreen('guide-list-full', { isFullHeight: true });
});
