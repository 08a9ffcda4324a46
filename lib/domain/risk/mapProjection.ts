// The district build projects map.json with these values, so a change requires a rebuild.
import { getLongitudeScale, type Bounds, type Coordinates } from './geometry';

export interface MapPoint {
  x: number;
  y: number;
}

/** Germany with a margin for the position marker. */
export const MAP_BOUNDS: Bounds = { west: 5.3, south: 47, east: 15.6, north: 55.3 };

const UNITS_PER_DEGREE = 200;
const LONGITUDE_SCALE = getLongitudeScale((MAP_BOUNDS.south + MAP_BOUNDS.north) / 2);

/** An equirectangular projection to whole view box units. */
export function projectToMap({ lat, lon }: Coordinates): MapPoint {
  return {
    x: Math.round((lon - MAP_BOUNDS.west) * LONGITUDE_SCALE * UNITS_PER_DEGREE),
    y: Math.round((MAP_BOUNDS.north - lat) * UNITS_PER_DEGREE),
  };
}
