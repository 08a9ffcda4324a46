import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { BodySite } from '@/lib/domain/entities';

import type { BodyView } from './bodyRegions';
import { Figure } from './Figure';

/** A square in figure coordinates. */
interface Crop {
  view: BodyView;
  x: number;
  y: number;
  edgeLength: number;
}

const CROPS: Record<BodySite, Crop> = {
  head: { view: 'front', x: -42, y: -6, edgeLength: 84 },
  neck: { view: 'front', x: -46, y: -3, edgeLength: 92 },
  arm: { view: 'front', x: -80, y: 46, edgeLength: 160 },
  armpit: { view: 'front', x: -64, y: -4, edgeLength: 128 },
  torso: { view: 'front', x: -60, y: 51, edgeLength: 120 },
  groin: { view: 'front', x: -48, y: 120, edgeLength: 96 },
  leg: { view: 'front', x: -84, y: 158, edgeLength: 168 },
  'knee-back': { view: 'back', x: -50, y: 174, edgeLength: 100 },
  other: { view: 'front', x: -105, y: -10, edgeLength: 210 },
};

/** Relative to the crop's edge length, so that outlines are equally thick in every thumbnail. */
const STROKE_WIDTH_RATIO = 0.02;

interface BodySiteThumbnailProps {
  bodySite: BodySite;
  size: number;
}

export function BodySiteThumbnail({ bodySite, size }: BodySiteThumbnailProps): ReactElement {
  const { view, x, y, edgeLength } = CROPS[bodySite];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`${x} ${y} ${edgeLength} ${edgeLength}`}>
        <Figure
          view={view}
          highlightedSite={bodySite}
          strokeWidth={edgeLength * STROKE_WIDTH_RATIO}
        />
      </Svg>
    </View>
  );
}
