import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Arrow } from '@/components/illustrations/parts/Arrow';
import { BiteMark } from '@/components/illustrations/parts/BiteMark';
import { Magnifier } from '@/components/illustrations/parts/Magnifier';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { PinchingHand } from '@/components/illustrations/parts/PinchingHand';
import { ProhibitedScene } from '@/components/illustrations/parts/ProhibitedScene';
import { Skin } from '@/components/illustrations/parts/Skin';
import { SkinPatch } from '@/components/illustrations/parts/SkinPatch';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

export function RemnantScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Skin top={62} />
      <Magnifier x={144} y={112} radius={84} handleAngle={34} lensFill={colors.magnifiedSkinFill}>
        <Path
          d="M-56 34q2-16 14-24M36-34q2-16 14-24M24 66q2-16 14-24"
          stroke={colors.handShadeFill}
        />
        <SkinPatch color={colors.biteFill} scale={0.2} />
        <Remnant />
      </Magnifier>
    </Scene>
  );
}

export function DiggingScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <ProhibitedScene {...props}>
      <BiteMark x={124} y={202} scale={2} />
      <Remnant x={122} y={202} scale={0.9} />
      <Path d="M98 190L84 184M108 182L99 170" stroke={colors.red} strokeWidth={4} />
      <Part x={131} y={200} rotation={-56}>
        <PinchingHand x={88} y={-6} rotation={42} scale={0.8} gap={9}>
          <Path
            d="M0 0Q30-5 70-5L190-8Q212-8 212 0T190 8L70 5Q30 5 0 0ZM172 0Q186 4 198 2.5Q203 0 198-2.5Q186-4 172 0Z"
            fill={colors.toolFill}
            fillRule="evenodd"
            strokeWidth={2}
          />
        </PinchingHand>
      </Part>
      <Arrow x={126} y={166} rotation={-56} length={56} color={colors.red} isDoubleHeaded />
    </ProhibitedScene>
  );
}

function Remnant(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path d="M-7 0Q-5-6 3-8Q8-6 6 1Q4 7-3 7Q-8 5-7 0Z" fill={colors.remnantFill} stroke="none" />
    </Part>
  );
}
