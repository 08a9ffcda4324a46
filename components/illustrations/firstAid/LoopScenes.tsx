import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Arrow } from '@/components/illustrations/parts/Arrow';
import { AttachedTick } from '@/components/illustrations/parts/AttachedTick';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { BiteMark } from '@/components/illustrations/parts/BiteMark';
import { Cord } from '@/components/illustrations/parts/Cord';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { PinchingHand } from '@/components/illustrations/parts/PinchingHand';
import { PullScene } from '@/components/illustrations/parts/PullScene';
import { SkinScene } from '@/components/illustrations/parts/SkinScene';
import { Tick, type TickProps } from '@/components/illustrations/parts/Tick';
import { TickLoop } from '@/components/illustrations/parts/TickLoop';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

export function LoopOpenScene(props: SceneProps): ReactElement {
  return (
    <Scene {...props}>
      <Backdrop />
      <Part x={140} y={136} rotation={-20}>
        <Cord d="M0 0C-26-4-40-50-80-50C-108-50-126-28-126 0S-108 50-80 50C-40 50-26 4 0 0Z" />
        <Arrow x={-78} y={-36} rotation={90} length={72} isDoubleHeaded />
        <HeldLoop scale={0.85} />
      </Part>
    </Scene>
  );
}

export function LoopPositionScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <SkinScene {...props}>
      <Ellipse cx={114} cy={46} rx={62} ry={19} stroke={colors.cordStroke} strokeDasharray="4 8" />
      <Cord d="M186 192C166 192 154 176 112 176C76 176 52 185 52 197S78 218 112 218C154 218 168 198 186 192Z" />
      <AttachedTick x={114} y={198} scale={1.1} />
      <HeldLoop x={186} y={192} rotation={-44} />
      <Arrow x={28} y={66} rotation={90} length={92} scale={1.2} />
    </SkinScene>
  );
}

export function LoopTightenScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <SkinScene {...props}>
      <BiteMark x={98} y={188} scale={1.2} />
      <Ellipse cx={98} cy={196} rx={80} ry={34} stroke={colors.cordStroke} strokeDasharray="4 8" />
      <LoopWithTick x={98} y={188} scale={1.3} isAttached />
      <Arrow x={34} y={196} rotation={-12} length={38} />
      <Arrow x={148} y={213} rotation={-150} length={34} />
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
  const colors = useIllustrationColors();
  return (
    <SkinScene {...props}>
      <Ellipse cx={132} cy={206} rx={62} ry={19} stroke={colors.cordStroke} strokeDasharray="4 8" />
      <AttachedTick x={132} y={206} />
      <Cord d="M202 66C184 66 172 46 132 46C96 46 72 55 72 66S98 86 132 86C172 86 186 70 202 66Z" />
      <HeldLoop x={202} y={66} rotation={-4} scale={0.75} />
      <Path
        d="M20 156V84A16 16 0 0 1 52 84"
        stroke={colors.accent}
        strokeWidth={4.5}
        strokeDasharray="2 9"
      />
      <Arrow x={52} y={84} rotation={90} length={96} />
    </SkinScene>
  );
}

function HeldLoop(transform: PartProps): ReactElement {
  return (
    <Part {...transform}>
      <PinchingHand x={86} y={-6} rotation={3} scale={0.9} gap={18}>
        <TickLoop scale={0.92} />
      </PinchingHand>
    </Part>
  );
}

function LoopWithTick({ isAttached, ...transform }: TickProps): ReactElement {
  return (
    <Part {...transform}>
      <Cord d="M16-7C6-10-7-12-7-7" />
      <Tick scale={1.1} isAttached={isAttached} />
      <Cord d="M-7-7C-7-2 6-3 16-7" />
      <HeldLoop x={13} y={-7} rotation={-12} />
    </Part>
  );
}
