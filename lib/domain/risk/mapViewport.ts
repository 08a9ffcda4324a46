import { isInsideBounds } from './geometry';
import { MAP_BOUNDS, projectToMap, type MapPoint } from './mapProjection';
import type { RiskResult } from './riskResult';

interface MapViewport extends MapPoint {
  width: number;
  height: number;
}

const ZOOM_FACTOR = 4;
const { x: MAP_WIDTH, y: MAP_HEIGHT } = projectToMap({
  lat: MAP_BOUNDS.south,
  lon: MAP_BOUNDS.east,
});

export const FULL_VIEWPORT: MapViewport = { x: 0, y: 0, width: MAP_WIDTH, height: MAP_HEIGHT };

/** Returns the position, or the centre of a picked district. Null when it is beyond the map. */
export function getMapFocus({ position, district }: RiskResult): MapPoint | null {
  if (position) {
    return isInsideBounds(position, MAP_BOUNDS) ? projectToMap(position) : null;
  }
  if (!district) {
    return null;
  }
  const { west, south, east, north } = district.bounds;
  return projectToMap({ lat: (south + north) / 2, lon: (west + east) / 2 });
}

export function getZoomedViewport(focus: MapPoint): MapViewport {
  const width = MAP_WIDTH / ZOOM_FACTOR;
  const height = MAP_HEIGHT / ZOOM_FACTOR;
  return { x: focus.x - width / 2, y: focus.y - height / 2, width, height };
}
