import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { Arrow } from '@/components/illustrations/parts/Arrow';
import { AttachedTick } from '@/components/illustrations/parts/AttachedTick';
import { BiteMark } from '@/components/illustrations/parts/BiteMark';
import { Finger } from '@/components/illustrations/parts/Finger';
import { Part } from '@/components/illustrations/parts/Part';
import { ProhibitedScene } from '@/components/illustrations/parts/ProhibitedScene';
import { Tick } from '@/components/illustrations/parts/Tick';
import { Tweezers } from '@/components/illustrations/parts/Tweezers';
import { type SceneProps } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

export function SqueezeScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <ProhibitedScene {...props}>
      <AttachedTick x={160} y={212} scale={1.15} />
      <Finger x={186} y={124} rotation={-10} scale={1.25} />
      <Finger x={134} y={124} rotation={-4} scale={1.25} isMirrored />
      <Path d="M160 72V50M140 76L130 58M180 76L190 58" stroke={colors.red} strokeWidth={5} />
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
        <Rect y={-12} width={11} height={24} rx={4} fill={colors.toolFill} />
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
          <Rect y={-5} width={130} height={10} fill={colors.woodFill} />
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
      <BiteMark x={132} y={210} scale={1.2} />
      <Path
        d="M127 210V196L131 200L134 194L137 198V210Z"
        fill={colors.tickShieldFill}
        strokeWidth={2}
      />
      <Path d="M112 192L100 184M152 194L166 188" stroke={colors.red} strokeWidth={4} />
      <Tick x={160} y={130} rotation={-8} scale={0.95} isAttached />
      <Tweezers x={150} y={126} rotation={-8} scale={0.78} />
      <Path d="M132 184L146 168L132 160L150 140" stroke={colors.red} strokeWidth={5} />
      <Path d="M246 84L262 66L246 58L262 40" stroke={colors.accent} strokeWidth={5} />
      <Arrow x={246} y={58} rotation={-48} length={44} />
    </ProhibitedScene>
  );
}
