import { screen } from '@testing-library/react-native';

import { addBite } from '@/test/support/journalRecords';
import { renderApp } from '@/test/support/renderApp';
import { createTestDevice } from '@/test/support/testDevice';
import { pressButton } from '@/test/support/userActions';

describe('Found a rash?', () => {
  let device;

  beforeEach(async () => {
    device = await createTestDevice();
  });

  it.each([/^On light skin/, /^On dark skin/])('has two drawings described as %s', async (name) => {
    await renderApp({ device, initialUrl: '/help/rash' });

    expect(screen.getAllByRole('img', { name })).toHaveLength(2);
  });

  it.each([/may itch slightly/, /fades even untreated/])('states %s', async (expectedText) => {
    await renderApp({ device, initialUrl: '/help/rash' });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens a new record with timeBasis noticed', async () => {
    await renderApp({ device, initialUrl: '/help/rash' });

    await pressButton('Record it: no tick seen');

    expect(screen).toHavePathnameWithParams('/bite/new?timeBasis=noticed');
  });

  it('opens the check-in of the only bite', async () => {
    const biteId = await addBite(device);
    await renderApp({ device, initialUrl: '/help/rash' });

    await pressButton('Add check-in');

    expect(screen).toHavePathname(`/bite/${biteId}/check-in`);
  });

  it('opens the check-in of the bite that is selected among several', async () => {
    await addBite(device);
    const biteId = await addBite(device, { personName: 'Mia' });
    await addBite(device);
    await renderApp({ device, initialUrl: '/help/rash' });

    await pressButton('Add check-in');
    await pressButton(/Mia/);

    expect(screen).toHavePathname(`/bite/${biteId}/check-in`);
  });

  it('offers no check-in without a bite', async () => {
    await renderApp({ device, initialUrl: '/help/rash' });

    expect(screen.queryByRole('button', { name: 'Add check-in' })).not.toBeOnTheScreen();
  });

  it('offers no check-in without a database', async () => {
    await addBite(device);
    jest.spyOn(device.dependencies, 'openDatabase').mockRejectedValue(new Error('disk I/O error'));

    await renderApp({ device, initialUrl: '/help/rash' });

    expect(screen.queryByRole('button', { name: 'Add check-in' })).not.toBeOnTheScreen();
  });

  it.each(['Add check-in', 'Record it: no tick seen'])(
    'omits "%s" when source is checkIn',
    async (name) => {
      await addBite(device);

      await renderApp({ device, initialUrl: '/help/rash?source=checkIn' });

      expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
    },
  );
});
