import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Arrow } from '@/components/illustrations/parts/Arrow';
import { AttachedTick } from '@/components/illustrations/parts/AttachedTick';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { BiteMark } from '@/components/illustrations/parts/BiteMark';
import { Cord } from '@/components/illustrations/parts/Cord';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { PinchingHand } from '@/components/illustrations/parts/PinchingHand';
import { PullScene } from '@/components/illustrations/parts/PullScene';
import { SkinScene } from '@/components/illustrations/parts/SkinScene';
import { Tick } from '@/components/illustrations/parts/Tick';
import { TickLoop } from '@/components/illustrations/parts/TickLoop';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

export function LoopOpenScene(props: SceneProps): ReactElement {
  return (
    <Scene {...props}>
      <Backdrop />
      <Part x={146} y={130} rotation={-32}>
        <Cord d="M0 0C-26-4-40-50-80-50C-108-50-126-28-126 0S-108 50-80 50C-40 50-26 4 0 0Z" />
        <Arrow x={-78} y={-36} rotation={90} length={72} isDoubleHeaded />
        <TickLoop />
      </Part>
    </Scene>
  );
}

export function LoopPositionScene(props: SceneProps): ReactElement {
  return (
    <SkinScene {...props}>
      <Cord d="M182 190C160 190 150 174 112 174C80 174 60 183 60 195S82 215 112 215C150 215 164 196 182 190Z" />
      <AttachedTick x={114} y={194} scale={1.1} />
      <HeldLoop x={182} y={190} rotation={-44} />
      <Arrow x={26} y={62} rotation={90} length={58} scale={1.2} />
    </SkinScene>
  );
}

export function LoopTightenScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <SkinScene {...props}>
      <BiteMark x={106} y={188} />
      <Ellipse
        cx={106}
        cy={194}
        rx={78}
        ry={35}
        stroke={colors.cordStroke}
        strokeWidth={2}
        strokeDasharray="3 7"
      />
      <LoopWithTick x={106} y={188} scale={1.12} isAttached />
      <Arrow x={42} y={194} rotation={-10} length={36} />
      <Arrow x={156} y={213} rotation={-148} length={32} />
    </SkinScene>
  );
}

export function LoopPullScene(props: SceneProps): ReactElement {
  return (
    <PullScene {...props}>
      <LoopWithTick />
    </PullScene>
  );
}

export function LoopRetryScene(props: SceneProps): ReactElement {
  return (
    <SkinScene {...props}>
      <AttachedTick x={110} y={208} scale={0.95} />
      <Cord d="M172 66C150 66 142 52 108 52C76 52 56 60 56 71S78 89 108 89C142 89 154 72 172 66Z" />
      <TickLoop x={172} y={66} rotation={-16} />
      <Part x={246} y={150}>
        <RetrySymbol />
      </Part>
    </SkinScene>
  );
}

function RetrySymbol(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Circle r={38} fill={colors.surface} />
      <Path d="M20 8A21 21 0 1 1 6-19" stroke={colors.accent} strokeWidth={5} />
      <Arrow x={6} y={-19} rotation={30} length={13} />
    </>
  );
}

function HeldLoop(transform: PartProps): ReactElement {
  return (
    <Part {...transform}>
      <PinchingHand x={98} scale={0.85}>
        <TickLoop scale={0.92} />
      </PinchingHand>
    </Part>
  );
}

interface LoopWithTickProps extends PartProps {
  isAttached?: boolean;
}

function LoopWithTick({ isAttached, ...transform }: LoopWithTickProps): ReactElement {
  return (
    <Part {...transform}>
      <Cord d="M16-8C6-13-11-13-11-8" />
      <Tick scale={1.1} isAttached={isAttached} />
      <Cord d="M-11-8C-11-2 6-3 16-8" />
      <HeldLoop x={15} y={-8} rotation={-15} />
    </Part>
  );
}
