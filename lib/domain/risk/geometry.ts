import { clamp } from '@/lib/domain/clamp';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Closed, as in GeoJSON: the last vertex repeats the first. */
export type Ring = [lon: number, lat: number][];

/** The first ring of each polygon is its outline, and the others are holes. */
export type Geometry =
  { type: 'Polygon'; coordinates: Ring[] } | { type: 'MultiPolygon'; coordinates: Ring[][] };

interface Offset {
  x: number;
  y: number;
}

const METERS_PER_DEGREE = 111_195;

export function listRings(geometry: Geometry): Ring[] {
  return geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
}

export function isInsideBounds({ lat, lon }: Coordinates, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

/** Ray casting: a ray from an inner point to the east crosses an odd number of edges. */
function isInsideRing({ lat, lon }: Coordinates, ring: Ring): boolean {
  let isInside = false;
  let start: Ring[number] | undefined;
  for (const end of ring) {
    if (start && start[1] > lat !== end[1] > lat) {
      const [startLon, startLat] = start;
      const [endLon, endLat] = end;
      const crossingLon = startLon + ((lat - startLat) / (endLat - startLat)) * (endLon - startLon);
      if (crossingLon > lon) {
        isInside = !isInside;
      }
    }
    start = end;
  }
  return isInside;
}

/** Even-odd rule: a point in a hole lies inside two rings, the hole and its outline. */
export function isInsideGeometry(point: Coordinates, geometry: Geometry): boolean {
  return listRings(geometry).filter((ring) => isInsideRing(point, ring)).length % 2 === 1;
}

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** Returns the distance from the origin to the nearest point between `start` and `end`. */
function measureSegmentDistance(start: Offset, end: Offset): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection =
    squaredLength === 0 ? 0 : -(start.x * deltaX + start.y * deltaY) / squaredLength;
  const fraction = clamp(projection, 0, 1);
  return Math.hypot(start.x + fraction * deltaX, start.y + fraction * deltaY);
}

/** Returns metres to the nearest edge, on a plane: within 50 km the error is below 1%. */
export function measureBorderDistance(point: Coordinates, geometry: Geometry): number {
  const longitudeScale = getLongitudeScale(point.lat);
  let minDegrees = Infinity;
  for (const ring of listRings(geometry)) {
    let start: Offset | undefined;
    for (const vertex of ring) {
      const end = { x: (vertex[0] - point.lon) * longitudeScale, y: vertex[1] - point.lat };
      minDegrees = Math.min(minDegrees, measureSegmentDistance(start ?? end, end));
      start = end;
    }
  }
  return minDegrees * METERS_PER_DEGREE;
}

/** Returns the bounding box of the circle around `center`. */
export function getCircleBounds(center: Coordinates, radiusMeters: number): Bounds {
  const latRadius = radiusMeters / METERS_PER_DEGREE;
  const lonRadius = latRadius / getLongitudeScale(center.lat);
  return {
    west: center.lon - lonRadius,
    south: center.lat - latRadius,
    east: center.lon + lonRadius,
    north: center.lat + latRadius,
  };
}

export function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.south <= second.north &&
    first.north >= second.south &&
    first.west <= second.east &&
    first.east >= second.west
  );
}
