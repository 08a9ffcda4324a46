import type { RiskStatus } from '@/lib/domain/entities';

import { DISTRICTS, type RiskDistrict } from './districts';
import {
  doBoundsOverlap,
  getCircleBounds,
  isInsideBounds,
  isInsideGeometry,
  measureBorderDistance,
  type Coordinates,
  type Geometry,
} from './geometry';

/** Throws when the polygon of `districtId` is missing or cannot be parsed. */
export type GeometryLoader = (districtId: string) => Geometry;

/** Returns null outside Germany. Loads only the polygons whose bounding box contains `point`. */
export function findDistrict(
  point: Coordinates,
  loadGeometry: GeometryLoader,
): RiskDistrict | null {
  const candidates = DISTRICTS.filter(({ bounds }) => isInsideBounds(point, bounds));
  return candidates.find(({ id }) => isInsideGeometry(point, loadGeometry(id))) ?? null;
}

export function getRiskStatus(district: RiskDistrict | null): Exclude<RiskStatus, 'unknown'> {
  if (district === null) {
    return 'outside';
  }
  return district.designated ? 'risk' : 'no_risk';
}

interface NearbySearch {
  center: Coordinates;
  radiusMeters: number;
  excludedStatus: RiskStatus;
}

/** Returns the district whose border is nearest to `center`, or null if none is within the radius. */
export function findNearbyDistrict(
  { center, radiusMeters, excludedStatus }: NearbySearch,
  loadGeometry: GeometryLoader,
): RiskDistrict | null {
  let nearestDistrict: RiskDistrict | null = null;
  let minDistanceMeters = radiusMeters;
  for (const district of DISTRICTS) {
    // The search area shrinks with each match, so a poor accuracy does not load every polygon.
    const isCandidate =
      getRiskStatus(district) !== excludedStatus &&
      doBoundsOverlap(district.bounds, getCircleBounds(center, minDistanceMeters));
    if (!isCandidate) {
      continue;
    }
    const distanceMeters = measureBorderDistance(center, loadGeometry(district.id));
    if (distanceMeters <= minDistanceMeters) {
      nearestDistrict = district;
      minDistanceMeters = distanceMeters;
    }
  }
  return nearestDistrict;
}
