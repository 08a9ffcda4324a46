import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

import { Arrow } from '@/components/illustrations/parts/Arrow';
import { AttachedTick } from '@/components/illustrations/parts/AttachedTick';
import { BiteMark } from '@/components/illustrations/parts/BiteMark';
import { CheckMark } from '@/components/illustrations/parts/CheckMark';
import { Finger } from '@/components/illustrations/parts/Finger';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { ProhibitionMark } from '@/components/illustrations/parts/ProhibitionMark';
import { PullScene } from '@/components/illustrations/parts/PullScene';
import { SkinScene } from '@/components/illustrations/parts/SkinScene';
import { Tweezers } from '@/components/illustrations/parts/Tweezers';
import { TweezersWithTick } from '@/components/illustrations/parts/TweezersWithTick';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

export function TweezersChooseScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Rect
        transform="translate(10 10)"
        width={145}
        height={220}
        rx={18}
        fill={colors.greenSoft}
        stroke="none"
      />
      <Rect
        transform="translate(165 10)"
        width={145}
        height={220}
        rx={18}
        fill={colors.redSoft}
        stroke="none"
      />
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
      <AttachedTick x={160} y={188} scale={1.08} />
    </SkinScene>
  );
}

export function TweezersGripScene(props: SceneProps): ReactElement {
  return (
    <SkinScene {...props}>
      <BiteMark x={94} y={188} scale={1.3} />
      <TweezersWithTick x={94} y={188} scale={1.3} isAttached />
      <Arrow x={188} y={96} rotation={80} length={32} />
      <Arrow x={208} y={229} rotation={-100} length={32} />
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
  const colors = useIllustrationColors();
  return (
    <SkinScene {...props}>
      <BiteMark x={106} y={200} scale={1.2} />
      <TweezersWithTick x={106} y={200} scale={1.12} rotation={-7} isAttached />
      <Path
        d="M48 92Q52 76 64 66M38 84Q42 70 52 61M132 84Q126 70 114 62M141 74Q135 62 125 55"
        stroke={colors.accent}
        strokeOpacity={0.6}
      />
      <Arrow x={46} y={40} length={88} bend={26} rotation={-4} isDoubleHeaded />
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
      <Ellipse cx={102} cy={191} rx={40} ry={9} fill={colors.shadowFill} stroke="none" />
      <Finger x={114} y={194} rotation={-69} />
      <Finger x={78} y={188} rotation={-68} />
      <Arrow x={48} y={216} length={54} />
    </Part>
  );
}
