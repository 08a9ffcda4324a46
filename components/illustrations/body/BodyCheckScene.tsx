import type { ReactElement } from 'react';
import { Ellipse, G } from 'react-native-svg';

import { Scene, type SceneProps } from '@/components/illustrations/Scene';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';
import type { BodyView } from '@/lib/domain/entities';

import { Figure } from './Figure';
import { SiteMarker } from './SiteMarker';

/** The sites that ticks prefer, in figure coordinates. */
const COMMON_SITES: Record<BodyView, Record<string, { x: number; y: number }>> = {
  front: {
    hairline: { x: 8, y: 16 },
    rightEar: { x: -21, y: 36 },
    leftArmpit: { x: 25, y: 91 },
    rightArmpit: { x: -25, y: 91 },
    leftInnerElbow: { x: 43, y: 122 },
    rightInnerElbow: { x: -43, y: 122 },
    navel: { x: 0, y: 133 },
    leftGroin: { x: 14, y: 167 },
    rightGroin: { x: -14, y: 167 },
    leftToes: { x: 21, y: 308 },
    rightToes: { x: -21, y: 308 },
  },
  back: {
    leftEar: { x: -21, y: 34 },
    neck: { x: 0, y: 56 },
    leftKnee: { x: -16, y: 231 },
    rightKnee: { x: 16, y: 231 },
  },
};

interface MarkedFigureProps {
  view: BodyView;
  centerX: number;
}

function MarkedFigure({ view, centerX }: MarkedFigureProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <G transform={`translate(${centerX} 9) scale(0.69)`}>
      <Ellipse cy={314} rx={58} ry={9} fill={colors.vignette} stroke="none" />
      <Figure view={view} strokeWidth={2.6} />
      {Object.entries(COMMON_SITES[view]).map(([name, position]) => (
        <SiteMarker key={name} {...position} radius={11.5} />
      ))}
    </G>
  );
}

export function BodyCheckScene(props: SceneProps): ReactElement {
  return (
    <Scene {...props}>
      <MarkedFigure view="front" centerX={94} />
      <MarkedFigure view="back" centerX={226} />
    </Scene>
  );
}
