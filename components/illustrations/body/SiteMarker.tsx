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
      <Circle r={radius} fill={colors.highlight} fillOpacity={0.5} stroke="none" />
      <Circle
        r={radius * 0.52}
        fill={colors.accent}
        stroke={colors.onAccent}
        strokeWidth={radius * 0.16}
      />
    </G>
  );
}
