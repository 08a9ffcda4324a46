import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useArtworkColors } from '@/components/illustrations/useArtworkColors';
import type { BodySite } from '@/lib/domain/entities';

import { Figure } from './Figure';
import type { BodyView } from './figurePaths';
import { SiteMarker } from './SiteMarker';

/** A square crop and the marked point inside it, in figure coordinates. */
interface Crop {
  view: BodyView;
  x: number;
  y: number;
  edgeLength: number;
  /** Absent where the site is unspecified; a dotted ring then surrounds the figure. */
  marker?: { x: number; y: number };
}

const CROPS: Record<BodySite, Crop> = {
  head: { view: 'front', x: -42, y: -7, edgeLength: 84, marker: { x: 10, y: 15 } },
  neck: { view: 'front', x: -46, y: -3, edgeLength: 92, marker: { x: 3, y: 63 } },
  arm: { view: 'front', x: -26, y: 53, edgeLength: 144, marker: { x: 45, y: 128 } },
  armpit: { view: 'front', x: -54, y: -4, edgeLength: 130, marker: { x: 25, y: 92 } },
  torso: { view: 'front', x: -60, y: 52, edgeLength: 120, marker: { x: 0, y: 114 } },
  groin: { view: 'front', x: -45, y: 128, edgeLength: 90, marker: { x: 11, y: 171 } },
  leg: { view: 'front', x: -80, y: 164, edgeLength: 160, marker: { x: 17, y: 260 } },
  'knee-back': { view: 'back', x: -55, y: 168, edgeLength: 110, marker: { x: 17, y: 231 } },
  other: { view: 'front', x: -78, y: -24, edgeLength: 156 },
};

// Relative to the crop's edge length, so that outlines and markers match across thumbnails.
const STROKE_WIDTH_RATIO = 0.02;
const MARKER_RADIUS_RATIO = 0.155;

interface BodySiteThumbnailProps {
  bodySite: BodySite;
  size: number;
}

export function BodySiteThumbnail({ bodySite, size }: BodySiteThumbnailProps): ReactElement {
  const colors = useArtworkColors();
  const { view, x, y, edgeLength, marker } = CROPS[bodySite];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`${x} ${y} ${edgeLength} ${edgeLength}`}>
        <Figure
          view={view}

          strokeWidth={edgeLength * STROKE_WIDTH_RATIO}
        />
        {marker ? (
          <SiteMarker {...marker} radius={edgeLength * MARKER_RADIUS_RATIO} />
        ) : (
          <Circle
            cy={54}
            r={66}
            fill="none"
            stroke={colors.marker}
            strokeWidth={6}
            strokeLinecap="round"
            strokeDasharray="0.1 14.7"
          />
        )}
      </Svg>
    </View>
  );
}
