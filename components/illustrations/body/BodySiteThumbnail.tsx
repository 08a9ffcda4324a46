import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useArtworkColors } from '@/components/illustrations/useArtworkColors';
import { FIGURE_BOUNDS } from '@/constants/bodyFigure';
import { clamp } from '@/lib/domain/clamp';
import type { BodyLocation, BodyPin, BodySite, BodyView } from '@/lib/domain/entities';

import { Figure } from './Figure';
import { SiteMarker } from './SiteMarker';

/** A square crop in figure coordinates. */
interface Crop {
  view: BodyView;
  x: number;
  y: number;
  edgeLength: number;
}

const CROPS: Record<BodySite, Crop> = {
  head: { view: 'front', x: -42, y: -7, edgeLength: 84 },
  neck: { view: 'front', x: -46, y: -3, edgeLength: 92 },
  arm: { view: 'front', x: -84, y: 57, edgeLength: 168 },
  armpit: { view: 'front', x: -62, y: -4, edgeLength: 124 },
  torso: { view: 'front', x: -60, y: 52, edgeLength: 120 },
  groin: { view: 'front', x: -45, y: 128, edgeLength: 90 },
  leg: { view: 'front', x: -80, y: 164, edgeLength: 160 },
  'knee-back': { view: 'back', x: -55, y: 168, edgeLength: 110 },
  other: { view: 'front', x: -78, y: -24, edgeLength: 156 },
};

// Relative to the crop's edge length, so that outlines match across thumbnails.
const STROKE_WIDTH_RATIO = 0.02;

const HEAD_BOTTOM_Y = 52;

const PIN_CROP_EDGE_LENGTH = 130;
const PIN_CROP_MARGIN = 12;
const PIN_RADIUS = 17;

/** Shifts the crop halfway towards the pin, so that the body's axis stays in view. */
function getPinCrop({ view, x, y }: BodyPin): Crop {
  const halfEdge = PIN_CROP_EDGE_LENGTH / 2;
  const maxY = FIGURE_BOUNDS.height + PIN_CROP_MARGIN - PIN_CROP_EDGE_LENGTH;
  return {
    view,
    x: x / 2 - halfEdge,
    y: clamp(y - halfEdge, -PIN_CROP_MARGIN, maxY),
    edgeLength: PIN_CROP_EDGE_LENGTH,
  };
}

interface BodySiteThumbnailProps {
  location: BodyLocation;
  size: number;
}

/** Shows the pin, or else highlights the body site. */
export function BodySiteThumbnail({ location, size }: BodySiteThumbnailProps): ReactElement {
  const colors = useArtworkColors();
  const { bodySite, bodyPin } = location;
  const { view, x, y, edgeLength } = bodyPin ? getPinCrop(bodyPin) : CROPS[bodySite];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`${x} ${y} ${edgeLength} ${edgeLength}`}>
        <Figure
          view={view}
          highlight={bodyPin ? undefined : location}
          strokeWidth={edgeLength * STROKE_WIDTH_RATIO}
          hasHead={y < HEAD_BOTTOM_Y}
        />
        {bodyPin && <SiteMarker x={bodyPin.x} y={bodyPin.y} radius={PIN_RADIUS} />}
        {bodySite === 'other' && (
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
