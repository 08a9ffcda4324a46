import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { UNKNOWN_LOCATION } from '@/lib/domain/biteFormValues';
import { DATASET_VERSION, DATASET_YEAR } from '@/lib/domain/risk/districts';
import { addBite, loadBites } from '@/test/support/journalRecords';
import { BERLIN, GENGENBACH, HEILBRONN } from '@/test/support/positions';
import { advanceTimers, navigateBack, renderApp } from '@/test/support/renderApp';
import { returnToForeground } from '@/test/support/returnToForeground';
import { createTestDevice } from '@/test/support/testDevice';
import { pressButton, pressControl, typeText } from '@/test/support/userActions';

const GENGENBACH_RESULT = 'Inside designated TBE risk district: Ortenaukreis';

let device;
let provider;

beforeEach(async () => {
  device = await createTestDevice(`${DATASET_YEAR + 1}-06-10T12:00`);
  provider = Object.assign(device.dependencies.positionProvider, {
    position: GENGENBACH,
    fixDelayMs: 0,
  });
});

async function openScreen(initialUrl = '/risk') {
  await renderApp({ device, initialUrl });
  await advanceTimers();
}

async function pickKiel() {
  await pressButton('Choose a district');
  await typeText('District, city or state', 'kiel');
  await pressButton(/^Kiel/);
}

describe('Risk check', () => {
  it('parses no polygon at launch', async () => {
    const loadGeometry = jest.spyOn(device.dependencies, 'loadDistrictGeometry');

    await openScreen('/tools');

    expect(loadGeometry).not.toHaveBeenCalled();
  });

  it('explains the use of the position before any permission prompt', async () => {
    provider.permission.status = 'requestable';

    await openScreen();

    expect(screen.getByText('Your position stays on this phone')).toBeVisible();
    expect(provider.permission.promptCount).toBe(0);
  });

  it.each([
    [
      'the dataset',
      GENGENBACH,
      `Dataset ${DATASET_YEAR}: Robert Koch-Institut, ${DATASET_VERSION}`,
    ],
    ['that the dataset is over a year old', GENGENBACH, 'A newer list may exist'],
    ['the designated share of the state', GENGENBACH, '43 of 44'],
    ['the remaining risks in an undesignated district', BERLIN, /^TBE also occurs.*Lyme disease/],
    ['that the accuracy is over 5 km', { ...BERLIN, accuracyMeters: 5001 }, /may be unreliable/],
    [
      'a nearby status border',
      { ...HEILBRONN, accuracyMeters: 4000 },
      'Close to Heilbronn (rural district)',
    ],
  ])('states %s', async (_, position, expectedText) => {
    provider.position = position;

    await openScreen();

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('announces the progress and then the result to a screen reader', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    provider.fixDelayMs = 1000;

    await openScreen();
    await advanceTimers(2000);

    expect(announce.mock.calls).toEqual([['Finding your position…'], [GENGENBACH_RESULT]]);
  });

  it('describes the map and its outlined district', async () => {
    await openScreen();

    expect(screen.getByRole('img', { name: /^Map of Germany.*Ortenaukreis/ })).toBeVisible();
  });

  it.each([
    ['the year of the designation', '03454', '2019'],
    ['an inherited designation', '06415', /^Hanau was part of the designated Main-Kinzig-Kreis/],
  ])('states %s for districtId %s', async (_, districtId, expectedText) => {
    await openScreen(`/risk?districtId=${districtId}`);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('locates the device when districtId is unknown', async () => {
    await openScreen('/risk?districtId=99999');

    expect(screen.getByText(GENGENBACH_RESULT)).toBeVisible();
  });

  it('continues when the user grants access in the system settings and returns', async () => {
    provider.permission.status = 'denied';
    device.dependencies.openSystemSettings = async () => (provider.permission.status = 'granted');
    await openScreen();

    await pressButton('Open system settings');
    await returnToForeground();

    expect(screen.getByText(GENGENBACH_RESULT)).toBeVisible();
  });

  it('can retry after the timeout', async () => {
    provider.position = null;
    await openScreen();
    await advanceTimers(15_000);
    provider.position = GENGENBACH;

    await pressButton('Try again');

    expect(screen.getByText(GENGENBACH_RESULT)).toBeVisible();
  });

  it.each([
    ['Location services are off', () => (provider.isServiceEnabled = false)],
    ['No position after 15 seconds', () => (provider.position = null)],
    [
      'The district borders could not be read',
      () => (device.dependencies.loadDistrictGeometry = () => JSON.parse('{')),
    ],
  ])('offers the picker with "%s"', async (expectedTitle, injectFault) => {
    injectFault();

    await openScreen();
    await advanceTimers(15_000);

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Choose a district' })).toBeEnabled();
  });

  it('keeps a picked district when a fix arrives later', async () => {
    provider.watchPosition = jest.fn(async () => jest.fn());
    await openScreen();
    await pickKiel();
    const [onPosition] = provider.watchPosition.mock.lastCall;

    onPosition(GENGENBACH);
    await advanceTimers();

    expect(screen.getByText('Kiel')).toBeVisible();
  });

  it('stops locating when the user leaves', async () => {
    provider.position = null;
    await openScreen();

    await navigateBack();

    expect(provider.subscriptionCount).toBe(0);
  });
});

describe('the location of a new bite', () => {
  beforeEach(async () => {
    await openScreen('/bite/new');
    await pressControl('radio', 'Leg');
  });

  it('stores a captured position with its result and the dataset year', async () => {
    await pressButton('Use my position');
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([
      {
        lat: 48.4044,
        lon: 8.0152,
        riskDistrictId: '08317',
        riskStatus: 'risk',
        riskDatasetYear: DATASET_YEAR,
      },
    ]);
  });

  it('stores a picked district', async () => {
    await pickKiel();
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([{ riskDistrictId: '01002', riskStatus: 'no_risk' }]);
  });

  it('names the remaining risks of an undesignated district', async () => {
    await pickKiel();

    expect(screen.getByText(/^TBE also occurs.*Lyme disease/)).toBeVisible();
  });

  it('can be removed again', async () => {
    await pressButton('Use my position');
    await pressButton('Remove location');
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([UNKNOWN_LOCATION]);
  });

  it('does not delay Save while a fix is pending', async () => {
    provider.position = null;

    await pressButton('Use my position');
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([UNKNOWN_LOCATION]);
  });
});

describe('Bite detail', () => {
  beforeEach(async () => {
    provider.permission.status = 'requestable';
    const biteId = await addBite(device, {
      location: {
        ...UNKNOWN_LOCATION,
        riskDistrictId: '03351',
        riskStatus: 'no_risk',
        riskDatasetYear: 2024,
      },
    });
    await openScreen(`/bite/${biteId}`);
  });

  it('names the remaining risks of an undesignated district', () => {
    expect(screen.getByText(/^TBE also occurs.*Lyme disease/)).toBeVisible();
  });

  it('opens the district without a permission prompt', async () => {
    await pressButton(/^Celle/);

    expect(provider.permission.promptCount).toBe(0);
  });

  it('leads from the stored result and its year to the current status', async () => {
    await pressButton('Celle, Not in a designated risk district (RKI list 2024)');

    expect(screen.getByText('Inside designated TBE risk district: Celle')).toBeVisible();
  });
});
