import type { BodySite } from '@/lib/domain/entities';

import { SHORTS_PATH, TORSO_PATH, type BodyView } from './figurePaths';

/** A rectangle in figure coordinates, where x = 0 is the axis of symmetry. */
export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface BodyRegion {
  bodySite: BodySite;
  views: BodyView[];
  /** The half at x ≥ 0. Absent for the head, which lies outside the silhouette. */
  highlightPath?: string;
  touchTargets: Bounds[];
}

export const FIGURE_BOUNDS: Bounds = { x: -78, y: 0, width: 156, height: 320 };
const NECK_BOUNDS: Bounds = { x: -29, y: 48, width: 58, height: 32 };

function mirrorBounds(bounds: Bounds): Bounds[] {
  return [bounds, { ...bounds, x: -bounds.x - bounds.width }];
}

/** Where touch targets overlap, the later region receives the tap, so small regions come last. */
const BODY_REGIONS: BodyRegion[] = [
  {
    bodySite: 'leg',
    views: ['front', 'back'],
    highlightPath: 'M0 197.6L34 193.7V320H0Z',
    touchTargets: [{ x: -56, y: 170, width: 112, height: 150 }],
  },
  {
    bodySite: 'arm',
    views: ['front', 'back'],
    highlightPath: 'M23 60C21.5 72 21 85 24.5 93L32 135 46 200H78V61Z',
    touchTargets: mirrorBounds({ x: 29, y: 60, width: 49, height: 140 }),
  },
  {
    bodySite: 'torso',
    views: ['front', 'back'],
    highlightPath: TORSO_PATH,
    touchTargets: [{ x: -29, y: 60, width: 58, height: 110 }],
  },
  {
    bodySite: 'head',
    views: ['front', 'back'],
    touchTargets: [{ x: -50, y: 0, width: 100, height: 48 }],
  },
  {
    bodySite: 'neck',
    views: ['back'],
    highlightPath: 'M-1 65Q10 65 14 59.5V40H-1Z',
    touchTargets: [NECK_BOUNDS],
  },
  {
    bodySite: 'neck',
    views: ['front'],
    highlightPath: 'M-1 73C8 73 13 68 14 58V40H-1Z',
    touchTargets: [NECK_BOUNDS],
  },
  {
    bodySite: 'armpit',
    views: ['front', 'back'],
    highlightPath: 'M14 92a11.5 13 0 1 1 23 0 11.5 13 0 1 1-23 0z',
    touchTargets: mirrorBounds({ x: 12, y: 76, width: 28, height: 34 }),
  },
  {
    bodySite: 'groin',
    views: ['front'],
    highlightPath: SHORTS_PATH,
    touchTargets: [{ x: -32, y: 148, width: 64, height: 48 }],
  },
  {
    bodySite: 'knee-back',
    views: ['back'],
    highlightPath: 'M0 221Q16 214 32 221V242Q16 249 0 242z',
    touchTargets: [{ x: -44, y: 208, width: 88, height: 46 }],
  },
];

export function getBodyRegions(view: BodyView): BodyRegion[] {
  return BODY_REGIONS.filter(({ views }) => views.includes(view));
}
