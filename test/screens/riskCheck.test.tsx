import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DATASET_VERSION, DATASET_YEAR } from '@/lib/domain/risk/districts';
import { projectToMap } from '@/lib/domain/risk/mapProjection';
import { FULL_VIEWPORT } from '@/lib/domain/risk/mapViewport';
import { BERLIN, GENGENBACH, HEILBRONN, HEILBRONN_BORDER } from '@/test/support/positions';
import { advanceTimers, navigateBack, renderApp } from '@/test/support/renderApp';
import { returnToForeground } from '@/test/support/returnToForeground';
import { createDeviceInGengenbach, pickPlace, searchPlace } from '@/test/support/riskActions';
import { tapElement } from '@/test/support/tapElement';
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

/** Lays the map out at one point per map unit. */
async function tapMap(coordinates) {
  const map = screen.getByTestId('germany-map', { includeHiddenElements: true });
  const { x, y } = projectToMap(coordinates);
  fireEvent(map, 'layout', { nativeEvent: { layout: FULL_VIEWPORT } });
  fireEvent(map, 'pressIn', { nativeEvent: { locationX: x, locationY: y } });
  tapElement(map);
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
    ['the year of the designation', '03454', 'Designated since 2019'],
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
    expect(screen.getByRole('button', { name: 'Find a place' })).toBeEnabled();
  });

  it('keeps a picked district when a fix arrives later', async () => {
    provider.watchPosition = jest.fn(async () => jest.fn());
    await openScreen();
    await pickPlace('Kiel');
    const [onPosition] = provider.watchPosition.mock.lastCall;

    onPosition(GENGENBACH);
    await advanceTimers();

    expect(screen.getByRole('img', { name: /Kiel is outlined/ })).toBeVisible();
  });

  it.each([
    ['access is denied', () => (provider.permission.status = 'denied')],
    ['no fix arrives', () => (provider.position = null)],
    [
      'the polygons are unreadable',
      () => (device.dependencies.loadDistrictGeometry = () => JSON.parse('{')),
    ],
  ])('keeps a picked district after "Use my location" when %s', async (_, injectFault) => {
    injectFault();
    await openScreen('/risk?districtId=01002');

    await pressButton('Use my location');
    await advanceTimers(15_000);

    expect(screen.getByText('Kiel')).toBeVisible();
  });

  it('hides the result of an earlier position when no new fix arrives', async () => {
    await openScreen();
    provider.position = null;

    await pressButton('Use my location');
    await advanceTimers(15_000);

    expect(screen.queryByText(GENGENBACH_RESULT)).toBeNull();
  });

  it('replaces the result of an ambiguous fix with that of a precise one', async () => {
    provider.position = HEILBRONN_BORDER;
    await openScreen();

    provider.position = { ...HEILBRONN, lat: 49.151, lon: 9.287 };
    await advanceTimers(1000);

    expect(
      screen.getByText('Inside designated TBE risk district: Heilbronn (rural district)'),
    ).toBeVisible();
  });

  it('stops locating when the user leaves', async () => {
    provider.position = null;
    await openScreen();

    await navigateBack();

    expect(provider.subscriptionCount).toBe(0);
  });
});

describe('the place search', () => {
  beforeEach(async () => {
    provider.permission.status = 'requestable';
    await openScreen();
  });

  it.each([
    ['Singen', 'Singen (Hohentwiel), Konstanz district, Baden-Württemberg, Risk district'],
    ['Altona', 'Altona, Hamburg, Not designated'],
  ])('lists %s with its district, state and status', async (query, expectedName) => {
    await searchPlace(query);

    expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
  });

  it('lists the districts before anything is typed', async () => {
    await searchPlace('');

    expect(screen.getByRole('button', { name: /^Ahrweiler, Rural district/ })).toBeVisible();
  });

  it.each([
    ['Stutgart', 'Did you mean'],
    ['79098', 'Please type the town'],
    ['Mallorca', 'No place found'],
  ])('answers "%s" with "%s"', async (query, expectedText) => {
    await searchPlace(query);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it.each(['Gengenbach', GENGENBACH_RESULT])(
    'gives a picked town the heading "%s"',
    async (name) => {
      await pickPlace('Gengenbach');

      expect(screen.getByRole('heading', { name })).toBeVisible();
    },
  );

  it('marks a picked town on the map', async () => {
    await pickPlace('Gengenbach');

    expect(screen.getByRole('img', { name: /Gengenbach is marked$/ })).toBeVisible();
  });

  it('names a district with another status near a picked town', async () => {
    await pickPlace('Neckarsulm');

    expect(screen.getByText('Close to Heilbronn (city)')).toBeVisible();
  });
});

describe('a tap on the map', () => {
  beforeEach(() => openScreen('/risk?districtId=01002'));

  it('selects the district', async () => {
    await tapMap(GENGENBACH);

    expect(screen.getByText(GENGENBACH_RESULT)).toBeVisible();
  });

  it('keeps the result when it hits no district', async () => {
    await tapMap({ lat: 54.5, lon: 7.5 });

    expect(screen.getByText('Kiel')).toBeVisible();
  });
});

describe('the advice before a trip', () => {
  it.each([/socks over your trousers/, /only where you apply it/, /search your whole body/])(
    'says %s also outside the risk districts',
    async (expectedText) => {
      await openScreen('/risk?districtId=01002');

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it.each([
    /advises vaccination for anyone exposed/,
    /several doses and at least four weeks/,
    /does not cover Lyme disease/,
  ])('says %s in a risk district', async (expectedText) => {
    await openScreen();

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('omits the vaccination outside the risk districts', async () => {
    await openScreen('/risk?districtId=01002');

    expect(screen.queryByText(/vaccin/i)).toBeNull();
  });
});
