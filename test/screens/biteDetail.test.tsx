import { screen } from '@testing-library/react-native';

import {
  addBite,
  addCheckIn,
  createDraftPhotos,
  loadBite,
  loadBites,
} from '@/test/support/journalRecords';
import { renderApp } from '@/test/support/renderApp';
import { createTestDevice, failNextStatement } from '@/test/support/testDevice';
import { pressButton, pressControl, pressSheetButton, typeText } from '@/test/support/userActions';

let device;
let biteId;

beforeEach(async () => {
  device = await createTestDevice('2027-06-01T12:00');
  biteId = await addBite(device, {
    personName: 'Mia',
    placeText: 'Garden',
    note: 'Tiny',
    photos: createDraftPhotos(device, 1),
  });
  device.now = new Date('2027-06-08T12:00');
});

function openBite(subpath = '') {
  return renderApp({ device, initialUrl: `/bite/${biteId}${subpath}` });
}

function listLabels(pattern) {
  return screen
    .getAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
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

  it('labels an unknown bite time "Found", without a duration', async () => {
    biteId = await addBite(device, { isBiteTimeUnknown: true, removedAt: device.now });

    await openBite();

    expect(screen.getByLabelText('Found: 12:00')).toBeOnTheScreen();
    expect(screen.queryByText('Attached')).toBeNull();
  });

  it('shows no tile for an unknown removal method', async () => {
    biteId = await addBite(device, { removalMethod: 'unknown' });

    await openBite();

    expect(screen.queryByText('Removed with')).toBeNull();
  });

  it('keeps an earlier red check-in visible with its date', async () => {
    await addCheckIn(device, biteId, {
      at: new Date('2027-06-04T12:00'),
      severities: { fever: 2 },
    });
    await addCheckIn(device, biteId);

    await openBite();

    expect(screen.getByText('Warning signs on 4 June 2027')).toBeOnTheScreen();
  });

  it.each([
    [{ stiff_neck: 1 }, /^Call 112 /],
    [{ fever: 2 }, /^Mention the tick bite/],
  ])('with %j starts the doctor panel with %s', async (severities, expectedText) => {
    await addCheckIn(device, biteId, { severities });

    await openBite();

    expect(screen.getAllByText(/^(Call 112 |Mention the tick bite)/)[0]).toHaveTextContent(
      expectedText,
    );
  });

  it('copies only person, times and place to another tick', async () => {
    await openBite();

    await pressButton(/^Add another tick/);
    await pressControl('radio', 'Arm');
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
    await pressSheetButton('Delete');

    expect(screen.getByText('No bites recorded')).toBeOnTheScreen();
  });

  it('reports a failed deletion', async () => {
    await openBite();
    failNextStatement(device, 'delete from "bite"');

    await pressButton('Delete bite');
    await pressSheetButton('Delete');

    expect(screen.getByText(/^The bite could not be deleted/)).toBeOnTheScreen();
  });

  it.each(['/bite/deleted', '/bite/deleted/check-in', '/symptoms?biteId=deleted', '/unknown'])(
    'shows the missing-record state at %s',
    async (initialUrl) => {
      await renderApp({ device, initialUrl });

      expect(screen.getByText('This entry no longer exists')).toBeOnTheScreen();
    },
  );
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

describe('Check-in', () => {
  it.each([
    ['4,9', 'Have a doctor look at this'],
    ['5,0', 'See a doctor promptly'],
    ['100,5', 'The width must be between 0 and 100 cm.'],
  ])('answers the diameter "%s" with "%s"', async (diameter, expectedText) => {
    await openBite('/check-in');

    await pressControl('switch', 'Expanding rash');
    await typeText('Width at the widest point, in cm', diameter);
    await pressButton('Save');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('disables "No symptoms today" once a symptom is on', async () => {
    await openBite('/check-in');

    await pressControl('switch', 'Fever');

    expect(screen.getByRole('button', { name: 'No symptoms today' })).toBeDisabled();
  });

  it('edits a check-in from the timeline', async () => {
    await addCheckIn(device, biteId, { severities: { headache: 1 } });
    await openBite();

    await pressButton(/Day 7 · Symptoms noted/);
    await pressControl('radio', '3 Severe');
    await pressButton('Save');

    expect(loadBite(device, biteId).checkIns).toMatchObject([{ level: 'red' }]);
  });

  it('shows a stored diameter with a decimal comma in German', async () => {
    const values = { severities: { expanding_rash: 1 }, rashDiameter: '3.5' };
    const checkInId = await addCheckIn(device, biteId, values);

    await renderApp({
      device,
      language: 'de',
      initialUrl: `/bite/${biteId}/edit-check-in?checkInId=${checkInId}`,
    });

    expect(screen.getByDisplayValue('3,5')).toBeOnTheScreen();
  });

  it('deletes a check-in after confirmation', async () => {
    await addCheckIn(device, biteId);
    await openBite();

    await pressButton(/Day 7 · No symptoms/);
    await pressButton('Delete check-in');
    await pressSheetButton('Delete');

    expect(screen.getByText('No check-in yet')).toBeOnTheScreen();
  });
});

describe('Symptom overview of a red bite', () => {
  it.each([
    [{ fever: 2 }, ['Call 116 117', 'Mild', 'Call 112']],
    [{ stiff_neck: 1 }, ['Call 112', 'Call 116 117', 'Mild']],
  ])('with %j orders the call buttons and the legend as %j', async (severities, expectedTexts) => {
    await addCheckIn(device, biteId, { severities });

    await renderApp({ device, initialUrl: '/symptoms' });

    const texts = screen.getAllByText(/^(Call [\d ]+|Mild)$/).map(({ props }) => props.children);
    expect(texts).toEqual(expectedTexts);
  });
});

describe('Symptom overview', () => {
  beforeEach(async () => {
    await addCheckIn(device, biteId, {
      severities: { expanding_rash: 1, headache: 2 },
      rashDiameter: '3,5',
    });
    await addBite(device, { bodySite: 'arm' });
    await renderApp({ device });
    await pressButton('Symptom overview');
  });

  it('shows the grid of the most urgent bite, sorted by severity', () => {
    expect(listLabels(/, 8 Jun:/)).toEqual([
      'Overall, 8 Jun: Symptoms noted',
      'Headache, 8 Jun: Moderate',
      'Expanding rash, 8 Jun: Mild',
    ]);
  });

  it('charts the rash diameter', () => {
    expect(screen.getByRole('img', { name: /^8 Jun: 3.5\scm$/ })).toBeOnTheScreen();
  });

  it('switches to the picked bite', async () => {
    await pressButton(/^Leg · Mia/);
    await pressButton(/^Arm/);

    expect(screen.getByText('No check-ins yet')).toBeOnTheScreen();
  });
});
