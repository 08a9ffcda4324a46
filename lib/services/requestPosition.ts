import type { Dependencies } from '@/lib/dependencies';
import { isMorePrecise, isRefinable, type Position } from '@/lib/domain/risk/position';
import { assessPosition, isStatusAmbiguous, type RiskResult } from '@/lib/domain/risk/riskResult';

import { logFailure } from './logFailure';

export type PositionFailure = 'denied' | 'servicesOff' | 'timeout' | 'unavailable';

type PositionOutcome = { position: Position } | { failure: PositionFailure };

type PositionDependencies = Pick<
  Dependencies,
  'positionProvider' | 'loadDistrictGeometry' | 'logError'
>;

const LOCATION_TIMEOUT_MS = 15_000;

function waitForFix(
  dependencies: PositionDependencies,
  signal: AbortSignal,
  onInterimResult: (result: RiskResult) => void,
): Promise<PositionOutcome> {
  let timeoutId: ReturnType<typeof setTimeout>;
  let subscription: Promise<() => void>;
  let bestFix: Position | null = null;
  let isSettled = false;

  return new Promise<PositionOutcome>((resolve) => {
    function finishWithBestFix(failure: PositionFailure): void {
      resolve(bestFix ? { position: bestFix } : { failure });
    }

    function handleFix(position: Position): void {
      if (isSettled || (bestFix && !isMorePrecise(position, bestFix))) {
        return;
      }
      bestFix = position;
      const interimResult = isRefinable(position) && assessPosition(position, dependencies);
      if (interimResult && isStatusAmbiguous(interimResult)) {
        onInterimResult(interimResult);
      } else {
        resolve({ position });
      }
    }

    function handleError(error: unknown): void {
      dependencies.logError('watchPosition', error);
      finishWithBestFix('unavailable');
    }

    timeoutId = setTimeout(() => finishWithBestFix('timeout'), LOCATION_TIMEOUT_MS);
    signal.addEventListener('abort', () => resolve({ failure: 'unavailable' }));
    subscription = dependencies.positionProvider.watchPosition(handleFix, handleError);
    subscription.catch(handleError);
  }).finally(() => {
    isSettled = true;
    clearTimeout(timeoutId);
    // Not awaited: the subscription can start after the timeout, or never.
    void logFailure(
      dependencies,
      'unsubscribe',
      subscription.then((unsubscribe) => unsubscribe()),
    );
  });
}

/**
 * Asks for permission, then waits up to 15 s for a fix. A coarse fix with an ambiguous status goes to
 * `onInterimResult`, and is returned only if no better one follows. An abort gives `unavailable`.
 */
export async function requestPosition(
  dependencies: PositionDependencies,
  signal: AbortSignal,
  onInterimResult: (result: RiskResult) => void,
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
    return signal.aborted
      ? { failure: 'unavailable' }
      : await waitForFix(dependencies, signal, onInterimResult);
  } catch (error) {
    logError('requestPosition', error);
    return { failure: 'unavailable' };
  }
}
