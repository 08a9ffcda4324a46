import { screen } from '@testing-library/react-native';

import { addBite, addCheckIn, createDraftPhotos, loadBite } from '@/test/support/journalRecords';
import { renderApp } from '@/test/support/renderApp';
import { createTestDevice } from '@/test/support/testDevice';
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
