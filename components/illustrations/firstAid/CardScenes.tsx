import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { MotionScene } from '@/components/illustrations/MotionScene';
import { Arrow } from '@/components/illustrations/parts/Arrow';
import { AttachedTick } from '@/components/illustrations/parts/AttachedTick';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { BiteMark } from '@/components/illustrations/parts/BiteMark';
import { CheckMark } from '@/components/illustrations/parts/CheckMark';
import { Finger } from '@/components/illustrations/parts/Finger';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { Skin } from '@/components/illustrations/parts/Skin';
import { SkinScene } from '@/components/illustrations/parts/SkinScene';
import { Tick } from '@/components/illustrations/parts/Tick';
import { TickCard } from '@/components/illustrations/parts/TickCard';
import { Tweezers } from '@/components/illustrations/parts/Tweezers';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';

const SKIN_TOP = 116;
const SLIDE_MOTION = { from: { x: 58, y: 0 }, to: { x: 0, y: 0 } };

export function CardChooseScene(props: SceneProps): ReactElement {
  return (
    <Scene {...props}>
      <Backdrop />
      <TickCard x={204} y={102} scale={1.45} />
      <Tick x={100} y={102} rotation={-90} scale={0.82} />
      <Tick x={94} y={170} rotation={-90} scale={0.34} />
      <Arrow x={122} y={102} length={36} />
      <Arrow x={112} y={170} length={36} scale={0.75} />
    </Scene>
  );
}

export function CardPositionScene(props: SceneProps): ReactElement {
  return (
    <Scene {...props}>
      <CardBackground />
      <HeldCard x={174} y={176} />
      <AttachedTick x={76} y={178} scale={1.1} />
      <Arrow x={196} y={58} rotation={90} length={62} scale={1.2} />
    </Scene>
  );
}

export function CardSlotScene(props: SceneProps): ReactElement {
  return (
    <Scene {...props}>
      <CardBackground />
      <BiteMark x={96} y={176} scale={1.2} />
      <HeldCard x={112} y={172} scale={1.2} />
      <Tick x={96} y={174} scale={1.25} isAttached />
      <Arrow x={246} y={72} rotation={180} length={46} scale={1.2} />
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
          <BiteMark x={152} y={180} />
          <Arrow x={222} y={36} rotation={180} length={112} scale={1.2} />
        </>
      }
    >
      <HeldCard x={92} y={178} />
      <Tick x={88} y={180} rotation={-10} scale={1.1} isAttached />
    </MotionScene>
  );
}

export function CardSwitchScene(props: SceneProps): ReactElement {
  return (
    <SkinScene {...props}>
      <G opacity={0.55}>
        <TickCard x={92} y={88} rotation={24} scale={0.52} isMirrored />
      </G>
      <AttachedTick x={138} y={202} scale={0.62} />
      <Tweezers x={146} y={197} rotation={-30} scale={0.9} openingAngle={1.5} />
      <Arrow x={130} y={52} rotation={28} length={104} bend={34} scale={1.1} />
      <CheckMark x={282} y={56} scale={0.62} />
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

function HeldCard(transform: PartProps): ReactElement {
  return (
    <Part {...transform}>
      <TickCard isFlat />
      <Finger x={100} y={-6} rotation={-40} scale={0.9} />
      <Finger x={118} y={24} rotation={-37} scale={0.9} />
    </Part>
  );
}
