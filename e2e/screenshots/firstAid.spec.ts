import { generateTickImage, setWebcamImage } from '@/e2e/support/generatedImages';
import { clickButton, clickControl } from '@/e2e/support/pageActions';
import { test } from '@/e2e/support/screenshotFixtures';
import { isLastInSection, listGuideSteps } from '@/lib/domain/guides';

const GUIDE_SECTIONS = {
  tweezers: 'removal',
  card: 'removal',
  loop: 'removal',
  aftercare: 'aftercare',
};
const SECTION_IDS = ['removal', 'aftercare', 'warningSigns'];
const HELP_PAGES = {
  'no-tool': 'noTool',
  'tick-or-mole': 'tickOrMole',
  'difficult-spot': 'difficultSpot',
  stuck: 'stuck',
  mistakes: 'mistakes',
  remnant: 'remnant',
  questions: 'questions',
  doctor: 'doctor',
  rash: 'rash',
  sources: 'sources',
};
const TOPIC_LIST_ROUTES = ['difficult-spot', 'questions'];

async function openStep(page, t, stepId) {
  const { section, number, sectionStepCount } = listGuideSteps('tweezers').find(
    ({ id }) => id === stepId,
  );
  const position = t(`guides.position.${section}`, { number, stepCount: sectionStepCount });
  await clickButton(page, t('guides.allSteps'));
  await clickButton(page, new RegExp(`^${position}`));
}

test('First aid tab', async ({ page, t, captureScreen }) => {
  await page.goto('/first-aid');

  for (const sectionId of SECTION_IDS) {
    await page.getByRole('radio', { name: t(`firstAid.sections.${sectionId}`) }).click();
    await captureScreen(`first-aid-${sectionId}`, { isFullHeight: true });
  }
});

for (const [route, messageGroup] of Object.entries(HELP_PAGES)) {
  test(`help page ${route}`, async ({ page, t, captureScreen }) => {
    await page.goto(`/help/${route}`);
    await page.getByRole('heading', { name: t(`firstAid.${messageGroup}.title`) }).waitFor();
    await captureScreen(`help-${route}`, { isFullHeight: true });
  });
}

for (const route of TOPIC_LIST_ROUTES) {
  test(`expanded topics of ${route}`, async ({ page, t, captureScreen }) => {
    const topics = t(`firstAid.${HELP_PAGES[route]}.topics`, { returnObjects: true });
    await page.goto(`/help/${route}`);

    for (const [topicId, { title, summary }] of Object.entries(topics)) {
      await page.getByRole('button', { name: `${title}, ${summary}` }).click();
      await captureScreen(`help-${route}-${topicId}`);
    }
  });
}

test('rash page with bites', async ({ page, t, captureScreen }) => {
  await page.goto('/help/rash?scenario=sample');
  const checkInButton = page.getByRole('button', { name: t('firstAid.rash.checkIn') });
  await checkInButton.waitFor();
  await captureScreen('help-rash-check-in', { isFullHeight: true });

  await checkInButton.click();
  await captureScreen('help-rash-bites');
});

test('rash page without a database', async ({ page, t, captureScreen }) => {
  await page.goto('/help/rash?injectedFaults=database');
  await page.getByRole('heading', { name: t('firstAid.rash.title') }).waitFor();
  await captureScreen('help-rash-no-database');
});

for (const [guideId, section] of Object.entries(GUIDE_SECTIONS)) {
  test(`${guideId} guide`, async ({ page, t, captureScreen }) => {
    await page.goto(`/guide/${guideId}`);
    const steps = listGuideSteps(guideId).filter((step) => step.section === section);

    for (const step of steps) {
      await page.getByRole('heading', { name: t(`guides.steps.${step.id}.title`) }).waitFor();
      await captureScreen(`guide-${guideId}-${step.number}`);
      if (!isLastInSection(step)) {
        await page.getByRole('button', { name: t('guides.next'), exact: true }).click();
      }
    }
  });
}

test('list of all steps', async ({ page, t, captureScreen }) => {
  await page.goto('/guide/tweezers');
  await openStep(page, t, 'tweezersGrip');
  await clickButton(page, t('guides.allSteps'));
  await captureScreen('guide-list');
  await captureScreen('guide-list-full', { isFullHeight: true });
});

test('answers in a guide', async ({ page, t, captureScreen }) => {
  await setWebcamImage(page, await generateTickImage());
  await page.goto('/guide/tweezers?scenario=empty');
  await openStep(page, t, 'tweezersLoosen');
  await clickButton(page, t('guides.finishRemoval'));
  await clickControl(page, 'radio', t('biteForm.yes'));
  await captureScreen('guide-answer-whole');

  await clickButton(page, t('common.back'));
  await captureScreen('guide-answer-removal');

  await openStep(page, t, 'markSite');
  await clickButton(page, t('guides.answers.takePhoto'));
  await clickButton(page, t('camera.permission.action'));
  await clickButton(page, t('camera.shutter'));
  await clickButton(page, t('camera.review.usePhoto'));
  await captureScreen('guide-answer-photo');

  await openStep(page, t, 'noteDate');
  await captureScreen('guide-answer-summary');

  await clickButton(page, t('common.close'));
  await captureScreen('guide-closing');

  await clickButton(page, t('guides.recordBite'));
  await page.getByRole('button', { name: t('common.save') }).waitFor();
  await captureScreen('guide-form');
});

test('hands-free', async ({ page, t, captureScreen }) => {
  await page.goto('/guide/tweezers');
  await openStep(page, t, 'tweezersPull');
  await clickButton(page, t('guides.handsFree.turnOn'));
  await captureScreen('hands-free-speaking');

  await page.getByText(/in \d+\ss$/).waitFor();
  await captureScreen('hands-free-waiting');

  await page
    .getByText(t('guides.handsFree.end.removal'), { exact: true })
    .waitFor({ timeout: 60_000 });
  await captureScreen('hands-free-end');

  await openStep(page, t, 'tweezersGrip');
  await captureScreen('hands-free-paused');
});

test('hands-free without a voice', async ({ page, t, captureScreen }) => {
  await page.goto('/guide/loop?injectedFaults=voice');
  await clickButton(page, t('guides.handsFree.turnOn'));
  await captureScreen('hands-free-no-voice');
});
