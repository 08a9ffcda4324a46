import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { positionProvider } from '@/lib/adapters/positionProvider';

jest.mock('expo-location');

const COORDINATES = { latitude: 48.1, longitude: 11.6, accuracy: 12 };

const onPosition = jest.fn();
const onError = jest.fn();
const subscription = { remove: jest.fn() };

async function startWatch(permission = {}) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.watchPositionAsync.mockResolvedValue(subscription);
  const unsubscribe = await positionProvider.watchPosition(onPosition, onError);
  const [options, emitLocation, emitError] = Location.watchPositionAsync.mock.lastCall;
  return { options, emitLocation, emitError, unsubscribe };
}

beforeEach(() => jest.clearAllMocks());

describe('positionProvider', () => {
  it('requests foreground access', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await positionProvider.permission.requestAccess()).toBe('granted');
  });

  it('watches GPS without the Google location service dialog', async () => {
    const { options } = await startWatch();

    expect(options).toEqual({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false });
  });

  it.each([
    [{ ios: { accuracy: 'full' } }, false],
    [{ ios: { accuracy: 'reduced' } }, true],
    [{ android: { accuracy: 'fine' } }, false],
    [{ android: { accuracy: 'coarse' } }, true],
  ])('reports a position under %j with isApproximate %s', async (permission, isApproximate) => {
    const { emitLocation } = await startWatch(permission);

    emitLocation({ coords: COORDINATES, timestamp: Date.now() });

    expect(onPosition).toHaveBeenCalledWith({
      lat: 48.1,
      lon: 11.6,
      accuracyMeters: 12,
      isApproximate,
    });
  });

  it('ignores a fix that is older than a minute on iOS only', async () => {
    const expectedCallCount = Platform.select({ ios: 0, android: 1 });
    const { emitLocation } = await startWatch();

    emitLocation({ coords: COORDINATES, timestamp: Date.now() - 61_000 });

    expect(onPosition).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('accepts an approximate fix that is ten minutes old', async () => {
    const { emitLocation } = await startWatch({ ios: { accuracy: 'reduced' } });

    emitLocation({ coords: COORDINATES, timestamp: Date.now() - 600_000 });

    expect(onPosition).toHaveBeenCalledTimes(1);
  });

  it('reports a native failure as an Error', async () => {
    const { emitError } = await startWatch();

    emitError('Location is unavailable');

    expect(onError).toHaveBeenCalledWith(new Error('Location is unavailable'));
  });

  it('stops the watch on unsubscribing', async () => {
    const { unsubscribe } = await startWatch();

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalled();
  });
});
