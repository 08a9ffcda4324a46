import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Magnifier } from '@/components/illustrations/parts/Magnifier';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { Tick } from '@/components/illustrations/parts/Tick';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

const LEG_PATH =
  'M10 30C12 70 19 96 20 122C21 142 13 160 15 186C16 208 24 228 26 250H62C64 228 76 206 76 180C76 158 68 142 70 120C72 96 82 70 84 30Z';

/** A leg in shorts, from behind. The origin is the top of the scene, on the body's centre line. */
function Leg(transform: PartProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Part {...transform}>
      <Path d={LEG_PATH} fill={colors.figureSkin} stroke="none" />
      <Path
        d="M10 30C12 70 19 96 20 122C21 142 13 160 15 186C16 208 24 228 26 250H35C33 226 26 208 25 186C24 162 31 142 30 122C29 102 26 84 25 66Q56 66 81 56L84 30Z"
        fill={colors.figureSkinShade}
        stroke="none"
      />
      <Path d="M33 122Q45 128 58 122M38 133Q46 136 53 133" strokeWidth={2} opacity={0.45} />
      <Path d={LEG_PATH} />
      <Path d="M0-10H86L90 46Q50 60 5 52L0 12Z" fill={colors.shorts} />
      <Path d="M4 42Q50 50 89 36" strokeWidth={1.5} opacity={0.45} />
    </Part>
  );
}

/** A magnifier finds a tick behind a knee. */
export function KneeCheckScene(props: SceneProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Scene {...props}>
      <Leg x={134} isMirrored />
      <Leg x={134} />
      <Magnifier x={188} y={128} radius={48} handleAngle={35} lensFill={colors.figureSkin}>
        <Tick x={-8} y={26} rotation={18} scale={0.52} isAttached />
      </Magnifier>
    </Scene>
  );
}
