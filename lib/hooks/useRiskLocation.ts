import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { RecentPlace } from '@/lib/db/recentPlaceQueries';
import { UNKNOWN_LOCATION } from '@/lib/domain/biteFormValues';
import type { BiteFormValues } from '@/lib/domain/biteSchema';
import type { BiteLocation } from '@/lib/domain/entities';
import { getDistrict, type RiskDistrict } from '@/lib/domain/risk/districts';
import { addPlaceName, removeLocalityName } from '@/lib/domain/risk/placeText';
import {
  assessDistrict,
  isStatusAmbiguous,
  toBiteLocation,
  type RiskResult,
} from '@/lib/domain/risk/riskResult';

import { useRiskLookup, type RiskLookup } from './useRiskLookup';

export interface RiskLocation {
  location: BiteLocation;
  lookup: RiskLookup;
  /** The result behind `location`. Null for a location that the form started with. */
  acceptedResult: RiskResult | null;
  /** A position that may lie in districts of both statuses. It is not part of `location`. */
  ambiguousResult: RiskResult | null;
  /** Accepts the ambiguous position as lying in `district`, or outside Germany for null. */
  resolveAmbiguity: (district: RiskDistrict | null) => void;
  selectOutside: () => void;
  selectRecentPlace: (place: RecentPlace) => void;
  removeLocation: () => void;
}

/** Controls `location` and `placeText` of the surrounding bite form. */
export function useRiskLocation(): RiskLocation {
  const { getValues, setValue } = useFormContext<BiteFormValues>();
  const { field } = useController<BiteFormValues, 'location'>({ name: 'location' });
  const [result, setResult] = useState<RiskResult | null>(null);
  const ambiguousResult = result && isStatusAmbiguous(result) ? result : null;

  function updatePlaceText(updateText: (placeText: string) => string): void {
    setValue('placeText', updateText(getValues('placeText')), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  function changeResult(newResult: RiskResult): void {
    const { locality } = newResult;
    setResult(newResult);
    field.onChange(isStatusAmbiguous(newResult) ? UNKNOWN_LOCATION : toBiteLocation(newResult));
    if (locality) {
      updatePlaceText((placeText) => addPlaceName(placeText, locality.name));
    }
  }

  const lookup = useRiskLookup(changeResult);

  function selectResult(newResult: RiskResult): void {
    lookup.stopLocating();
    changeResult(newResult);
  }

  /** Takes today's status of the district, and not the coordinates of the earlier bite. */
  function selectRecentPlace({ placeText: name, riskDistrictId, isOutside }: RecentPlace): void {
    const district = getDistrict(riskDistrictId);
    if (district || isOutside) {
      selectResult(assessDistrict(district));
    }
    if (name !== null) {
      updatePlaceText((placeText) => addPlaceName(placeText, name));
    }
  }

  function removeLocation(): void {
    lookup.stopLocating();
    updatePlaceText((placeText) => removeLocalityName(placeText, field.value.riskDistrictId));
    setResult(null);
    field.onChange(UNKNOWN_LOCATION);
  }

  return {
    location: field.value,
    lookup,
    acceptedResult: ambiguousResult ? null : result,
    ambiguousResult,
    resolveAmbiguity: (district) =>
      selectResult({ ...assessDistrict(district), position: ambiguousResult?.position ?? null }),
    selectOutside: () => selectResult(assessDistrict(null)),
    selectRecentPlace,
    removeLocation,
  };
}
