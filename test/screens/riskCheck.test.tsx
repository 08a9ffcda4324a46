import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DATASET_VERSION, DATASET_YEAR } from '@/lib/domain/risk/districts';
import { BERLIN, GENGENBACH, HEILBRONN } from '@/test/support/positions';
import { advanceTimers, navigateBack, renderApp } from '@/test/support/renderApp';
import { returnToForeground } from '@/test/support/returnToForeground';
import { createDeviceInGengenbach, pickKiel } from '@/test/support/riskActions';
import { pressButton } from '@/test/support/userActions';

const GENGENBACH_RESULT = 'Inside designated TBE risk district: Ortenaukreis';

let device;
let provider;

beforeEach(async () => {
  device = await createDeviceInGengenbach();
  provider = device.dependencies.positionProvider;
});

async function openScreen(initialUrl = '/risk') {
  await renderApp({ device, initialUrl });
  await advanceTimers();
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

    expect(screen.getByText('Your location stays on this phone')).toBeVisible();
    expect(provider.permission.promptCount).toBe(0);
  });

  it.each([
    [
      'the dataset',
      GENGENBACH,
      `Dataset ${DATASET_YEAR}: Robert Koch Institute, ${DATASET_VERSION}`,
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

    expect(announce.mock.calls).toEqual([['Finding your location…'], [GENGENBACH_RESULT]]);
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
    ['No location after 15 seconds', () => (provider.position = null)],
    [
      'The district boundaries could not be read',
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
