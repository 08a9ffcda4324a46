import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

interface SiteMarkerProps {
  x: number;
  y: number;
  radius: number;
}

export function SiteMarker({ x, y, radius }: SiteMarkerProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={radius} fill={colors.marker} fillOpacity={0.35} stroke="none" />
      <Circle
        r={radius * 0.56}
        fill={colors.marker}
        stroke={colors.markerRing}
        strokeWidth={radius * 0.16}
      />
    </G>
  );
}
