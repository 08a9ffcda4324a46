import { screen } from '@testing-library/react-native';

import { setUpFamily } from '@/test/support/familyJournal';
import { chooseSymptom } from '@/test/support/formActions';
import { addBite, addCheckIn, loadBite } from '@/test/support/journalRecords';
import { renderApp } from '@/test/support/renderApp';
import { pickDateTime, pressButton, pressControl } from '@/test/support/userActions';

let device;
let biteIds;

beforeEach(async () => {
  ({ device, biteIds } = await setUpFamily());
});

function listLatestLevels() {
  return Object.values(biteIds).map((biteId) => loadBite(device, biteId).checkIns.at(-1)?.level);
}

describe('the check-in of a person with three bites', () => {
  function openCheckIn() {
    return renderApp({ device, initialUrl: `/bite/${biteIds.leg}/check-in` });
  }

  it('records "No symptoms" for all of them with one tap', async () => {
    await openCheckIn();

    await pressButton('No symptoms today');

    expect(listLatestLevels()).toEqual(['green', 'green', 'green', undefined]);
  });

  it('returns to the bite that it was opened from', async () => {
    await openCheckIn();

    await pressButton('No symptoms today');

    expect(screen).toHavePathname(`/bite/${biteIds.leg}`);
  });

  it('stores a skin symptom for the expanded row', async () => {
    await openCheckIn();

    await pressButton(/^2, Left arm/);
    await chooseSymptom('Swelling');
    await pressButton('Save');

    expect(listLatestLevels()).toEqual(['green', 'yellow', 'green', undefined]);
  });

  it('expands a collapsed row that has an error', async () => {
    await openCheckIn();
    await pressButton(/^2, Left arm/);
    await pressControl('switch', 'Swelling');
    await pressButton(/^2, Left arm/);

    await pressButton('Save');

    expect(screen.getByText('Choose how strong it is.')).toBeVisible();
  });

  it('omits a bite that is left out', async () => {
    await openCheckIn();

    await pressButton(/^1, Head/);
    await pressButton('Leave this bite out');
    await pressButton('No symptoms today');

    expect(listLatestLevels()).toEqual([undefined, 'green', 'green', undefined]);
  });

  it('states what was recorded last time', async () => {
    await addCheckIn(device, biteIds.arm, { severities: { redness: 1 }, rashDiameter: '2' });

    await openCheckIn();

    expect(screen.getByText('Day 3 · Last time: Redness (mild, 2 cm)')).toBeOnTheScreen();
  });

  it("states the whole-body symptoms of the person's latest check-in", async () => {
    const at = new Date('2027-06-03T12:00');
    await addCheckIn(device, biteIds.head, { at, severities: { headache: 1 } });
    await addCheckIn(device, biteIds.arm, {
      severities: { fever: 2 },
      excludedBiteIds: [biteIds.head, biteIds.leg],
    });

    await openCheckIn();

    expect(screen.getByText('Last time: Fever (moderate)')).toBeOnTheScreen();
  });

  it('drops a later bite from the list when the date moves before it', async () => {
    await addBite(device, { personName: 'Mia', bodySite: 'groin' });
    await openCheckIn();

    await pressButton(/^Checked: Today/);
    await pickDateTime(/^Checked, Date/, '2027-06-03T19:05');

    expect(screen.queryByText('Groin')).toBeNull();
  });
});

it.each([
  [5, 'At the bites'],
  [6, 'Whole body'],
])('a check-in for %i bites starts with "%s"', async (biteCount, expectedHeading) => {
  for (let index = 3; index < biteCount; index += 1) {
    await addBite(device, { personName: 'Mia' });
  }

  await renderApp({ device, initialUrl: `/bite/${biteIds.arm}/check-in` });

  const [firstHeading] = screen.getAllByRole('heading', { name: /^(At the bites|Whole body)$/ });
  expect(firstHeading).toHaveTextContent(expectedHeading);
});

describe('the reminder banner', () => {
  it('counts a bite once when two of its reminders are due', async () => {
    device.now = new Date('2027-06-08T12:00');

    await renderApp({ device });

    expect(screen.getByText('Mia (3 bites), Anna')).toBeOnTheScreen();
  });
});

describe('a reminder evening', () => {
  beforeEach(async () => {
    await renderApp({ device });
    await pressButton('Check in');
  });

  it('moves on to the next person', async () => {
    await pressButton('No symptoms today');

    expect(screen.getByRole('heading', { name: 'How is Anna today?' })).toBeOnTheScreen();
  });

  it('does not answer for the next person on a double tap', async () => {
    await pressButton('No symptoms today');
    await pressButton('No symptoms today', { intervalMs: 300 });

    expect(loadBite(device, biteIds.anna).checkIns).toEqual([]);
  });

  it.each(['Mia (3 bites): No symptoms Anna: No symptoms', 'Next check-in: 8 June 2027'])(
    'ends in the Journal with "%s"',
    async (expectedText) => {
      await pressButton('No symptoms today');
      await pressButton('No symptoms today');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  describe('with a fever', () => {
    beforeEach(async () => {
      await chooseSymptom('Fever');
      await pressButton('Save');
    });

    it('shows the advice before moving on', () => {
      expect(screen.getByRole('heading', { name: 'Call a doctor today' })).toBeOnTheScreen();
    });

    it('moves on after "Next person"', async () => {
      await pressButton('Next person');

      expect(screen.getByRole('heading', { name: 'How is Anna today?' })).toBeOnTheScreen();
    });
  });
});
