import { fireEvent, screen } from '@testing-library/react-native';

import { addBite, addCheckIn } from '@/test/support/journalRecords';
import { listLabels } from '@/test/support/listLabels';
import { renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/userActions';
import { setUpWeekOldBite } from '@/test/support/weekOldBite';

let device;
let biteId;

beforeEach(async () => {
  ({ device, biteId } = await setUpWeekOldBite());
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

describe('measurements', () => {
  it('labels every width', async () => {
    await addCheckIn(device, biteId, { severities: { redness: 1 }, rashDiameter: '2' });
    await addCheckIn(device, biteId, { severities: { expanding_rash: 1 }, rashDiameter: '12' });
    await addCheckIn(device, biteId, { severities: { expanding_rash: 1 }, rashDiameter: '3' });

    await renderApp({ device, initialUrl: '/symptoms' });

    expect(screen.getAllByText(/^(2|12|3) cm$/)).toHaveLength(3);
  });

  it('says that earlier widths are out of view', async () => {
    await addCheckIn(device, biteId, { severities: { redness: 1 }, rashDiameter: '2' });
    await addCheckIn(device, biteId, { severities: { redness: 1 }, rashDiameter: '3' });
    await renderApp({ device, initialUrl: '/symptoms' });

    fireEvent(screen.getByTestId('rash-columns'), 'layout', {
      nativeEvent: { layout: { width: 100, height: 186 } },
    });

    expect(screen.getByText('Swipe for earlier check-ins')).toBeOnTheScreen();
  });

  it('shows a temperature', async () => {
    await addCheckIn(device, biteId, { severities: { fever: 1 }, temperature: '38.2' });

    await renderApp({ device, initialUrl: '/symptoms' });

    expect(screen.getByText('38.2')).toBeOnTheScreen();
  });
});

it('shows the picker with another bite when the selected one is deleted', async () => {
  await renderApp({ device, initialUrl: '/symptoms?biteId=deleted' });

  expect(screen.getByRole('button', { name: /^Leg · Mia/ })).toBeOnTheScreen();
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
    expect(listLabels(/, 8 Jun: \D/)).toEqual([
      'Overall, 8 Jun: Symptoms noted',
      'Headache, 8 Jun: Moderate',
      'Expanding rash, 8 Jun: Mild',
    ]);
  });

  it('charts the rash diameter', () => {
    expect(screen.getByLabelText('Expanding rash, 8 Jun: 3.5 cm')).toBeOnTheScreen();
  });

  it('marks the shown bite as selected in the picker', async () => {
    await pressButton(/^Leg · Mia/);

    expect(screen.getByRole('button', { name: /^Leg · Mia/, selected: true })).toBeOnTheScreen();
  });

  it('switches to the picked bite', async () => {
    await pressButton(/^Leg · Mia/);
    await pressButton(/^Arm/);

    expect(screen.getByText('No check-ins yet')).toBeOnTheScreen();
  });
});
