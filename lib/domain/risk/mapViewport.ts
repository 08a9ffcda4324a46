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

/** Returns the position, the locality or the centre of the district. Null beyond the map. */
export function getMapFocus({ position, locality, district }: RiskResult): MapPoint | null {
  const point = position ?? locality;
  if (point) {
    return isInsideBounds(point, MAP_BOUNDS) ? projectToMap(point) : null;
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

/** Converts a point of a view to map units. The view shows all of `viewport`, centred, as SVG does. */
export function toMapPoint(
  viewPoint: MapPoint,
  viewSize: { width: number; height: number },
  viewport: MapViewport,
): MapPoint {
  const unitsPerPoint = Math.max(
    viewport.width / viewSize.width,
    viewport.height / viewSize.height,
  );
  return {
    x: viewport.x + viewport.width / 2 + (viewPoint.x - viewSize.width / 2) * unitsPerPoint,
    y: viewport.y + viewport.height / 2 + (viewPoint.y - viewSize.height / 2) * unitsPerPoint,
  };
}
