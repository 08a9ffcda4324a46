import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { Arrow } from '@/components/illustrations/parts/Arrow';
import { AttachedTick } from '@/components/illustrations/parts/AttachedTick';
import { BiteMark } from '@/components/illustrations/parts/BiteMark';
import { Finger } from '@/components/illustrations/parts/Finger';
import { Part } from '@/components/illustrations/parts/Part';
import { ProhibitedScene } from '@/components/illustrations/parts/ProhibitedScene';
import { Tick } from '@/components/illustrations/parts/Tick';
import { TweezersWithTick } from '@/components/illustrations/parts/TweezersWithTick';
import { type SceneProps } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

export function SqueezeScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <ProhibitedScene {...props}>
      <BiteMark x={160} y={214} scale={1.5} />
      <G transform="translate(160 214) scale(0.92 1.25)">
        <Tick isAttached />
      </G>
      <Finger x={179} y={126} rotation={-5} scale={1.3} />
      <Finger x={141} y={126} rotation={3} scale={1.3} isMirrored />
      <Path d="M160 64V40M141 70L130 50M179 70L190 50" stroke={colors.red} strokeWidth={5} />
      <Arrow x={34} y={166} length={44} scale={1.25} color={colors.red} />
      <Arrow x={286} y={166} rotation={180} length={44} scale={1.25} color={colors.red} />
    </ProhibitedScene>
  );
}

export function OilScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <ProhibitedScene {...props}>
      <AttachedTick x={146} y={214} />
      <G fill={colors.oilFill}>
        <Path d="M113 138C113 116 127 104 146 104S179 116 179 138V148C179 156 169 156 169 148V138C169 130 158 130 158 138C158 146 147 146 147 138V132C147 124 136 124 136 132V148C136 157 125 157 125 148V140C125 134 113 146 113 138Z" />
        <Path d="M148 64Q158 79 158 85A10 10 0 0 1 138 85Q138 79 148 64Z" />
      </G>
      <Part x={156} y={56} rotation={-6}>
        <Path
          d="M8-9H36C50-9 52-30 70-30H134Q144-30 144-20V20Q144 30 134 30H70C52 30 50 9 36 9H8Z"
          fill={colors.lensFill}
        />
        <Path d="M8-4L144-2V20Q144 30 134 30H70C52 30 50 9 36 9H8Z" fill={colors.oilFill} />
        <Rect transform="translate(0 -12)" width={11} height={24} rx={4} fill={colors.toolFill} />
        <Path d="M74-20H126" stroke={colors.toolFill} strokeWidth={4} />
      </Part>
    </ProhibitedScene>
  );
}

export function HeatScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <ProhibitedScene {...props}>
      <AttachedTick x={118} y={212} scale={1.05} />
      <Part x={204} y={124}>
        <Path
          d="M0 24C-22 24-32 6-28-12C-26-24-18-30-17-44Q-9-38-7-30C0-46 6-60 0-82C22-66 32-36 31-10C30 10 20 24 0 24Z"
          fill={colors.flameFill}
        />
        <Path
          d="M0 17C-14 17-18 2-12-9Q2-22 7-38C20-18 22 17 0 17Z"
          fill={colors.flameCoreFill}
          stroke="none"
        />
        <Part rotation={-14}>
          <Rect transform="translate(0 -5)" width={130} height={10} fill={colors.woodFill} />
          <Ellipse cx={4} rx={13} ry={9} fill={colors.tickShadeFill} />
        </Part>
      </Part>
    </ProhibitedScene>
  );
}

export function JerkScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <ProhibitedScene {...props}>
      <BiteMark x={132} y={214} scale={1.3} />
      <Path
        d="M128 214V200L131 204L134 198L136 202V214Q132 216 128 214Z"
        fill={colors.tickBodyFill}
        strokeWidth={1.8}
      />
      <Path
        d="M114 200L100 194M120 190L112 180M150 200L164 194"
        stroke={colors.red}
        strokeWidth={4}
      />
      <TweezersWithTick x={152} y={120} rotation={8} scale={0.88} isAttached />
      <Path d="M134 188L152 170L132 162" stroke={colors.red} strokeWidth={4.5} />
      <Arrow x={132} y={162} rotation={-56} length={34} color={colors.red} />
      <Path
        d="M190 146L180 178M214 150L200 196M238 160L230 186"
        stroke={colors.accent}
        strokeWidth={3.5}
      />
    </ProhibitedScene>
  );
}
