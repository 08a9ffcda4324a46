import { clamp } from './clamp';
import type { BodyLocation, BodySide, BodySite, BodyView } from './entities';

interface Point {
  x: number;
  y: number;
}

/** All points within `radius` of the line from `start` to `end`, in the figure's half at x ≥ 0. */
interface BodyRegion {
  bodySite: BodySite;
  /** Both views when absent. */
  view?: BodyView;
  start: Point;
  end: Point;
  radius: number;
}

/** Where regions overlap, the first one applies. */
const BODY_REGIONS: BodyRegion[] = [
  { bodySite: 'neck', start: { x: 0, y: 58 }, end: { x: 3, y: 60 }, radius: 9 },
  { bodySite: 'head', start: { x: 0, y: 27 }, end: { x: 0, y: 30 }, radius: 21 },
  { bodySite: 'armpit', start: { x: 25, y: 90 }, end: { x: 25, y: 96 }, radius: 8 },
  { bodySite: 'groin', view: 'front', start: { x: 0, y: 169 }, end: { x: 17, y: 162 }, radius: 11 },
  {
    bodySite: 'knee-back',
    view: 'back',
    start: { x: 17, y: 224 },
    end: { x: 17, y: 239 },
    radius: 9,
  },
  { bodySite: 'torso', start: { x: 8, y: 78 }, end: { x: 10, y: 160 }, radius: 17 },
  { bodySite: 'arm', start: { x: 29, y: 71 }, end: { x: 42, y: 120 }, radius: 7 },
  { bodySite: 'arm', start: { x: 42, y: 120 }, end: { x: 63, y: 182 }, radius: 6 },
  { bodySite: 'leg', start: { x: 17, y: 183 }, end: { x: 17, y: 207 }, radius: 11 },
  { bodySite: 'leg', start: { x: 17, y: 207 }, end: { x: 17, y: 265 }, radius: 8 },
  { bodySite: 'leg', start: { x: 16, y: 265 }, end: { x: 17, y: 309 }, radius: 6 },
];

/** A pin this close to the axis is on neither side. */
const MIDLINE_HALF_WIDTH = 3;

/** Returns the sign of x on the person's own `side`. In the front view, their left is on the right. */
export function getSideSign(side: BodySide, view: BodyView): number {
  const positiveSide = view === 'front' ? 'left' : 'right';
  return side === positiveSide ? 1 : -1;
}

function getSide(view: BodyView, x: number): BodySide | null {
  if (Math.abs(x) <= MIDLINE_HALF_WIDTH) {
    return null;
  }
  return Math.sign(x) === getSideSign('left', view) ? 'left' : 'right';
}

function findNearestPoint({ start, end, radius }: BodyRegion, point: Point): Point {
  const axis = { x: end.x - start.x, y: end.y - start.y };
  const projection =
    ((point.x - start.x) * axis.x + (point.y - start.y) * axis.y) / (axis.x ** 2 + axis.y ** 2);
  const fraction = clamp(projection, 0, 1);
  const center = { x: start.x + fraction * axis.x, y: start.y + fraction * axis.y };
  const distance = Math.hypot(point.x - center.x, point.y - center.y);
  if (distance <= radius) {
    return point;
  }
  const scale = radius / distance;
  return { x: center.x + (point.x - center.x) * scale, y: center.y + (point.y - center.y) * scale };
}

/** Returns the location for a tap at `point`. A tap beside the figure moves to its nearest part. */
export function resolveBodyLocation(view: BodyView, point: Point): BodyLocation {
  const mirroredPoint = { x: Math.abs(point.x), y: point.y };
  const nearest = BODY_REGIONS.filter((region) => (region.view ?? view) === view)
    .map((region) => {
      const { x, y } = findNearestPoint(region, mirroredPoint);
      return {
        bodySite: region.bodySite,
        x,
        y,
        distance: Math.hypot(x - mirroredPoint.x, y - mirroredPoint.y),
      };
    })
    .reduce((best, candidate) => (candidate.distance < best.distance ? candidate : best));
  const x = Math.round(nearest.x * Math.sign(point.x));
  return {
    bodySite: nearest.bodySite,
    bodySide: getSide(view, x),
    bodyPin: { view, x, y: Math.round(nearest.y) },
  };
}
