import { clickButton, findControl } from '@/e2e/support/pageActions';
import { test } from '@/e2e/support/screenshotFixtures';
import { DATASET_YEAR } from '@/lib/domain/risk/districts';

const FULL_HEIGHT = { isFullHeight: true };
const HANAU_ID = '06415';

const LOCATED_STATES = [
  ['outside', 'position=48.5734,7.7521,20', 'risk.statuses.outside'],
  ['unreliable', 'position=52.52,13.405,8000', 'risk.notes.unreliableTitle'],
  ['near-border', 'position=49.168,9.22,600', 'risk.notes.nearbyDesignated'],
  ['services-off', 'injectedFaults=locationServices', 'risk.lookupStates.servicesOff.title'],
  ['geometry-failure', 'injectedFaults=geometry', 'risk.lookupStates.geometry.title'],
];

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
  await page.getByLabel(t('risk.picker.search')).fill('Gengenbach');
  await captureScreen('risk-picker-empty');
  await page.getByLabel(t('risk.picker.search')).fill('heilbronn');
  await clickButton(page, new RegExp(`^Heilbronn, ${t('risk.district.city')}`));
  await captureScreen('risk-undesignated');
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

test('district of a bite', async ({ page, t, captureScreen }) => {
  await page.goto('/bite/new?scenario=empty');
  await findControl(page, 'textbox', t('terms.note')).scrollIntoViewIfNeeded();
  await captureScreen('risk-form-empty');
  await clickButton(page, t('risk.actions.locate'));
  await page.getByText('Ortenaukreis').waitFor();
  await captureScreen('risk-form-located');
});

test('ambiguous position of a bite', async ({ page, t, captureScreen }) => {
  await page.goto('/bite/new?scenario=empty&position=49.168,9.22,8000');
  await clickButton(page, t('risk.actions.locate'));
  await page.getByText(t('risk.form.ambiguous')).scrollIntoViewIfNeeded();
  await captureScreen('risk-form-ambiguous');
});
