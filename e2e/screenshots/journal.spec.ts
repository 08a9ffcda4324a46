import { addDays } from 'date-fns/addDays';

import { clickButton, clickControl, findControl, openSampleBite } from '@/e2e/support/pageActions';
import { test } from '@/e2e/support/screenshotFixtures';

const FULL_HEIGHT = { isFullHeight: true };
const MILD_SYMPTOM_CODES = ['redness', 'headache', 'fatigue', 'muscle_ache'];
const LONG_NAME = 'Maximiliane Schmidt-Hohenlohe';

test('first bite', async ({ page, t, captureScreen }) => {
  await page.goto('/?scenario=empty');
  await page.getByText(t('journal.empty.title')).waitFor();
  await captureScreen('journal-empty');
  await clickButton(page, t('biteForm.newTitle'));
  await clickButton(page, t('common.save'));
  await captureScreen('bite-form-invalid');
  await clickControl(page, 'radio', t('terms.bodySites.armpit'));
  await clickButton(page, t('common.close'));
  await captureScreen('bite-form-discard');
  await clickButton(page, t('form.discard.cancel'));
  await clickButton(page, t('common.save'));
  await page.getByText(t('reminders.prompt.title')).waitFor();
  await captureScreen('reminder-prompt');
  await clickButton(page, t('reminders.prompt.accept'));
  await captureScreen('bite-detail-new');
  await clickButton(page, t('overview.title'));
  await captureScreen('symptoms-empty');
});

test('bite with a growing rash', async ({ page, t, captureScreen }) => {
  await page.goto('/?scenario=sample');
  await findControl(page, 'button', t('overview.title')).waitFor();
  await captureScreen('journal');
  await openSampleBite(page, 'Jonas');
  await captureScreen('bite-detail-red', FULL_HEIGHT);
  await clickButton(page, t('photos.compare'));
  await captureScreen('photo-comparison');
  await page.goBack();
  await clickButton(page, new RegExp(t('photos.takenOn', { date: '' })));
  await captureScreen('photo-viewer');
  await page.goBack();
  await clickButton(page, t('common.edit'));
  await captureScreen('bite-form', FULL_HEIGHT);
  await clickButton(page, t('common.close'));
  await clickButton(page, t('overview.title'));
  await captureScreen('symptoms', FULL_HEIGHT);
  await openSampleBite(page, 'Jonas');
  await captureScreen('bite-picker');
  await openSampleBite(page, 'Lena');
  await captureScreen('symptoms-earlier-red');
});

test('check-in', async ({ page, t, captureScreen }) => {
  await page.goto('/?scenario=sample');
  await openSampleBite(page, 'Mia');
  await captureScreen('bite-detail');
  await clickButton(page, t('biteDetail.delete.action'));
  await captureScreen('bite-delete');
  await clickButton(page, t('common.cancel'));
  await clickButton(page, t('biteDetail.addCheckIn'));
  await captureScreen('check-in');
  await clickControl(page, 'switch', t('terms.symptoms.expanding_rash'));
  await clickControl(page, 'switch', t('terms.symptoms.stiff_neck'));
  await page.getByLabel(t('checkIn.rashDiameter')).fill('5,5,5');
  await clickButton(page, t('common.save'));
  await captureScreen('check-in-invalid', FULL_HEIGHT);
  await page.getByLabel(t('checkIn.rashDiameter')).fill('3,5');
  await clickButton(page, t('common.save'));
  await page.getByText(t('advice.possibleEmergency.warning')).waitFor();
  await captureScreen('bite-detail-emergency');
  await clickButton(page, new RegExp(`· ${t('terms.levels.yellow')}`));
  await captureScreen('check-in-edit', FULL_HEIGHT);
});

test('long name and 30 check-ins', async ({ page, t, captureScreen }) => {
  const bittenAt = new Date('2027-06-01T18:30+02:00');
  await page.clock.setSystemTime(bittenAt);
  await page.goto('/bite/new?scenario=empty&removalMethod=loop');
  await clickControl(page, 'radio', t('terms.bodySites.knee-back'));
  await findControl(page, 'textbox', t('biteForm.personName')).fill(LONG_NAME);
  await clickButton(page, t('common.save'));
  await clickButton(page, t('common.notNow'));

  for (let dayOffset = 1; dayOffset <= 30; dayOffset += 1) {
    await page.clock.setSystemTime(addDays(bittenAt, dayOffset));
    await clickButton(page, t('biteDetail.addCheckIn'));
    if (dayOffset % 3 === 0) {
      const symptomCode = MILD_SYMPTOM_CODES[dayOffset % MILD_SYMPTOM_CODES.length];
      await clickControl(page, 'switch', t(`terms.symptoms.${symptomCode}`));
    }
    await clickButton(page, t('common.save'));
    await findControl(page, 'button', t('biteDetail.addCheckIn')).waitFor();
  }
  await findControl(page, 'button', t('overview.title')).scrollIntoViewIfNeeded();
  await captureScreen('bite-detail-30-check-ins');
  await page.goto('/');
  await findControl(page, 'button', t('overview.title')).waitFor();
  await captureScreen('journal-long-name');
  await clickButton(page, t('overview.title'));
  await captureScreen('symptoms-30-check-ins', FULL_HEIGHT);
});

test('failed save', async ({ page, t, captureScreen }) => {
  await page.goto('/bite/new?scenario=empty&injectedFaults=write');
  await clickControl(page, 'radio', t('terms.bodySites.leg'));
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
  ['crash', '/risk?scenario=empty&districtId=08317&injectedFaults=clock', 'states.crash.title'],
  ['journal-large', '/?scenario=large', 'journal.sections.watching'],
  ['missing-record', '/bite/deleted?scenario=empty', 'states.missingRecord.title'],
]) {
  test(name, async ({ page, t, captureScreen }) => {
    await page.goto(url);
    await page.getByText(t(readyMessageKey)).waitFor();
    await captureScreen(name);
  });
}
