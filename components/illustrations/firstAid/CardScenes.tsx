import type { ReactElement, ReactNode } from 'react';

import { MotionScene } from '@/components/illustrations/MotionScene';
import { Arrow } from '@/components/illustrations/parts/Arrow';
import { AttachedTick } from '@/components/illustrations/parts/AttachedTick';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { BiteMark } from '@/components/illustrations/parts/BiteMark';
import { Finger } from '@/components/illustrations/parts/Finger';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { PinchingHand } from '@/components/illustrations/parts/PinchingHand';
import { Skin } from '@/components/illustrations/parts/Skin';
import { SkinScene } from '@/components/illustrations/parts/SkinScene';
import { Tick } from '@/components/illustrations/parts/Tick';
import { TickCard } from '@/components/illustrations/parts/TickCard';
import { Tweezers } from '@/components/illustrations/parts/Tweezers';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';

const SKIN_TOP = 116;
const SLIDE_MOTION = { from: { x: 96, y: 0 }, to: { x: 0, y: 0 } };

export function CardChooseScene(props: SceneProps): ReactElement {
  return (
    <Scene {...props}>
      <Backdrop />
      <TickCard x={172} y={116} scale={0.88} />
      <Tick x={64} y={112} scale={0.86} />
      <Tick x={58} y={200} scale={0.36} />
      <Arrow x={84} y={118} rotation={-2} length={54} bend={-8} />
      <Arrow x={86} y={186} rotation={-32} length={52} bend={12} scale={0.85} />
    </Scene>
  );
}

export function CardPositionScene(props: SceneProps): ReactElement {
  return (
    <Scene {...props}>
      <CardBackground />
      <HeldCard x={166} y={176} />
      <AttachedTick x={82} y={176} scale={1.2} />
      <Arrow x={190} y={72} rotation={90} length={48} scale={1.2} />
      <Arrow x={238} y={72} rotation={90} length={48} scale={1.2} />
    </Scene>
  );
}

export function CardSlotScene(props: SceneProps): ReactElement {
  return (
    <Scene {...props}>
      <CardBackground />
      <BiteMark x={94} y={174} scale={1.3} />
      <HeldCard x={112} y={168} scale={1.3}>
        <Tick x={-13} y={6} isAttached />
      </HeldCard>
      <Arrow x={262} y={68} rotation={180} length={56} scale={1.2} />
    </Scene>
  );
}

export function CardPushScene(props: SceneProps): ReactElement {
  return (
    <MotionScene
      {...props}
      motion={SLIDE_MOTION}
      background={
        <>
          <CardBackground />
          <BiteMark x={171} y={178} scale={1.1} />
          <Arrow x={212} y={226} rotation={180} length={150} />
        </>
      }
    >
      <Part x={80} y={174} scale={0.8}>
        <PinchingHand x={104} y={-26} rotation={-40} gap={12}>
          <TickCard isFlat>
            <Tick x={-7} y={7} rotation={-4} scale={1.25} isAttached />
          </TickCard>
        </PinchingHand>
      </Part>
    </MotionScene>
  );
}

export function CardSwitchScene(props: SceneProps): ReactElement {
  return (
    <SkinScene {...props}>
      <TickCard x={108} y={60} rotation={8} scale={0.56} isMirrored />
      <BiteMark x={112} y={208} />
      <Tweezers x={102} y={207} rotation={-14} openingAngle={0.4}>
        <Tick x={9} y={3} rotation={14} scale={0.78} isAttached />
      </Tweezers>
      <Arrow x={146} y={50} rotation={39} length={112} bend={36} scale={1.2} />
    </SkinScene>
  );
}

function CardBackground(): ReactElement {
  return (
    <>
      <Backdrop />
      <Skin top={SKIN_TOP} />
    </>
  );
}

function HeldCard({ children, ...transform }: PartProps & { children?: ReactNode }): ReactElement {
  return (
    <Part {...transform}>
      <TickCard isFlat>{children}</TickCard>
      <Finger x={102} y={-4} rotation={-37} scale={0.9} />
      <Finger x={114} y={26} rotation={-38} scale={0.9} />
    </Part>
  );
}
