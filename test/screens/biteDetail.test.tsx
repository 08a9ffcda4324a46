import { screen } from '@testing-library/react-native';

import { chooseBodySite } from '@/test/support/formActions';
import { addBite, addCheckIn, createDraftPhotos, loadBites } from '@/test/support/journalRecords';
import { listLabels } from '@/test/support/listLabels';
import { navigateBack, renderApp } from '@/test/support/renderApp';
import { failNextStatement } from '@/test/support/testDevice';
import { pressButton } from '@/test/support/userActions';
import { setUpWeekOldBite } from '@/test/support/weekOldBite';

let device;
let biteId;

beforeEach(async () => {
  ({ device, biteId } = await setUpWeekOldBite());
});

function openBite() {
  return renderApp({ device, initialUrl: `/bite/${biteId}` });
}

describe('Bite detail', () => {
  it('shows one dot per check-in, followed by the open reminders', async () => {
    await addCheckIn(device, biteId);

    await openBite();

    expect(listLabels(/^Day \d+:/)).toEqual([
      'Day 7: No symptoms',
      'Day 14: Check-in planned',
      'Day 21: Check-in planned',
      'Day 28: Check-in planned',
      'Day 42: Check-in planned',
    ]);
  });

  it('labels the default time "Found"', async () => {
    biteId = await addBite(device, { removedAt: device.now });

    await openBite();

    expect(screen.getByLabelText('Found: 12:00')).toBeOnTheScreen();
  });

  it('shows no tile for an unknown removal method', async () => {
    biteId = await addBite(device, { removalMethod: 'unknown' });

    await openBite();

    expect(screen.queryByText('Method')).toBeNull();
  });

  it('has no Details card that would only repeat the time', async () => {
    biteId = await addBite(device, { removedAt: null });

    await openBite();

    expect(screen.queryByText('Details')).toBeNull();
  });

  it('copies only person, times and place to another tick', async () => {
    await openBite();

    await pressButton(/^Add another tick/);
    await chooseBodySite('Arm');
    await pressButton('Save');

    expect(loadBites(device)[0]).toMatchObject({
      bodySite: 'arm',
      personName: 'Mia',
      placeText: 'Garden',
      bittenAt: '2027-06-01T10:00:00.000Z',
      note: '',
      photos: [],
    });
  });

  it('returns to the empty Journal after a confirmed deletion', async () => {
    await openBite();

    await pressButton('Delete bite');
    await pressButton('Delete');

    expect(screen.getByText('No bites recorded')).toBeOnTheScreen();
  });

  it('reports a failed deletion', async () => {
    await openBite();
    failNextStatement(device, 'delete from "bite"');

    await pressButton('Delete bite');
    await pressButton('Delete');

    expect(screen.getByText(/^The bite could not be deleted/)).toBeOnTheScreen();
  });

  it('clears the error when the deletion is tried again', async () => {
    await openBite();
    failNextStatement(device, 'delete from "bite"');
    await pressButton('Delete bite');
    await pressButton('Delete');

    await pressButton('Delete bite');

    expect(screen.queryByText(/^The bite could not be deleted/)).toBeNull();
  });

  it.each(['/bite/deleted', '/bite/deleted/check-in'])(
    'shows the missing-record state at %s',
    async (initialUrl) => {
      await renderApp({ device, initialUrl });

      expect(screen.getByText('This entry no longer exists')).toBeOnTheScreen();
    },
  );
});

describe('the confirmation of a saved check-in', () => {
  const NEXT_DATE_TEXT = 'Next check-in: 15 June 2027';

  it.each([
    ['Bite detail', () => `/bite/${biteId}`, 'Add check-in'],
    ['the banner', () => '/', 'Check in'],
  ])('names the next date after a check-in from %s', async (_, getUrl, buttonName) => {
    await renderApp({ device, initialUrl: getUrl() });

    await pressButton(buttonName);
    await pressButton('No symptoms today');

    expect(screen.getByText(NEXT_DATE_TEXT)).toBeOnTheScreen();
  });

  it("names the date of the person's other bite when that is earlier", async () => {
    await addBite(device, { personName: 'Mia' });
    await openBite();

    await pressButton('Add check-in');
    await pressButton('No symptoms today');

    expect(screen.getByText('Next check-in: 11 June 2027')).toBeOnTheScreen();
  });

  it('is not repeated in the Journal', async () => {
    await renderApp({ device });
    await pressButton('Check in');
    await pressButton('No symptoms today');

    await navigateBack();

    expect(screen.queryByText(NEXT_DATE_TEXT)).toBeNull();
  });
});

it.each([
  ['2027-07-13T23:59', 0],
  ['2027-07-14T00:00', 1],
])('at %s states %i times that watching has ended', async (localTime, expectedCount) => {
  device.now = new Date('2027-07-13T19:05');
  await addCheckIn(device, biteId);
  device.now = new Date(localTime);

  await openBite();

  expect(screen.queryAllByText('The six weeks of watching are over')).toHaveLength(expectedCount);
});

it('does not call an unknown link a deleted entry', async () => {
  await renderApp({ device, initialUrl: '/unknown' });

  expect(screen.getByText('This link leads nowhere')).toBeOnTheScreen();
});

describe('photos', () => {
  it('opens a photo with its date', async () => {
    await openBite();

    await pressButton(/^Photo from 1 June/);

    expect(screen.getByText('1 Jun 2027, 12:00')).toBeOnTheScreen();
  });

  it('compares the oldest photo with the newest', async () => {
    await addCheckIn(device, biteId, { photos: createDraftPhotos(device, 1) });
    await openBite();

    await pressButton('Compare');

    expect(listLabels(/^Photo from \d Jun 2027/)).toEqual([
      'Photo from 1 Jun 2027, 12:00',
      'Photo from 8 Jun 2027, 12:00',
    ]);
  });
});
