import { useEffect, useEffectEvent, useState } from 'react';

import { getDistrict } from '@/lib/domain/risk/districts';
import { assessDistrict, type RiskResult } from '@/lib/domain/risk/riskResult';

import { useDependencies } from './useDependencies';
import { usePermission } from './usePermission';
import { useRiskLookup, type RiskLookup } from './useRiskLookup';

interface RiskCheck {
  lookup: RiskLookup;
  /** A picked place stays while locating and after a failure. An earlier position would mislead. */
  result: RiskResult | null;
  hasStarted: boolean;
  /** Locating would show the system's permission prompt. */
  needsExplanation: boolean;
}

/** Shows `initialDistrictId`, or else locates the device at once unless that needs a prompt. */
export function useRiskCheck(initialDistrictId: string | undefined): RiskCheck {
  const { positionProvider } = useDependencies();
  const { status } = usePermission('location', positionProvider.permission);
  const [result, setResult] = useState(() => {
    const district = getDistrict(initialDistrictId);
    return district && assessDistrict(district);
  });
  const lookup = useRiskLookup((newResult) => {
    if (newResult.status !== 'unknown') {
      setResult(newResult);
    }
  });
  const isResultCurrent =
    result?.position === null || lookup.state === 'idle' || lookup.state === 'refining';

  const hasStarted = result !== null || lookup.state !== 'idle';
  const shouldStart = !hasStarted && (status === 'granted' || status === 'denied');
  const startLocating = useEffectEvent(lookup.startLocating);
  useEffect(() => {
    if (shouldStart) {
      startLocating();
    }
  }, [shouldStart]);

  return {
    lookup,
    result: isResultCurrent ? result : null,
    hasStarted,
    needsExplanation: !hasStarted && status === 'requestable',
  };
}
