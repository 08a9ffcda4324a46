import mapPaths from '@/assets/districts/map.json';

import { DISTRICTS, type RiskDistrict } from './districts';
import { isInsideGeometry, type Ring } from './geometry';
import { projectToMap, type MapPoint } from './mapProjection';

const DISTRICT_PATHS: Record<string, string> = mapPaths.districtPaths;

export const STATES_PATH = mapPaths.statesPath;

export function getDistrictPath({ id }: RiskDistrict): string {
  return DISTRICT_PATHS[id] ?? '';
}

/** Each ring of `path` has the form `Mx y x y …Z`. */
function parseRings(path: string): Ring[] {
  return path.split('Z').map((ringText) => {
    const vertices: Ring = Array.from(ringText.matchAll(/(\d+) (\d+)/g), ([, x, y]) => [
      Number(x),
      Number(y),
    ]);
    return [...vertices, ...vertices.slice(0, 1)];
  });
}

function isInsideDistrict({ x, y }: MapPoint, district: RiskDistrict): boolean {
  const { west, south, east, north } = district.bounds;
  const topLeft = projectToMap({ lat: north, lon: west });
  const bottomRight = projectToMap({ lat: south, lon: east });
  if (x < topLeft.x || x > bottomRight.x || y < topLeft.y || y > bottomRight.y) {
    return false;
  }
  const coordinates = parseRings(getDistrictPath(district));
  return isInsideGeometry({ lon: x, lat: y }, { type: 'Polygon', coordinates });
}

/** Returns the district that is drawn at `point`. This needs none of the exact polygons. */
export function findDistrictOnMap(point: MapPoint): RiskDistrict | null {
  return DISTRICTS.find((district) => isInsideDistrict(point, district)) ?? null;
}
