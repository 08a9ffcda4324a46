import { createFakePermission } from '@/dev/fakes/fakePermission';
import { createFakePositionProvider } from '@/dev/fakes/fakePositionProvider';
import { loadDistrictGeometry } from '@/lib/adapters/districtGeometry';
import { requestPosition } from '@/lib/services/requestPosition';
import { BERLIN, HEILBRONN, HEILBRONN_BORDER } from '@/test/support/positions';

let provider;
let controller;

beforeEach(() => {
  jest.useFakeTimers();
  provider = createFakePositionProvider(createFakePermission('granted'), BERLIN);
  controller = new AbortController();
});

/** Returns the outcome after `durationMs`, or undefined while the request is pending. */
async function runRequest(durationMs) {
  let outcome;
  const dependencies = { positionProvider: provider, loadDistrictGeometry, logError: jest.fn() };
  void requestPosition(dependencies, controller.signal, jest.fn()).then(
    (value) => (outcome = value),
  );
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}

function resolveAfter(delayMs, value) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

describe('requestPosition', () => {
  it.each([
    [14_999, { position: BERLIN }],
    [15_001, { failure: 'timeout' }],
  ])('for a fix after %i ms returns %j', async (fixDelayMs, expectedOutcome) => {
    provider.fixDelayMs = fixDelayMs;

    expect(await runRequest(15_000)).toEqual(expectedOutcome);
  });

  it.each([
    ['a coarse fix far from a status border', { ...BERLIN, accuracyMeters: 2000 }],
    ['a precise fix at a status border', { ...HEILBRONN, lat: 49.178, lon: 9.22 }],
    ['an approximate fix at a status border', { ...HEILBRONN_BORDER, isApproximate: true }],
  ])('does not wait after %s', async (_, position) => {
    provider.position = position;

    expect(await runRequest(1000)).toEqual({ position });
  });

  it('starts the timeout after the permission prompt', async () => {
    provider.permission.requestAccess = () => resolveAfter(60_000, 'granted');

    expect(await runRequest(61_000)).toEqual({ position: BERLIN });
  });

  it.each(['denied', 'requestable'])(
    'fails with denied when the prompt ends in %s',
    async (promptResult) => {
      Object.assign(provider.permission, { status: 'requestable', promptResult });

      expect(await runRequest(0)).toEqual({ failure: 'denied' });
    },
  );

  it('fails with servicesOff when location services are off', async () => {
    provider.isServiceEnabled = false;

    expect(await runRequest(0)).toEqual({ failure: 'servicesOff' });
  });

  it('fails with unavailable when the watch cannot start', async () => {
    provider.watchPosition = () => Promise.reject(new Error('Google Play services are missing'));

    expect(await runRequest(0)).toEqual({ failure: 'unavailable' });
  });

  it('fails with unavailable when the watch reports an error', async () => {
    provider.watchPosition = async (_, onError) => {
      onError(new Error('The provider stopped'));
      return jest.fn();
    };

    expect(await runRequest(0)).toEqual({ failure: 'unavailable' });
  });

  it.each([
    ['a fix', BERLIN],
    ['the timeout', null],
  ])('unsubscribes after %s', async (_, position) => {
    provider.position = position;

    await runRequest(15_000);

    expect(provider.subscriptionCount).toBe(0);
  });

  it('unsubscribes on abort', async () => {
    setTimeout(() => controller.abort(), 100);

    await runRequest(200);

    expect(provider.subscriptionCount).toBe(0);
  });

  it('unsubscribes from a watch that starts after the timeout', async () => {
    const unsubscribe = jest.fn();
    provider.watchPosition = () => resolveAfter(20_000, unsubscribe);

    await runRequest(20_000);

    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });
});

describe('requestPosition after a coarse fix with an ambiguous status', () => {
  beforeEach(() => {
    provider.position = HEILBRONN_BORDER;
  });

  it('returns a precise fix that follows within 15 s', async () => {
    setTimeout(() => (provider.position = HEILBRONN), 10_000);

    expect(await runRequest(11_000)).toEqual({ position: HEILBRONN });
  });

  it('returns the most precise fix after 15 s', async () => {
    setTimeout(() => (provider.position = { ...HEILBRONN, accuracyMeters: 9000 }), 5000);

    expect(await runRequest(15_000)).toEqual({ position: HEILBRONN_BORDER });
  });

  it('returns that fix when the watch then fails', async () => {
    provider.watchPosition = async (onPosition, onError) => {
      onPosition(HEILBRONN_BORDER);
      onError(new Error('The provider stopped'));
      return jest.fn();
    };

    expect(await runRequest(0)).toEqual({ position: HEILBRONN_BORDER });
  });
});
