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
  'M250-10C222 6 186 4 152 12Q112 22 76 44Q56 56 52 78Q46 104 48 130Q49 146 58 158C72 178 96 196 116 199C132 201 135 187 124 178Q104 160 86 136Q84 112 90 84Q122 72 156 54C200 46 226 84 216 130C208 148 190 162 177 177C167 188 171 201 186 199C212 195 240 178 256 154C266 138 284 120 296 96C304 80 314 66 330 54V-10Z';

export function FingernailScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <SkinScene {...props}>
      <BiteMark x={150} y={202} />
      <Path d={HAND_PATH} fill={colors.handFill} stroke="none" />
      <Path
        d="M186 199C250 170 276 76 330 30V54C314 66 304 80 296 96C284 120 266 138 256 154C240 178 212 195 186 199ZM124 178Q104 160 86 136Q84 112 90 84Q122 72 156 54Q172 51 184 57Q172 40 150 46L82 77Q74 110 77 139Z"
        fill={colors.handShadeFill}
        stroke="none"
      />
      <Path d={HAND_PATH} />
      <Path
        d="M62 68l11 6M68 60l9 8M57 140l11-3M235 143l10 8M241 137l8 6M150 25q10-5 22-4"
        strokeWidth={1.4}
        strokeOpacity={0.5}
      />
      <Tick x={150} y={202} scale={0.8} isAttached />
      <G fill={colors.nailFill} strokeWidth={1.8}>
        <Path d="M96 192Q95 180 107 181Q124 191 146 196Q126 206 96 192Z" />
        <Path d="M210 192Q210 179 197 181Q178 191 154 196Q178 206 210 192Z" />
      </G>
      <Arrow x={24} y={122} rotation={-90} length={70} scale={1.2} />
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
      <PinchingHand x={84} y={-24} rotation={-30} scale={0.8} gap={0}>
        <Cord d="M-5-4C-12-2-8 4 2 1L86-30" />
      </PinchingHand>
    </Part>
  );
}
