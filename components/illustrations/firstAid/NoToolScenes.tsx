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
  'M250-10C222 6 186 4 152 12Q112 22 76 44Q56 56 52 78Q46 104 48 130Q49 146 58 158C68 180 84 202 108 207C126 210 130 190 116 180Q96 164 86 136Q84 112 90 84Q122 72 156 54C200 46 226 84 216 130C212 150 202 166 186 179C171 190 174 210 194 207C222 202 244 178 256 154C266 138 284 120 296 96C304 80 314 66 330 54V-10Z';

export function FingernailScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <SkinScene {...props}>
      <BiteMark x={150} y={203} scale={1.2} />
      <Path d={HAND_PATH} fill={colors.handFill} stroke="none" />
      <Path
        d="M194 207C254 170 276 76 330 30V54C314 66 304 80 296 96C284 120 266 138 256 154C244 178 222 202 194 207ZM116 180Q96 164 86 136Q84 112 90 84Q122 72 156 54Q172 51 184 57Q172 40 150 46L82 77Q74 110 77 139Q90 168 116 180Z"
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
        <Path d="M98 190Q101 181 110 183L134 189Q146 193 146 198Q142 206 128 205L105 201Q96 198 98 190Z" />
        <Path d="M204 190Q201 180 191 182L166 189Q154 193 154 198Q158 206 172 205L197 201Q206 198 204 190Z" />
        <Path
          d="M131 189Q137 197 129 205M169 189Q163 197 171 205"
          fill="none"
          strokeOpacity={0.4}
        />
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
