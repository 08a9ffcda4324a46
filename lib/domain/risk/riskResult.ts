import type { BiteLocation, RiskStatus } from '@/lib/domain/entities';

import {
  findDistrict,
  findNearbyDistrict,
  getRiskStatus,
  type GeometryLoader,
} from './districtLookup';
import { DATASET_YEAR, type RiskDistrict } from './districts';
import { getAccuracyWarning, getKnownAccuracy, type Position } from './position';

export interface RiskResult {
  status: RiskStatus;
  district: RiskDistrict | null;
  /** Null when the user picked the district. */
  position: Position | null;
  /** A district with another status that the true position may lie in. */
  nearbyDistrict: RiskDistrict | null;
}

/** Covers the deviation of the bundled borders from the surveyed ones. */
const BORDER_TOLERANCE_METERS = 500;

export function assessDistrict(district: RiskDistrict): RiskResult {
  return { status: getRiskStatus(district), district, position: null, nearbyDistrict: null };
}

/** An unreadable polygon gives `unknown`, never `outside`. */
export function assessPosition(position: Position, loadGeometry: GeometryLoader): RiskResult {
  try {
    const district = findDistrict(position, loadGeometry);
    const status = getRiskStatus(district);
    const radiusMeters = BORDER_TOLERANCE_METERS + (getKnownAccuracy(position) ?? 0);
    const nearbyDistrict = findNearbyDistrict(
      { center: position, radiusMeters, excludedStatus: status },
      loadGeometry,
    );
    return { status, district, position, nearbyDistrict };
  } catch {
    return { status: 'unknown', district: null, position, nearbyDistrict: null };
  }
}

/** Whether an unreliable position may lie in a district with another status. */
export function isStatusAmbiguous({ position, nearbyDistrict }: RiskResult): boolean {
  return position !== null && nearbyDistrict !== null && getAccuracyWarning(position) !== null;
}

export function toBiteLocation({ status, district, position }: RiskResult): BiteLocation {
  return {
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    riskDistrictId: district?.id ?? null,
    riskStatus: status,
    riskDatasetYear: status === 'unknown' ? null : DATASET_YEAR,
  };
}
