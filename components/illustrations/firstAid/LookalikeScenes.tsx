import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { Magnifier } from '@/components/illustrations/parts/Magnifier';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { Skin } from '@/components/illustrations/parts/Skin';
import { SkinPatch } from '@/components/illustrations/parts/SkinPatch';
import { Tick } from '@/components/illustrations/parts/Tick';
import { Scene, type SceneContainerProps, type SceneProps } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

const MOLE_PATH =
  'M-40 3C-43-14-30-27-16-32C-4-37 10-35 20-30C34-25 42-12 40 2C39 16 30 26 16 32C4 36-10 35-21 30C-32 25-38 15-40 3Z';
const SCAB_PATH =
  'M-54 4Q-56-6-45-9Q-44-19-32-19Q-28-30-15-27Q-6-35 5-29Q18-34 25-25Q38-25 41-14Q54-12 51-1Q58 9 46 14Q44 25 30 24Q22 34 9 29Q-2 35-12 28Q-26 32-32 22Q-46 22-46 13Q-54 12-54 4Z';

export function MagnifiedTickScene(props: SceneProps): ReactElement {
  return (
    <MagnifiedSkinScene {...props}>
      <EmbeddedTick x={-27} y={50} rotation={28} scale={1.08} />
    </MagnifiedSkinScene>
  );
}

export function MagnifiedMoleScene(props: SceneProps): ReactElement {
  return (
    <MagnifiedSkinScene {...props}>
      <Mole rotation={-14} scale={1.08} />
    </MagnifiedSkinScene>
  );
}

export function MagnifiedScabScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <MagnifiedSkinScene {...props}>
      <Part rotation={-16}>
        <G opacity={0.6} transform="scale(0.76 0.8)">
          <SkinPatch color={colors.biteFill} />
        </G>
        <Path
          d={SCAB_PATH}
          transform="scale(1.1 1.16)"
          stroke={colors.nailFill}
          strokeDasharray="16 14 5 22"
        />
        <Path d={SCAB_PATH} fill={colors.scabFill} stroke={colors.scabShadeFill} />
        <Path
          d="M-24-6Q-20-16-8-13Q0-20 10-12Q22-12 21-2Q30 6 18 11Q12 20 0 14Q-12 18-16 9Q-30 6-24-6Z"
          fill={colors.scabShadeFill}
          fillOpacity={0.7}
          stroke="none"
        />
        <G stroke={colors.scabShadeFill}>
          <Path
            d="M-32-19l3 8l6 3M25-25l-2 8l-8 5M46 14l-10-6l-10 1M-12 28l3-7l-3-6"
            strokeWidth={1.8}
          />
          <Path d="M-42 4h2M-33 12h.1M36-6h1M22 20h.1M-10-22h1M6 23h.1" strokeWidth={3.5} />
        </G>
        <Path
          d="M-40-4l5-3M-20-19l4-2M4-22l6 1M-8-3l6-3M8 5l4-2M31-13l2 1"
          stroke={colors.biteFill}
        />
      </Part>
    </MagnifiedSkinScene>
  );
}

export function MagnifiedSplinterScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <MagnifiedSkinScene {...props}>
      <Part rotation={-32}>
        <G opacity={0.6} transform="translate(-26 0) scale(0.56 0.38)">
          <SkinPatch color={colors.biteFill} />
        </G>
        <Path d="M-70 2L-4-7V7Z" fill={colors.moleFill} fillOpacity={0.65} stroke="none" />
        <Path d="M-4-7L62-12L55-6L74-4L60 2L67 7L-4 7Q-8 0-4-7Z" fill={colors.woodFill} />
        <Path d="M4-2L44-6M16 3L50 1" stroke={colors.woodShadeFill} strokeWidth={1.8} />
        <Path d="M0-15Q-16 0 0 15" stroke={colors.scabFill} strokeWidth={3.5} />
      </Part>
    </MagnifiedSkinScene>
  );
}

export function TickOrMoleScene(props: SceneProps): ReactElement {
  return (
    <MagnifiedSkinScene {...props}>
      <EmbeddedTick x={-38} y={42} rotation={8} scale={0.82} />
      <Mole x={54} y={16} rotation={-30} scale={0.6} />
    </MagnifiedSkinScene>
  );
}

/** Skin under a magnifier. The origin of `children` is the centre of the lens. */
function MagnifiedSkinScene({ children, ...props }: SceneContainerProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Skin top={84} />
      <Magnifier x={150} y={119} radius={99} handleAngle={32} lensFill={colors.magnifiedSkinFill}>
        <Path d="M8-68q2-13 12-19M22 84q2-13 12-19" stroke={colors.handShadeFill} />
        {children}
      </Magnifier>
    </Scene>
  );
}

/** An attached tick seen from above. The origin is the puncture. */
function EmbeddedTick(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <SkinPatch y={-5} color={colors.biteFill} scale={0.29} />
      <Ellipse rx={8} ry={4.5} fill={colors.biteFill} stroke="none" />
      <Tick isAttached />
    </Part>
  );
}

function Mole(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <G fill={colors.moleFill} stroke="none">
        <Path d={MOLE_PATH} transform="scale(1.14) rotate(8)" fillOpacity={0.2} />
        <Path d={MOLE_PATH} transform="scale(1.06) rotate(186)" fillOpacity={0.35} />
        <Path d={MOLE_PATH} fillOpacity={0.8} />
      </G>
      <G opacity={0.5}>
        <SkinPatch x={3} y={3} color={colors.remnantFill} scale={0.33} />
      </G>
      <Path d="M-30-5Q-26-20-10-25" stroke={colors.moleHighlightFill} strokeWidth={4} />
    </Part>
  );
}
