import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Scene, type SceneProps } from '@/components/illustrations/Scene';

import type { BodyView } from './bodyRegions';
import { Figure } from './Figure';
import { SiteMarker } from './SiteMarker';

/** The sites that ticks prefer, in figure coordinates. */
const COMMON_SITES: Record<BodyView, Record<string, { x: number; y: number }>> = {
  front: {
    hairline: { x: 5, y: 17 },
    leftArmpit: { x: 25, y: 91 },
    rightArmpit: { x: -25, y: 91 },
    leftInnerElbow: { x: 43, y: 122 },
    rightInnerElbow: { x: -43, y: 122 },
    navel: { x: 0, y: 133 },
    leftGroin: { x: 14, y: 167 },
    rightGroin: { x: -14, y: 167 },
  },
  back: {
    leftEar: { x: -19, y: 31 },
    rightEar: { x: 19, y: 31 },
    neck: { x: 0, y: 55 },
    leftKnee: { x: -16, y: 231 },
    rightKnee: { x: 16, y: 231 },
  },
};

interface MarkedFigureProps {
  view: BodyView;
  centerX: number;
}

function MarkedFigure({ view, centerX }: MarkedFigureProps): ReactElement {
  return (
    <G transform={`translate(${centerX} 10) scale(0.69)`}>
      <Figure view={view} strokeWidth={2.8} />
      {Object.entries(COMMON_SITES[view]).map(([name, position]) => (
        <SiteMarker key={name} {...position} radius={12} />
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
