import type { BiteLocation, RiskStatus } from '@/lib/domain/entities';

import {
  findDistrict,
  findNearbyDistrict,
  getRiskStatus,
  type GeometryLoader,
} from './districtLookup';
import { DATASET_YEAR, type RiskDistrict } from './districts';
import type { Locality, Place } from './places';
import { getKnownAccuracy, type Position } from './position';

export interface RiskResult {
  status: RiskStatus;
  district: RiskDistrict | null;
  /** The town or village that the user picked. */
  locality: Locality | null;
  /** The device position. Null when the user picked a place. */
  position: Position | null;
  /** A district with another status that the true position or the locality may reach into. */
  nearbyDistrict: RiskDistrict | null;
}

export interface GeometrySource {
  loadDistrictGeometry: GeometryLoader;
  logError: (operationName: string, error: unknown) => void;
}

/** Covers the deviation of the bundled borders from the surveyed ones. */
const BORDER_TOLERANCE_METERS = 500;
/** A locality is stored as one point, which can be a kilometre from its centre. */
const LOCALITY_ACCURACY_METERS = 1500;

/** A `district` of null is outside Germany. */
export function assessDistrict(district: RiskDistrict | null): RiskResult {
  const status = getRiskStatus(district);
  return { status, district, locality: null, position: null, nearbyDistrict: null };
}

/** An unreadable polygon costs only the `nearbyDistrict`. */
export function assessPlace(
  { district, locality }: Place,
  { loadDistrictGeometry, logError }: GeometrySource,
): RiskResult {
  const result = { ...assessDistrict(district), locality };
  if (locality === null) {
    return result;
  }
  try {
    const radiusMeters = BORDER_TOLERANCE_METERS + LOCALITY_ACCURACY_METERS;
    const nearbyDistrict = findNearbyDistrict(
      { center: locality, radiusMeters, excludedStatus: result.status },
      loadDistrictGeometry,
    );
    return { ...result, nearbyDistrict };
  } catch (error) {
    logError('assessPlace', error);
    return result;
  }
}

/** An unreadable polygon gives `unknown`, never `outside`. */
export function assessPosition(
  position: Position,
  { loadDistrictGeometry, logError }: GeometrySource,
): RiskResult {
  try {
    const result = assessDistrict(findDistrict(position, loadDistrictGeometry));
    const radiusMeters = BORDER_TOLERANCE_METERS + (getKnownAccuracy(position) ?? 0);
    const nearbyDistrict = findNearbyDistrict(
      { center: position, radiusMeters, excludedStatus: result.status },
      loadDistrictGeometry,
    );
    return { ...result, position, nearbyDistrict };
  } catch (error) {
    logError('assessPosition', error);
    return { status: 'unknown', district: null, locality: null, position, nearbyDistrict: null };
  }
}

/** Whether the device position may lie in a district with another status. */
export function isStatusAmbiguous({ position, nearbyDistrict }: RiskResult): boolean {
  return position !== null && nearbyDistrict !== null;
}

/** A locality gives no coordinates, because the user stated none. */
export function toBiteLocation({ status, district, position }: RiskResult): BiteLocation {
  return {
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    riskDistrictId: district?.id ?? null,
    riskStatus: status,
    riskDatasetYear: status === 'unknown' ? null : DATASET_YEAR,
  };
}
