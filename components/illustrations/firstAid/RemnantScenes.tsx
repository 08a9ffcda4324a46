import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Arrow } from '@/components/illustrations/parts/Arrow';
import { BiteMark } from '@/components/illustrations/parts/BiteMark';
import { Magnifier } from '@/components/illustrations/parts/Magnifier';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { ProhibitedScene } from '@/components/illustrations/parts/ProhibitedScene';
import { Skin } from '@/components/illustrations/parts/Skin';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

export function RemnantScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <Skin top={62} />
      <Magnifier x={144} y={112} radius={84} handleAngle={34} lensFill={colors.skinFill}>
        <Path
          d="M-56 34q2-16 14-24M36-34q2-16 14-24M24 66q2-16 14-24"
          stroke={colors.skinDetailStroke}
        />
        <G fill={colors.biteFill} stroke="none">
          <Circle r={34} fillOpacity={0.3} />
          <Circle r={20} fillOpacity={0.65} />
        </G>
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
      <Path d="M100 184L90 174M118 178L116 166" stroke={colors.red} strokeWidth={4} />
      <Part x={133} y={200} rotation={-52}>
        <Path
          d="M0 0Q30-5 70-5L190-8Q212-8 212 0T190 8L70 5Q30 5 0 0ZM172 0Q186 4 198 2.5Q203 0 198-2.5Q186-4 172 0Z"
          fill={colors.toolFill}
          fillRule="evenodd"
          strokeWidth={2}
        />
      </Part>
      <Arrow x={206} y={152} rotation={-52} length={66} isDoubleHeaded />
    </ProhibitedScene>
  );
}

function Remnant(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path d="M-7-2Q-5-8 2-7Q8-5 7 2Q5 8-2 7Q-8 5-7-2Z" fill={colors.remnantFill} stroke="none" />
    </Part>
  );
}
