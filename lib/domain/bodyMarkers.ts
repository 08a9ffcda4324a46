import { getSideSign } from './bodyPin';
import { BODY_SIDES, type BodyLocation, type BodyPin, type BodySite } from './entities';

/** In figure coordinates. */
export const MARKER_RADIUS = 19;
/** The area of the label centres, which keeps each label inside the figure's bounds. */
const LABEL_LIMITS = { maxX: 58, minY: 20, maxY: 300 };
const SEARCH_STEP = 10;
const SEARCH_ANGLES = Array.from({ length: 16 }, (_, index) => (index * Math.PI) / 8);

export interface BodyMarker extends BodyPin {
  /** Starts at 1. */
  number: number;
  /** False when only the body site is known. Such a marker is drawn hollow. */
  isExact: boolean;
  /** The centre of the numbered circle. It leaves the pin only to avoid another circle or the edge. */
  label: { x: number; y: number };
}

const SITE_CENTERS: Record<Exclude<BodySite, 'other'>, BodyPin & { isPaired: boolean }> = {
  head: { view: 'front', x: 13, y: 24, isPaired: false },
  neck: { view: 'front', x: 8, y: 60, isPaired: false },
  arm: { view: 'front', x: 44, y: 126, isPaired: true },
  armpit: { view: 'front', x: 25, y: 93, isPaired: true },
  torso: { view: 'front', x: 14, y: 120, isPaired: false },
  groin: { view: 'front', x: 14, y: 168, isPaired: false },
  leg: { view: 'front', x: 20, y: 250, isPaired: true },
  'knee-back': { view: 'back', x: 20, y: 231, isPaired: true },
};

/** A paired site without a side is marked on both sides. */
function listPoints({ bodySite, bodySide, bodyPin }: BodyLocation): BodyPin[] {
  if (bodyPin) {
    return [bodyPin];
  }
  if (bodySite === 'other') {
    return [];
  }
  const { view, x, y, isPaired } = SITE_CENTERS[bodySite];
  if (bodySide === null && !isPaired) {
    return [{ view, x: 0, y }];
  }
  const sides = bodySide === null ? BODY_SIDES : [bodySide];
  return sides.map((side) => ({ view, x: x * getSideSign(side, view), y }));
}

/** Returns the free position nearest to `point`, or `point` itself when the view is full. */
function findLabelPosition(point: BodyPin, markers: BodyMarker[]): BodyMarker['label'] {
  const labels = markers.filter(({ view }) => view === point.view).map(({ label }) => label);
  function isFree({ x, y }: BodyMarker['label']): boolean {
    return (
      Math.abs(x) <= LABEL_LIMITS.maxX &&
      y >= LABEL_LIMITS.minY &&
      y <= LABEL_LIMITS.maxY &&
      labels.every((label) => Math.hypot(label.x - x, label.y - y) >= 2 * MARKER_RADIUS)
    );
  }

  const outwardSign = point.x < 0 ? -1 : 1;
  for (let distance = 0; distance <= LABEL_LIMITS.maxY; distance += SEARCH_STEP) {
    const position = SEARCH_ANGLES.map((angle) => ({
      x: point.x + outwardSign * distance * Math.cos(angle),
      y: point.y + distance * Math.sin(angle),
    })).find(isFree);
    if (position) {
      return position;
    }
  }
  return point;
}

/** Numbers `locations` in their order. A location at another site gets no marker. */
export function listBodyMarkers(locations: BodyLocation[]): BodyMarker[] {
  const markers: BodyMarker[] = [];
  for (const [index, location] of locations.entries()) {
    for (const point of listPoints(location)) {
      const label = findLabelPosition(point, markers);
      markers.push({ ...point, label, number: index + 1, isExact: location.bodyPin !== null });
    }
  }
  return markers;
}
