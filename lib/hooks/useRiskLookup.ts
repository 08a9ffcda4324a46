import { useState } from 'react';

import type { RiskDistrict } from '@/lib/domain/risk/districts';
import { assessDistrict, assessPosition, type RiskResult } from '@/lib/domain/risk/riskResult';
import { logFailure } from '@/lib/services/logFailure';
import { requestPosition, type PositionFailure } from '@/lib/services/requestPosition';

import { useAbortController } from './useAbortController';
import { useDependencies } from './useDependencies';
import { useForegroundEffect } from './useForegroundEffect';

export type LookupState = 'idle' | 'locating' | 'geometry' | PositionFailure;

export interface RiskLookup {
  state: LookupState;
  startLocating: () => void;
  /** Also cancels a pending fix, so that it cannot replace `district`. */
  selectDistrict: (district: RiskDistrict) => void;
}

/** Obtains a risk result from the device position or from a picked district. */
export function useRiskLookup(onResult: (result: RiskResult) => void): RiskLookup {
  const dependencies = useDependencies();
  const [state, setState] = useState<LookupState>('idle');
  const { createSignal, abortOperation } = useAbortController();

  async function locateDevice(signal: AbortSignal): Promise<void> {
    setState('locating');

    const outcome = await requestPosition(dependencies, signal);
    if (signal.aborted) {
      return;
    }
    if ('failure' in outcome) {
      setState(outcome.failure);
      return;
    }
    const result = assessPosition(outcome.position, dependencies.loadDistrictGeometry);
    setState(result.status === 'unknown' ? 'geometry' : 'idle');
    onResult(result);
  }

  function selectDistrict(district: RiskDistrict): void {
    abortOperation();
    setState('idle');
    onResult(assessDistrict(district));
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

  return { state, startLocating: () => void locateDevice(createSignal()), selectDistrict };
}
