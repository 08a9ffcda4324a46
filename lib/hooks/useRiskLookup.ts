import { useEffect, useRef, useState } from 'react';

import type { RiskDistrict } from '@/lib/domain/risk/districts';
import { assessDistrict, assessPosition, type RiskResult } from '@/lib/domain/risk/riskResult';
import { ignoreFailure } from '@/lib/services/ignoreFailure';
import { requestPosition, type PositionFailure } from '@/lib/services/requestPosition';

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
  const { positionProvider, loadDistrictGeometry } = useDependencies();
  const [state, setState] = useState<LookupState>('idle');
  const controllerRef = useRef<AbortController>(null);

  async function locateDevice(): Promise<void> {
    const controller = new AbortController();
    controllerRef.current?.abort();
    controllerRef.current = controller;
    setState('locating');

    const outcome = await requestPosition(positionProvider, controller.signal);
    if (controller.signal.aborted) {
      return;
    }
    if ('failure' in outcome) {
      setState(outcome.failure);
      return;
    }
    const result = assessPosition(outcome.position, loadDistrictGeometry);
    setState(result.status === 'unknown' ? 'geometry' : 'idle');
    onResult(result);
  }

  function selectDistrict(district: RiskDistrict): void {
    controllerRef.current?.abort();
    setState('idle');
    onResult(assessDistrict(district));
  }

  async function retryIfGranted(): Promise<void> {
    const status = await positionProvider.permission.getStatus();
    if (status === 'granted' && !controllerRef.current?.signal.aborted) {
      await locateDevice();
    }
  }

  // The user may be returning from the system settings.
  useForegroundEffect(() => {
    if (state === 'denied' || state === 'servicesOff') {
      void ignoreFailure(retryIfGranted());
    }
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return { state, startLocating: () => void locateDevice(), selectDistrict };
}
