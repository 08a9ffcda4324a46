import { addDays } from 'date-fns/addDays';

import {
  chooseSymptom,
  clickBodySite,
  clickButton,
  clickControl,
  findControl,
  openSampleBite,
} from '@/e2e/support/pageActions';
import { test } from '@/e2e/support/screenshotFixtures';

const FULL_HEIGHT = { isFullHeight: true };
const LONG_NAME = 'Maximiliane Schmidt-Hohenlohe';

test('first bite', async ({ page, t, captureScreen }) => {
  await page.goto('/?scenario=empty');
  await page.getByText(t('journal.empty.title')).waitFor();
  await captureScreen('journal-empty');
  await clickButton(page, t('biteForm.newTitle'));
  await clickButton(page, t('common.save'));
  await captureScreen('bite-form-invalid');
  await clickBodySite(page, 'armpit');
  await clickButton(page, t('common.close'));
  await captureScreen('bite-form-discard');
  await clickButton(page, t('form.discard.cancel'));
  await clickButton(page, t('common.save'));
  await page.getByText(t('reminders.prompt.title')).waitFor();
  await captureScreen('reminder-prompt');
  await clickButton(page, t('reminders.prompt.accept'));
  await findControl(page, 'button', t('biteDetail.addCheckIn')).waitFor();
  await captureScreen('bite-detail-new');
  await clickButton(page, t('overview.title'));
  await captureScreen('symptoms-empty');
});

test('new bite and rash without a tick', async ({ page, t, captureScreen }) => {
  await page.goto('/bite/new?scenario=sample');
  await clickControl(page, 'radio', 'Lena');
  await clickBodySite(page, 'leg');
  await captureScreen('bite-form-new');
  await clickControl(page, 'checkbox', t('terms.noTickSeen'));
  await captureScreen('bite-form-no-tick');
  await clickButton(page, t('common.save'));
  await clickButton(page, t('common.notNow'));
  await page.getByText(t('checkIn.wholeBody'), { exact: true }).waitFor();
  await captureScreen('check-in-no-tick');
  await clickButton(page, t('common.save'));
  await captureScreen('check-in-rash-question');
  await clickButton(page, t('checkIn.noRashQuestion.cancel'));
  await clickButton(page, t('common.close'));
  await captureScreen('bite-detail-undescribed-rash');
  await page.goto('/');
  await findControl(page, 'button', t('overview.title')).waitFor();
  await captureScreen('journal-undescribed-rash', FULL_HEIGHT);
  await clickButton(page, new RegExp(`^${t('checkIn.describeRash.title')}, `));
  await chooseSymptom(page, t('terms.symptoms.expanding_rash'));
  await clickButton(page, t('common.save'));
  await captureScreen('bite-detail-no-tick', FULL_HEIGHT);
});

test('bite with a growing rash', async ({ page, t, captureScreen }) => {
  await page.goto('/?scenario=sample');
  await findControl(page, 'button', t('overview.title')).waitFor();
  await captureScreen('journal');
  await clickButton(page, /^Jonas:/);
  await captureScreen('bite-detail-red', FULL_HEIGHT);
  await clickButton(page, t('photos.compare'));
  await captureScreen('photo-comparison');
  await page.goBack();
  await clickButton(page, new RegExp(t('photos.takenOn', { date: '' })));
  await captureScreen('photo-viewer');
  await page.goBack();
  await clickButton(page, t('common.edit'));
  for (const rowKey of ['terms.timeBases.bitten', 'biteForm.removal', 'biteForm.where']) {
    await clickButton(page, new RegExp(`^${t(rowKey)}:`));
  }
  await captureScreen('bite-form', FULL_HEIGHT);
  await clickButton(page, t('common.close'));
  await clickButton(page, t('advice.recordVisit'));
  await captureScreen('doctor-visit');
  await clickButton(page, t('common.save'));
  await captureScreen('bite-detail-doctor-seen');
  await clickButton(page, t('overview.title'));
  await captureScreen('symptoms', FULL_HEIGHT);
  await openSampleBite(page, 'Jonas');
  await captureScreen('bite-picker');
});

test('reminder evening', async ({ page, t, captureScreen }) => {
  await page.goto('/?scenario=sample');
  await clickButton(page, t('reminders.banner.action'));
  await captureScreen('check-in');
  await clickButton(page, /^1, /);
  await clickButton(page, t('checkIn.leaveOut'));
  await clickButton(page, /^3, /);
  await chooseSymptom(page, t('terms.symptoms.redness'));
  await page.getByLabel(t('checkIn.details.diameter')).fill('5,5,5');
  await clickControl(page, 'switch', t('terms.symptoms.fever'));
  await page.getByLabel(t('checkIn.details.temperature')).fill('38,9');
  await clickButton(page, t('common.save'));
  await captureScreen('check-in-invalid', FULL_HEIGHT);
  await page.getByLabel(t('checkIn.details.diameter')).fill('3');
  await clickControl(page, 'radio', /^1 /);
  await clickButton(page, t('common.save'));
  await captureScreen('check-in-advice');
  await clickButton(page, t('checkIn.nextPerson'));
  await captureScreen('check-in-one-bite');
  await clickButton(page, t('common.save'));
  await captureScreen('check-in-question');
  await clickButton(page, t('checkIn.noSymptomsQuestion.confirm'));
  await page.getByText(t('journal.saved.title', { count: 2 })).waitFor();
  await captureScreen('journal-saved');
  await clickButton(page, /^Mia:/);
  await clickButton(page, t('overview.title'));
  await captureScreen('symptoms-fever', FULL_HEIGHT);
});

test('possible emergency', async ({ page, t, captureScreen }) => {
  await page.goto('/?scenario=sample');
  await openSampleBite(page, 'Anna');
  await clickButton(page, t('biteDetail.addCheckIn'));
  await chooseSymptom(page, t('terms.symptoms.swelling'));
  await clickButton(page, t('common.save'));
  await captureScreen('bite-detail');
  await clickButton(page, t('biteDetail.delete.action'));
  await captureScreen('bite-delete');
  await clickButton(page, t('common.cancel'));
  await clickButton(page, new RegExp(`· ${t('terms.levels.yellow')}`));
  await captureScreen('check-in-edit', FULL_HEIGHT);
  await chooseSymptom(page, t('terms.symptoms.stiff_neck'));
  await clickButton(page, t('common.save'));
  await findControl(page, 'button', t('firstAid.call.emergency.label')).waitFor();
  await captureScreen('bite-detail-emergency');
  await page.goto('/');
  await page.getByText(t('advice.possibleEmergency.warning')).waitFor();
  await captureScreen('journal-emergency');
});

test('widening redness and open advice', async ({ page, t, captureScreen }) => {
  await page.goto('/bite/new?scenario=empty');
  await clickBodySite(page, 'leg');
  await clickButton(page, t('common.save'));
  await clickButton(page, t('common.notNow'));
  await clickButton(page, t('biteDetail.addCheckIn'));
  await chooseSymptom(page, t('terms.symptoms.redness'));
  await page.getByLabel(t('checkIn.details.diameter')).fill('2');
  await clickButton(page, t('common.save'));
  await captureScreen('bite-detail-saved');
  await clickButton(page, t('biteDetail.addCheckIn'));
  await chooseSymptom(page, t('terms.symptoms.redness'));
  await page.getByLabel(t('checkIn.details.diameter')).fill('7');
  await findControl(page, 'switch', t('terms.symptoms.expanding_rash')).scrollIntoViewIfNeeded();
  await captureScreen('check-in-growth');
  await chooseSymptom(page, t('terms.symptoms.expanding_rash'));
  await clickButton(page, t('common.save'));
  await clickButton(page, t('biteDetail.addCheckIn'));
  await clickButton(page, t('checkIn.today.noSymptoms'));
  await captureScreen('bite-detail-improved');
  await page.goto('/');
  await page.getByText(t('advice.pills.open')).waitFor();
  await captureScreen('journal-improved', FULL_HEIGHT);
});

test('people', async ({ page, t, captureScreen }) => {
  await page.goto('/people?scenario=sample');
  await page.getByText('Jonas').last().waitFor();
  await captureScreen('people');
  await clickButton(page, /^Lena,/);
  await clickControl(page, 'radio', t('people.vaccinationStatuses.incomplete'));
  await captureScreen('person', FULL_HEIGHT);
  await findControl(page, 'textbox', t('biteForm.personName')).fill('mia');
  await clickButton(page, t('common.save'));
  await captureScreen('person-merge');
});

test('long name and 12 check-ins', async ({ page, t, captureScreen }) => {
  const bittenAt = new Date('2027-06-01T18:30+02:00');
  await page.clock.setSystemTime(bittenAt);
  await page.goto('/bite/new?scenario=empty');
  await clickBodySite(page, 'leg');
  await findControl(page, 'textbox', t('biteForm.personName')).fill(LONG_NAME);
  await clickButton(page, t('common.save'));
  await clickButton(page, t('common.notNow'));

  for (let dayOffset = 1; dayOffset <= 12; dayOffset += 1) {
    await page.clock.setSystemTime(addDays(bittenAt, dayOffset));
    await clickButton(page, t('biteDetail.addCheckIn'));
    await chooseSymptom(page, t('terms.symptoms.redness'));
    await page.getByLabel(t('checkIn.details.diameter')).fill(String(dayOffset / 2));
    await clickButton(page, t('common.save'));
    await findControl(page, 'button', t('biteDetail.addCheckIn')).waitFor();
  }
  await findControl(page, 'button', t('overview.title')).scrollIntoViewIfNeeded();
  await captureScreen('bite-detail-12-check-ins');
  await page.goto('/');
  await findControl(page, 'button', t('overview.title')).waitFor();
  await captureScreen('journal-long-name');
  await clickButton(page, t('overview.title'));
  await captureScreen('symptoms-12-check-ins', FULL_HEIGHT);
});

test('failed save', async ({ page, t, captureScreen }) => {
  await page.goto('/bite/new?scenario=empty&injectedFaults=write');
  await clickBodySite(page, 'leg');
  await clickButton(page, t('common.save'));
  await captureScreen('bite-form-save-failed');
});

for (const [name, url, readyMessageKey] of [
  ['journal-loading', '/?injectedFaults=slowDatabase', 'journal.removeTick'],
  ['journal-error', '/?injectedFaults=database', 'states.readError.title'],
  [
    'journal-newer-database',
    '/?scenario=empty&injectedFaults=newerDatabase',
    'states.newerDatabase.title',
  ],
  ['journal-crash', '/?scenario=empty&injectedFaults=clock', 'states.crash.title'],
  ['crash', '/symptoms?scenario=empty&injectedFaults=clock', 'states.crash.title'],
  ['journal-large', '/?scenario=large', 'reminders.banner.action'],
  ['check-in-large', '/check-in?scenario=large', 'checkIn.wholeBody'],
  ['people-empty', '/people?scenario=empty', 'people.emptyTitle'],
  ['missing-record', '/bite/deleted?scenario=empty', 'states.missingRecord.title'],
]) {
  test(name, async ({ page, t, captureScreen }) => {
    await page.goto(url);
    await page.getByText(t(readyMessageKey), { exact: true }).waitFor();
    await captureScreen(name);
  });
}
