import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { Arrow } from '@/components/illustrations/parts/Arrow';
import { AttachedTick } from '@/components/illustrations/parts/AttachedTick';
import { BiteMark } from '@/components/illustrations/parts/BiteMark';
import { CheckMark } from '@/components/illustrations/parts/CheckMark';
import { Finger } from '@/components/illustrations/parts/Finger';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { PinchingHand } from '@/components/illustrations/parts/PinchingHand';
import { ProhibitionMark } from '@/components/illustrations/parts/ProhibitionMark';
import { PullScene } from '@/components/illustrations/parts/PullScene';
import { SkinScene } from '@/components/illustrations/parts/SkinScene';
import { Tick } from '@/components/illustrations/parts/Tick';
import { Tweezers } from '@/components/illustrations/parts/Tweezers';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

export function TweezersChooseScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Rect x={10} y={10} width={145} height={220} rx={18} fill={colors.greenSoft} stroke="none" />
      <Rect x={165} y={10} width={145} height={220} rx={18} fill={colors.redSoft} stroke="none" />
      <Tweezers x={66} y={214} rotation={-74} scale={0.94} openingAngle={2} />
      <Tweezers x={221} y={210} rotation={-74} scale={0.92} openingAngle={2} tipShape="blunt" />
      <CheckMark x={44} y={44} scale={0.68} />
      <ProhibitionMark x={199} y={44} scale={0.68} />
    </Scene>
  );
}

export function TweezersStretchScene(props: SceneProps): ReactElement {
  return (
    <SkinScene {...props}>
      <StretchingFingers x={160} />
      <StretchingFingers x={160} isMirrored />
      <AttachedTick x={160} y={186} />
    </SkinScene>
  );
}

export function TweezersGripScene(props: SceneProps): ReactElement {
  return (
    <SkinScene {...props}>
      <BiteMark x={96} y={194} scale={1.2} />
      <TweezersWithTick x={96} y={194} scale={1.12} isAttached />
      <Arrow x={178} y={116} rotation={72} length={26} />
      <Arrow x={211} y={213} rotation={-108} length={26} />
    </SkinScene>
  );
}

export function TweezersPullScene(props: SceneProps): ReactElement {
  return (
    <PullScene {...props}>
      <TweezersWithTick />
    </PullScene>
  );
}

export function TweezersLoosenScene(props: SceneProps): ReactElement {
  return (
    <SkinScene {...props}>
      <Part x={108} y={196}>
        <BiteMark />
        <G opacity={0.18}>
          <Tick rotation={-14} scale={1.1} isAttached />
          <Tick rotation={14} scale={1.1} isAttached />
        </G>
        <TweezersWithTick isAttached />
      </Part>
      <Arrow x={62} y={60} length={92} bend={26} isDoubleHeaded />
    </SkinScene>
  );
}

function StretchingFingers(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path
        d="M36 180L58 177M38 188H62M34 196L58 200"
        stroke={colors.skinDetailStroke}
        strokeWidth={1.8}
      />
      <Ellipse cx={102} cy={188} rx={40} ry={9} fill={colors.shadowFill} stroke="none" />
      <Finger x={119} y={188} rotation={-68} />
      <Finger x={76} y={188} rotation={-70} />
      <Arrow x={48} y={216} length={54} />
    </Part>
  );
}

interface TweezersWithTickProps extends PartProps {
  isAttached?: boolean;
}

function TweezersWithTick({ isAttached, ...transform }: TweezersWithTickProps): ReactElement {
  return (
    <Part {...transform}>
      <Tick scale={1.1} isAttached={isAttached} />
      <Part y={-6} rotation={-14}>
        <PinchingHand x={112} scale={0.85}>
          <Tweezers x={-10} scale={0.92} openingAngle={0.3} />
        </PinchingHand>
      </Part>
    </Part>
  );
}
