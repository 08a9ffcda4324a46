import { screen } from '@testing-library/react-native';

import { chooseSymptom } from '@/test/support/formActions';
import { addCheckIn, loadBite } from '@/test/support/journalRecords';
import { renderApp } from '@/test/support/renderApp';
import { pressButton, pressControl, typeText } from '@/test/support/userActions';
import { setUpWeekOldBite } from '@/test/support/weekOldBite';

let device;
let biteId;

beforeEach(async () => {
  ({ device, biteId } = await setUpWeekOldBite());
});

function openNewCheckIn() {
  return renderApp({ device, initialUrl: `/bite/${biteId}/check-in` });
}

async function openCheckInFromTimeline(rowName) {
  await renderApp({ device, initialUrl: `/bite/${biteId}` });
  await pressButton(rowName);
}

describe('Check-in', () => {
  it.each([
    ['4,9', 'Call a doctor today'],
    ['5,0', 'See a doctor promptly'],
    ['100,5', 'The width must be between 0 and 100 cm.'],
  ])('answers the diameter "%s" with "%s"', async (diameter, expectedText) => {
    await openNewCheckIn();

    await chooseSymptom('Expanding rash');
    await typeText('Width at the widest point, in cm', diameter);
    await pressButton('Save');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('disables "No symptoms today" once a symptom is on', async () => {
    await openNewCheckIn();

    await pressControl('switch', 'Fever');

    expect(screen.getByRole('button', { name: 'No symptoms today' })).toBeDisabled();
  });

  it('asks for the severity instead of preselecting one', async () => {
    await openNewCheckIn();

    await pressControl('switch', 'Fever');
    await pressButton('Save');

    expect(screen.getByText('Choose how strong it is.')).toBeOnTheScreen();
  });

  it('stores a temperature', async () => {
    await openNewCheckIn();

    await chooseSymptom('Fever');
    await typeText('Temperature, in °C', '38,9');
    await pressButton('Save');

    expect(loadBite(device, biteId).checkIns[0].symptoms).toMatchObject([
      { severity: 1, temperatureCelsius: 38.9 },
    ]);
  });

  it('ignores the second tap of a double tap on "Add check-in"', async () => {
    await renderApp({ device, initialUrl: `/bite/${biteId}` });

    await pressButton('Add check-in');
    await pressButton('No symptoms today', { intervalMs: 200 });

    expect(loadBite(device, biteId).checkIns).toEqual([]);
  });

  it('edits a check-in from the timeline', async () => {
    await addCheckIn(device, biteId, { severities: { headache: 1 } });
    await openCheckInFromTimeline(/Day 7 · Symptoms noted/);

    await pressControl('radio', '3 Severe');
    await pressButton('Save');

    expect(loadBite(device, biteId).checkIns).toMatchObject([{ level: 'red' }]);
  });

  it('shows a stored diameter with a decimal comma in German', async () => {
    const values = { severities: { expanding_rash: 1 }, rashDiameter: '3.5' };
    const groupId = await addCheckIn(device, biteId, values);

    await renderApp({
      device,
      language: 'de',
      initialUrl: `/bite/${biteId}/edit-check-in?groupId=${groupId}`,
    });

    expect(screen.getByDisplayValue('3,5')).toBeOnTheScreen();
  });

  it('deletes a check-in after confirmation', async () => {
    await addCheckIn(device, biteId);
    await openCheckInFromTimeline(/Day 7 · No symptoms/);

    await pressButton('Delete check-in');
    await pressButton('Delete');

    expect(screen.getByText('No check-in yet')).toBeOnTheScreen();
  });
});

describe('a redness that was 2 cm wide last time', () => {
  const WIDTH_LABEL = 'Width at the widest point, in cm';
  const GROWTH_HINT = 'Wider than last time (2 cm)';

  beforeEach(async () => {
    await addCheckIn(device, biteId, { severities: { redness: 1 }, rashDiameter: '2' });
    await openNewCheckIn();
    await chooseSymptom('Redness');
  });

  it.each([
    ['2', 0],
    ['2,5', 1],
  ])('at "%s" cm has %i growth hints', async (diameter, expectedCount) => {
    await typeText(WIDTH_LABEL, diameter);

    expect(screen.queryAllByText(GROWTH_HINT)).toHaveLength(expectedCount);
  });

  it('is not stored as an expanding rash unasked', async () => {
    await typeText(WIDTH_LABEL, '7');
    await pressButton('Save');

    expect(loadBite(device, biteId).checkIns[1].symptoms).toMatchObject([{ code: 'redness' }]);
  });

  describe('at 7 cm, after "Expanding rash" is switched on', () => {
    beforeEach(async () => {
      await typeText(WIDTH_LABEL, '7');
      await chooseSymptom('Expanding rash');
    });

    it('shows the width in both fields', () => {
      expect(screen.getAllByDisplayValue('7')).toHaveLength(2);
    });

    it('has no growth hint', () => {
      expect(screen.queryByText(GROWTH_HINT)).toBeNull();
    });

    it('is saved as red', async () => {
      await pressButton('Save');

      expect(loadBite(device, biteId).currentLevel).toBe('red');
    });
  });
});

describe('Save with only a note', () => {
  beforeEach(async () => {
    await openNewCheckIn();
    await typeText('Note', 'Rash is bigger, 39.2 C');
    await pressButton('Save');
  });

  it('stores nothing after "Choose symptoms"', async () => {
    await pressButton('Choose symptoms');

    expect(loadBite(device, biteId).checkIns).toEqual([]);
  });

  it('stores a green check-in after "Yes, no symptoms"', async () => {
    await pressButton('Yes, no symptoms');

    expect(loadBite(device, biteId).checkIns).toMatchObject([{ level: 'green' }]);
  });
});
