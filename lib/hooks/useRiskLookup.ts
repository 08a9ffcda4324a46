import { useState } from 'react';

import type { Place } from '@/lib/domain/risk/places';
import { assessPlace, assessPosition, type RiskResult } from '@/lib/domain/risk/riskResult';
import { logFailure } from '@/lib/services/logFailure';
import { requestPosition, type PositionFailure } from '@/lib/services/requestPosition';

import { useAbortController } from './useAbortController';
import { useDependencies } from './useDependencies';
import { useForegroundEffect } from './useForegroundEffect';

/** `refining`: there is a result for a coarse fix, and a more precise fix may replace it. */
export type LookupState = 'idle' | 'locating' | 'refining' | 'geometry' | PositionFailure;

export interface RiskLookup {
  state: LookupState;
  startLocating: () => void;
  /** Cancels a pending fix and clears a failure. */
  stopLocating: () => void;
  /** Also stops locating, so that no fix can replace `place`. */
  selectPlace: (place: Place) => void;
}

/** Obtains a risk result from the device position or from a picked place. */
export function useRiskLookup(onResult: (result: RiskResult) => void): RiskLookup {
  const dependencies = useDependencies();
  const [state, setState] = useState<LookupState>('idle');
  const { createSignal, abortOperation } = useAbortController();

  async function locateDevice(signal: AbortSignal): Promise<void> {
    setState('locating');

    const outcome = await requestPosition(dependencies, signal, (interimResult) => {
      setState('refining');
      onResult(interimResult);
    });
    if (signal.aborted) {
      return;
    }
    if ('failure' in outcome) {
      setState(outcome.failure);
      return;
    }
    const result = assessPosition(outcome.position, dependencies);
    setState(result.status === 'unknown' ? 'geometry' : 'idle');
    onResult(result);
  }

  function stopLocating(): void {
    abortOperation();
    setState('idle');
  }

  function selectPlace(place: Place): void {
    stopLocating();
    onResult(assessPlace(place, dependencies));
  }

  async function retryIfGranted(signal: AbortSignal): Promise<void> {
    const status = await dependencies.positionProvider.permission.getStatus();
    if (status === 'granted' && !signal.aborted) {
      await locateDevice(signal);
    }
  }

  // The user may be returning from the system settings.
  useForegroundEffect(() => {
    if (state === 'denied' || state === 'servicesOff') {
      void logFailure(dependencies, 'retryIfGranted', retryIfGranted(createSignal()));
    }
  });

  return {
    state,
    startLocating: () => void locateDevice(createSignal()),
    stopLocating,
    selectPlace,
  };
}
