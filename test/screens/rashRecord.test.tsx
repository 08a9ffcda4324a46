import { screen } from '@testing-library/react-native';

import { listStatusPills } from '@/components/level/statusPills';
import { loadBiteSummaries } from '@/lib/services/followUp';
import { chooseSymptom } from '@/test/support/formActions';
import { addBite, addCheckIn, loadBite } from '@/test/support/journalRecords';
import { renderApp } from '@/test/support/renderApp';
import { createTestDevice } from '@/test/support/testDevice';
import { pressButton } from '@/test/support/userActions';

let device;
let rashId;

beforeEach(async () => {
  device = await createTestDevice('2027-06-01T12:00');
  rashId = await addBite(device, { personName: 'Mia', bodySite: 'arm', timeBasis: 'noticed' });
});

describe('a rash without a check-in', () => {
  it('has a yellow pill', () => {
    const [rash] = loadBiteSummaries(device.context);

    expect(listStatusPills(device.context.t, rash)).toMatchObject([{ tone: 'yellow' }]);
  });

  it.each([
    ['the Journal', () => '/'],
    ['its detail', () => `/bite/${rashId}`],
  ])('has a prompt in %s that opens its check-in', async (_, getUrl) => {
    await renderApp({ device, initialUrl: getUrl() });

    await pressButton(/^Describe the rash, /);

    expect(screen).toHavePathname(`/bite/${rashId}/check-in`);
  });

  it('has no "Found a rash?" link in its check-in', async () => {
    await renderApp({ device, initialUrl: `/bite/${rashId}/check-in` });

    expect(screen.queryByText('Found a rash?')).toBeNull();
  });

  it('can be backed up without any bite', async () => {
    await renderApp({ device, initialUrl: '/data/backup' });

    expect(screen.getByLabelText('Rash: 1')).toBeOnTheScreen();
  });
});

describe('with a bite of the same person, both due', () => {
  let biteId;

  beforeEach(async () => {
    biteId = await addBite(device, { personName: 'Mia', bittenAt: new Date('2027-06-01T09:00') });
    device.now = new Date('2027-06-04T19:05');
  });

  it.each([
    ['/', 'Mia (1 bite and 1 rash)'],
    ['/check-in', '1 bite and 1 rash ·'],
    ['/export', 'One entry'],
    ['/people', '1 bite and 1 rash'],
  ])('%s shows "%s"', async (initialUrl, expectedText) => {
    await renderApp({ device, initialUrl });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('the picker does not call both bites', async () => {
    await renderApp({ device, initialUrl: '/symptoms' });

    await pressButton(/^Arm · Mia/);

    expect(screen.getByText('Choose an entry')).toBeOnTheScreen();
  });

  it.each([
    ['the banner', () => '/check-in'],
    ['the bite', () => `/bite/${biteId}/check-in`],
  ])('the check-in from %s has no one-tap answer', async (_, getUrl) => {
    await renderApp({ device, initialUrl: getUrl() });

    expect(screen.queryByRole('button', { name: 'No symptoms today' })).toBeNull();
  });

  it('the one-tap answer returns when the rash is left out', async () => {
    await renderApp({ device, initialUrl: '/check-in' });

    await pressButton('Leave this rash out');

    expect(screen.getByRole('button', { name: 'No symptoms today' })).toBeEnabled();
  });

  it('the one-tap answer covers a described rash, and counts it', async () => {
    await addCheckIn(device, rashId, { severities: { redness: 1 } });

    await renderApp({ device, initialUrl: `/bite/${biteId}/check-in` });

    expect(screen.getByText('Saves for 1 bite and 1 rash')).toBeOnTheScreen();
  });

  describe('Save with only a whole-body symptom', () => {
    beforeEach(async () => {
      await renderApp({ device, initialUrl: '/check-in' });
      await chooseSymptom('Headache');
      await pressButton('Save');
    });

    it('asks whether the rash has gone', () => {
      expect(screen.getByText('Has the rash gone?')).toBeOnTheScreen();
    });

    it('names the site of the rash', () => {
      expect(screen.getByText(/^Arm: no skin symptom is switched on/)).toBeOnTheScreen();
    });

    it('stores the check-in once that is confirmed', async () => {
      await pressButton('Yes, it has gone');

      expect(loadBite(device, rashId).checkIns).toHaveLength(1);
    });
  });
});
