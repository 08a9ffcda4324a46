import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Arrow } from '@/components/illustrations/parts/Arrow';
import { AttachedTick } from '@/components/illustrations/parts/AttachedTick';
import { BiteMark } from '@/components/illustrations/parts/BiteMark';
import { Cord } from '@/components/illustrations/parts/Cord';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { PinchingHand } from '@/components/illustrations/parts/PinchingHand';
import { SkinScene } from '@/components/illustrations/parts/SkinScene';
import { Tick } from '@/components/illustrations/parts/Tick';
import { type SceneProps } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

const HAND_PATH =
  'M236-10C210 8 176 10 146 20L78 58Q60 69 58 90L58 138Q59 152 68 163C82 180 102 196 120 199C134 200 137 186 128 176L96 140L98 94L158 66C190 60 210 92 208 130C200 146 184 160 173 174C164 186 168 200 182 199C204 194 230 176 246 154C256 136 276 116 290 92C300 74 308 56 330 38V-10Z';

export function FingernailScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <SkinScene {...props}>
      <BiteMark x={150} y={204} />
      <Path d={HAND_PATH} fill={colors.handFill} />
      <Path
        d="M68 78l10 6M73 71l8 7M66 146l10-4M226 144l10 8M231 138l8 6M150 32q10-5 20-4"
        strokeWidth={1.4}
        strokeOpacity={0.5}
      />
      <Tick x={150} y={204} scale={0.8} isAttached />
      <G fill={colors.nailFill} strokeWidth={2}>
        <Path d="M100 191Q102 182 112 185Q128 193 147 197Q122 206 100 191Z" />
        <Path d="M204 191Q201 181 190 185Q172 193 153 197Q180 206 204 191Z" />
      </G>
      <Arrow x={28} y={122} rotation={-90} length={70} scale={1.2} />
    </SkinScene>
  );
}

export function ThreadScene(props: SceneProps): ReactElement {
  return (
    <SkinScene {...props}>
      <AttachedTick x={160} y={202} />
      <ThreadEnd x={160} y={195} />
      <ThreadEnd x={160} y={195} isMirrored />
      <Arrow x={160} y={78} rotation={-90} length={44} scale={1.2} />
    </SkinScene>
  );
}

function ThreadEnd(transform: PartProps): ReactElement {
  return (
    <Part {...transform}>
      <PinchingHand x={88} y={-30} rotation={-24} scale={0.7}>
        <Cord d="M-5-4C-12-2-8 4 2 1L90-30" />
      </PinchingHand>
    </Part>
  );
}
