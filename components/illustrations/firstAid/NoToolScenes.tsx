import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Arrow } from '@/components/illustrations/parts/Arrow';
import { AttachedTick } from '@/components/illustrations/parts/AttachedTick';
import { BiteMark } from '@/components/illustrations/parts/BiteMark';
import { Cord } from '@/components/illustrations/parts/Cord';
import { OutlinedStroke } from '@/components/illustrations/parts/OutlinedStroke';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { PinchingHand } from '@/components/illustrations/parts/PinchingHand';
import { SkinScene } from '@/components/illustrations/parts/SkinScene';
import { Tick } from '@/components/illustrations/parts/Tick';
import { type SceneProps } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

const HAND_PATH =
  'M250-10C222 6 186 4 152 12Q112 22 76 44Q56 56 52 78Q46 104 48 130Q49 146 58 158C70 180 92 203 124 206C138 207 147 203 145 196C142 187 128 184 116 177Q96 164 86 136Q84 112 90 84Q122 72 156 54C200 46 226 84 216 130C212 150 202 166 186 175C174 182 158 186 155 196C153 203 164 208 180 207C216 204 244 178 256 154C266 138 284 120 296 96C304 80 314 66 330 54V-10Z';
const RAISED_FINGER_PATHS = [
  'M260 6Q120-14 56 18Q28 32 22 66',
  'M180 20Q112 12 64 42Q38 58 34 104',
];

export function FingernailScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <SkinScene {...props}>
      <BiteMark x={150} y={203} scale={1.2} />
      {RAISED_FINGER_PATHS.map((path) => (
        <OutlinedStroke key={path} d={path} color={colors.handShadeFill} width={28} />
      ))}
      <Path d={HAND_PATH} fill={colors.handFill} stroke="none" />
      <Path
        d="M180 207C254 176 276 76 330 30V54C314 66 304 80 296 96C284 120 266 138 256 154C244 178 216 204 180 207ZM116 177Q96 164 86 136Q84 112 90 84Q122 72 156 54Q172 51 184 57Q172 40 150 46L82 77Q74 110 77 139Q90 168 116 177Z"
        fill={colors.handShadeFill}
        stroke="none"
      />
      <Path d={HAND_PATH} />
      <Path
        d="M62 68l11 6M68 60l9 8M57 140l11-3M235 143l10 8M241 137l8 6M150 25q10-5 22-4"
        strokeWidth={1.4}
        strokeOpacity={0.5}
      />
      <Tick x={150} y={201} scale={0.88} isAttached />
      <G fill={colors.nailFill} strokeWidth={1.8}>
        <Path d="M120 197Q121 191 129 192L144 195Q147 204 134 205.5L125 205Q119 203 120 197Z" />
        <Path d="M182 197Q181 190 172 191L156 195Q153 204 167 206L177 206Q183 204 182 197Z" />
      </G>
      <Arrow x={292} y={206} rotation={-90} length={58} scale={1.2} />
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
