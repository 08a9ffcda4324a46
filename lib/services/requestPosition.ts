import type { Dependencies } from '@/lib/dependencies';
import type { Position } from '@/lib/domain/risk/position';

import { logFailure } from './logFailure';

export type PositionFailure = 'denied' | 'servicesOff' | 'timeout' | 'unavailable';

type PositionOutcome = { position: Position } | { failure: PositionFailure };

type PositionDependencies = Pick<Dependencies, 'positionProvider' | 'logError'>;

const LOCATION_TIMEOUT_MS = 15_000;

function waitForFix(
  dependencies: PositionDependencies,
  signal: AbortSignal,
): Promise<PositionOutcome> {
  let timeoutId: ReturnType<typeof setTimeout>;
  let subscription: Promise<() => void>;

  return new Promise<PositionOutcome>((resolve, reject) => {
    timeoutId = setTimeout(() => resolve({ failure: 'timeout' }), LOCATION_TIMEOUT_MS);
    signal.addEventListener('abort', () => resolve({ failure: 'unavailable' }));
    subscription = dependencies.positionProvider.watchPosition(
      (position) => resolve({ position }),
      reject,
    );
    subscription.catch(reject);
  }).finally(() => {
    clearTimeout(timeoutId);
    // Not awaited: the subscription can start after the timeout, or never.
    void logFailure(
      dependencies,
      'unsubscribe',
      subscription.then((unsubscribe) => unsubscribe()),
    );
  });
}

/** Asks for permission, then waits up to 15 s for one fix. An abort gives `unavailable`. */
export async function requestPosition(
  dependencies: PositionDependencies,
  signal: AbortSignal,
): Promise<PositionOutcome> {
  const { positionProvider: provider, logError } = dependencies;
  try {
    // With location services off, iOS also reports the permission as denied.
    if (!(await provider.areServicesEnabled())) {
      return { failure: 'servicesOff' };
    }
    if ((await provider.permission.requestAccess()) !== 'granted') {
      return { failure: 'denied' };
    }
    return signal.aborted ? { failure: 'unavailable' } : await waitForFix(dependencies, signal);
  } catch (error) {
    logError('requestPosition', error);
    return { failure: 'unavailable' };
  }
}
