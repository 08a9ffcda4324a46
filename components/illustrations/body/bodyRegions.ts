import type { BodySite } from '@/lib/domain/entities';

import { NECK_PATHS, SHIRT_PATHS, SHORTS_PATH, type BodyView } from './figurePaths';

/** A rectangle in figure coordinates, where x = 0 is the axis of symmetry. */
export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface BodyRegion {
  bodySite: BodySite;
  /** The half at x ≥ 0. Absent for the head, which lies outside the silhouette. */
  highlightPath?: string;
  touchTargets: Bounds[];
}

export const FIGURE_BOUNDS: Bounds = { x: -78, y: 0, width: 156, height: 320 };

function mirrorBounds(bounds: Bounds): Bounds[] {
  return [bounds, { ...bounds, x: -bounds.x - bounds.width }];
}

const VIEW_SPECIFIC_REGIONS: Record<BodyView, BodyRegion> = {
  front: {
    bodySite: 'groin',
    highlightPath: SHORTS_PATH,
    touchTargets: [{ x: -32, y: 148, width: 64, height: 48 }],
  },
  back: {
    bodySite: 'knee-back',
    highlightPath: 'M0 221Q16 214 32 221V242Q16 249 0 242Z',
    touchTargets: [{ x: -44, y: 206, width: 88, height: 50 }],
  },
};

/** Where touch targets overlap, the later region receives the tap, so small regions come last. */
export function getBodyRegions(view: BodyView): BodyRegion[] {
  return [
    {
      bodySite: 'leg',
      highlightPath: 'M0 197.6L34 193.7V320H0Z',
      touchTargets: [{ x: -56, y: 170, width: 112, height: 150 }],
    },
    {
      bodySite: 'arm',
      highlightPath: 'M23 60C21.5 72 21 85 24.5 93L32 135 46 200H78V61Z',
      touchTargets: mirrorBounds({ x: 29, y: 60, width: 49, height: 140 }),
    },
    {
      bodySite: 'torso',
      highlightPath: SHIRT_PATHS[view],
      touchTargets: [{ x: -29, y: 60, width: 58, height: 110 }],
    },
    {
      bodySite: 'head',
      touchTargets: [{ x: -50, y: 0, width: 100, height: 48 }],
    },
    {
      bodySite: 'neck',
      highlightPath: NECK_PATHS[view],
      touchTargets: [{ x: -29, y: 48, width: 58, height: 32 }],
    },
    {
      bodySite: 'armpit',
      highlightPath: 'M14 92a11.5 13 0 1 1 23 0 11.5 13 0 1 1-23 0Z',
      touchTargets: mirrorBounds({ x: 11, y: 75, width: 32, height: 38 }),
    },
    VIEW_SPECIFIC_REGIONS[view],
  ];
}
