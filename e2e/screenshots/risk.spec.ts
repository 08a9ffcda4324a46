import { clickBodySite, clickButton, findControl } from '@/e2e/support/pageActions';
import { test } from '@/e2e/support/screenshotFixtures';
import { DATASET_YEAR } from '@/lib/domain/risk/districts';

const FULL_HEIGHT = { isFullHeight: true };
const HANAU_ID = '06415';

const LOCATED_STATES = [
  ['outside', 'position=48.5734,7.7521,20', 'risk.statuses.outside'],
  ['unreliable', 'position=52.52,13.405,8000', 'risk.notes.unreliableTitle'],
  ['near-border', 'position=49.178,9.22,20', 'risk.notes.nearPosition.no_risk'],
  ['refining', 'position=49.135,9.262,2000', 'risk.lookupStates.refining.title'],
  ['services-off', 'injectedFaults=locationServices', 'risk.lookupStates.servicesOff.title'],
  ['geometry-failure', 'injectedFaults=geometry', 'risk.lookupStates.geometry.title'],
];

async function searchPlace(page, t, query) {
  await page.getByLabel(t('risk.picker.search')).fill(query);
}

async function pickPlace(page, t, name) {
  await searchPlace(page, t, name);
  await clickButton(page, new RegExp(`^${name},`));
}

/** Opens a bite form that can be saved, and scrolls to its place fields. */
async function openPlaceFields(page, t, query) {
  await page.goto(`/bite/new?${query}`);
  await clickBodySite(page, 'leg');
  await clickButton(page, new RegExp(`^${t('biteForm.where')}`));
  await scrollToPlaceFields(page, t);
}

function scrollToPlaceFields(page, t) {
  return findControl(page, 'button', new RegExp(`^${t('biteForm.where')}`)).evaluate((row) =>
    row.scrollIntoView(),
  );
}

test('tools, result and picker', async ({ page, t, captureScreen }) => {
  await page.goto('/tools?scenario=empty');
  await page.getByText(t('tools.subtitle')).waitFor();
  await captureScreen('tools');
  await clickButton(page, new RegExp(`^${t('tools.risk.title')}`));
  await captureScreen('risk-intro');
  await clickButton(page, t('risk.actions.locate'));
  await page.getByText('Ortenaukreis').waitFor();
  await captureScreen('risk-inside');
  await captureScreen('risk-inside-full', FULL_HEIGHT);
  await clickButton(page, t('risk.map.zoomIn'));
  await captureScreen('risk-zoomed');
  await clickButton(page, t('risk.map.zoomOut'));
  await clickButton(page, t('risk.actions.pickAnother'));
  await captureScreen('risk-picker');
  await searchPlace(page, t, 'Neustadt');
  await captureScreen('risk-picker-namesakes');
  await searchPlace(page, t, 'Singen');
  await captureScreen('risk-picker-suggestions');
  await searchPlace(page, t, '79098');
  await captureScreen('risk-picker-postcode');
  await searchPlace(page, t, 'Mallorca');
  await captureScreen('risk-picker-empty');
  await pickPlace(page, t, 'Kiel');
  await captureScreen('risk-undesignated');
});

test('town at a status border, with location access denied', async ({ page, t, captureScreen }) => {
  await page.goto('/risk?scenario=empty&deniedPermissions=location');
  await clickButton(page, t('risk.actions.pick'));
  await pickPlace(page, t, 'Neckarsulm');
  await captureScreen('risk-town');
  await clickButton(page, t('risk.map.zoomIn'));
  await captureScreen('risk-town-zoomed');
  await clickButton(page, t('risk.actions.locate'));
  await captureScreen('risk-town-denied');
});

for (const [name, query, messageKey] of LOCATED_STATES) {
  test(name, async ({ page, t, captureScreen }) => {
    await page.goto(`/risk?scenario=empty&${query}`);
    await clickButton(page, t('risk.actions.locate'));
    await page.getByText(t(messageKey)).waitFor();
    await captureScreen(`risk-${name}`);
  });
}

test('denied, locating and timeout', async ({ page, t, captureScreen }) => {
  await page.goto('/risk?scenario=empty&deniedPermissions=location&injectedFaults=location');
  await page.getByText(t('risk.lookupStates.denied.title')).waitFor();
  await captureScreen('risk-denied');
  await clickButton(page, t('common.openSystemSettings'));
  await captureScreen('risk-locating');
  await page.getByText(t('risk.lookupStates.timeout.title')).waitFor({ timeout: 30_000 });
  await captureScreen('risk-timeout');
});

test('inherited designation and outdated dataset', async ({ page, t, captureScreen }) => {
  await page.clock.setSystemTime(`${DATASET_YEAR + 1}-06-01T12:00`);
  await page.goto(`/risk?scenario=empty&districtId=${HANAU_ID}`);
  await page.getByText(t('risk.notes.outdatedTitle')).waitFor();
  await captureScreen('risk-inherited-and-outdated', FULL_HEIGHT);
});

test('place of a bite', async ({ page, t, captureScreen }) => {
  await openPlaceFields(page, t, 'scenario=sample');
  await captureScreen('risk-form-empty');
  await clickButton(page, t('risk.actions.pick'));
  await pickPlace(page, t, 'Binz');
  await scrollToPlaceFields(page, t);
  await captureScreen('risk-form-town');
  await clickButton(page, t('risk.form.remove'));
  await clickButton(page, t('risk.form.outside'));
  await scrollToPlaceFields(page, t);
  await captureScreen('risk-form-outside');
});

test('pending position of a bite', async ({ page, t, captureScreen }) => {
  await openPlaceFields(page, t, 'scenario=empty&injectedFaults=location');
  await clickButton(page, t('risk.actions.locate'));
  await captureScreen('risk-form-locating');
  await clickButton(page, t('common.save'));
  await captureScreen('risk-form-question-pending');
  await page.getByText(t('risk.question.failed')).waitFor();
  await captureScreen('risk-form-question-failed');
});

test('ambiguous position of a bite', async ({ page, t, captureScreen }) => {
  await openPlaceFields(page, t, 'scenario=empty&position=49.135,9.262,2000');
  await clickButton(page, t('risk.actions.locate'));
  await page.getByText(t('risk.form.ambiguous')).waitFor();
  await scrollToPlaceFields(page, t);
  await captureScreen('risk-form-ambiguous');
  await clickButton(page, t('common.save'));
  await captureScreen('risk-form-question-ambiguous');
});
