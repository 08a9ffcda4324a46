import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Arrow } from '@/components/illustrations/parts/Arrow';
import { AttachedTick } from '@/components/illustrations/parts/AttachedTick';
import { Backdrop } from '@/components/illustrations/parts/Backdrop';
import { BiteMark } from '@/components/illustrations/parts/BiteMark';
import { Comb } from '@/components/illustrations/parts/Comb';
import { Finger } from '@/components/illustrations/parts/Finger';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { SkinScene } from '@/components/illustrations/parts/SkinScene';
import { Stethoscope } from '@/components/illustrations/parts/Stethoscope';
import { Tick } from '@/components/illustrations/parts/Tick';
import { TweezersWithTick } from '@/components/illustrations/parts/TweezersWithTick';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

const SWEPT_HAIR_PATH =
  'M170 22C100 20 56 72 54 146Q60 122 70 108Q58 140 60 168Q67 146 80 132Q64 162 63 192Q72 170 87 157Q68 186 64 216Q76 195 94 184Q72 212 64 244H170Z';
const HAIR_STRANDS_PATH =
  'M74 86C90 52 122 34 166 34M72 106C90 68 124 50 166 48M76 120C96 84 128 66 166 64M82 130C102 100 132 84 166 80M80 150C100 118 132 100 166 98M89 155C110 130 136 118 166 116M82 178C102 150 134 136 166 134M96 182C116 162 140 154 166 153M88 206C108 182 136 172 166 172M82 232C102 204 134 190 166 191M100 238C118 218 142 209 166 210M128 240Q146 228 166 229';
const BACK_PATH =
  'M0 62H17C16 78 20 86 34 91C48 96 62 98 74 103C92 110 97 128 99 148C102 180 108 210 110 244H80C78 220 73 196 69 170C66 196 58 220 59 244H0';
const CURLY_HAIR_PATH =
  'M-18 66A11 11 0 0 1-31 52A12 12 0 0 1-32 31A14 14 0 0 1-17 13A16 16 0 0 1 6 9A15 15 0 0 1 26 18A12 12 0 0 1 33 34A11 11 0 0 1 31 52A11 11 0 0 1 18 66Q9 74 0 68Q-9 74-18 66Z';
const EYE_OPENING_PATH = 'M-54 2C-28-24 28-25 56 5C28 24-26 27-54 2Z';

export function HairScene(props: SceneProps): ReactElement {
  return (
    <SkinScene {...props}>
      <SweptHair x={160} />
      <SweptHair x={160} isMirrored />
      <Comb x={84} y={166} rotation={66} scale={0.94} isMirrored />
      <Finger x={272} y={198} rotation={-60} />
      <Finger x={240} y={178} rotation={-60} />
      <AttachedTick x={160} y={204} scale={0.9} />
      <Arrow x={144} y={62} length={34} isMirrored />
      <Arrow x={176} y={62} length={34} />
    </SkinScene>
  );
}

export function OutOfReachScene(props: SceneProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Scene {...props}>
      <Backdrop />
      <Part x={124}>
        <BackHalf />
        <BackHalf isMirrored />
        <Path d={CURLY_HAIR_PATH} fill={colors.hair} />
        <Path
          d="M-20 30q2 8 10 6M2 22q6 5 13-1M-10 52q5 5 10 0M9 42q8 2 10-6"
          strokeWidth={1.6}
          strokeOpacity={0.4}
        />
      </Part>
      <BiteMark x={116} y={184} scale={0.8} />
      <TweezersWithTick x={116} y={184} scale={0.56} rotation={4} isAttached />
      <Path d="M286 124L326 116V190L293 191Z" fill={colors.shirt} />
      <Path d="M298 122L305 190" strokeWidth={1.6} />
    </Scene>
  );
}

export function EyeAndEarScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Scene {...props}>
      <G fill={colors.handFill} stroke="none">
        <Rect transform="translate(10 10)" width={145} height={190} rx={18} />
        <Rect transform="translate(165 10)" width={145} height={190} rx={18} />
      </G>
      <EyelidWithTick x={82} y={122} />
      <EarWithTick x={243} y={96} scale={1.24} />
      <Circle
        cx={160}
        cy={190}
        r={42}
        fill={colors.surface}
        stroke={colors.green}
        strokeWidth={5}
      />
      <Stethoscope x={160} y={190} scale={0.32} />
    </Scene>
  );
}

/** The hair on one side of a parting at x = 0. */
function SweptHair(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  const { hair } = useArtworkColors();
  return (
    <Part {...transform}>
      <Path d={SWEPT_HAIR_PATH} fill={hair} />
      <Path d={HAIR_STRANDS_PATH} stroke={colors.hairStrandStroke} strokeWidth={2} />
      <Path d="M66 84C74 46 100 18 138 10M44 232Q50 206 63 186" strokeWidth={1.4} />
    </Part>
  );
}

/** One side of a bare back. The spine is at x = 0. */
function BackHalf(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path d={`${BACK_PATH}H-1V62Z`} fill={colors.skinFill} stroke="none" />
      <Path
        d="M-2 62H17V76Q10 82-2 82ZM68 148C58 180 50 214 50 244H59C58 220 66 196 69 170C73 196 78 220 80 244H88C84 208 78 176 68 148Z"
        fill={colors.skinShadeFill}
        stroke="none"
      />
      <Path d={BACK_PATH} />
      <Path d="M31 42C46 32 45 62 28 62Q33 52 31 42Z" fill={colors.skinFill} />
      <Path d="M69 170Q67 158 68 148" />
      <Path
        d="M34 120Q30 146 50 156M0 98V116M0 204V236"
        stroke={colors.skinDetailStroke}
        strokeWidth={2}
      />
    </Part>
  );
}

function EyelidWithTick(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  const { hair } = useArtworkColors();
  return (
    <Part {...transform}>
      <Path
        d="M-58-62C-36-92 16-100 56-76Q60-68 52-67C16-82-28-80-58-62Z"
        fill={hair}
        stroke="none"
      />
      <Path d="M-56 2C-42-52 36-56 57 4C30-24-26-28-56 2Z" fill={colors.shadowFill} stroke="none" />
      <Path
        d="M-48-17C-26-46 26-48 48-17M-24 29Q4 35 30 26"
        strokeWidth={1.6}
        strokeOpacity={0.5}
      />
      <Path d={EYE_OPENING_PATH} fill={colors.scleraFill} stroke="none" />
      <Path
        d="M-14-16.5A20 20 0 1 0 14-16.5Z"
        fill={colors.toolShadeFill}
        stroke={colors.toolDetailStroke}
      />
      <Circle cy={-2} r={9} fill={colors.remnantFill} stroke="none" />
      <Circle cx={-6} cy={-7} r={3.5} fill={colors.scleraFill} stroke="none" />
      <Path d="M46-3Q43 4 46 10L56 5Z" fill={colors.biteFill} stroke="none" />
      <Path d={EYE_OPENING_PATH} />
      <Path d="M-54 2C-28-24 28-25 56 5" strokeWidth={4} />
      <Path
        d="M-46-4q-9 0-15-5M-37-9q-9-2-13-9M-26-14q-7-3-10-11M-14-17q-5-4-6-11"
        strokeWidth={2}
      />
      <AttachedTick x={12} y={-25} rotation={14} scale={0.42} />
    </Part>
  );
}

function EarWithTick(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path d="M-34-22C-32-48-14-60 6-59C30-58 42-38 40-14C38 8 26 20 18 34C12 48 4 59-10 58C-22 57-28 48-29 36" />
      <Path
        d="M-24-10C-26-34-12-48 6-47C24-46 31-30 29-12C22-46-16-50-24-10ZM39-28C56 0 30 30 24 44C18 58 6 66-10 58C12 60 14 38 22 28C32 14 43 0 39-28Z"
        fill={colors.shadowFill}
        stroke="none"
      />
      <Path
        d="M-24-10C-12-22 12-20 16-2C18 12 8 18 2 24C-4 34-18 34-21 24C-12 16-14 4-25 2Z"
        fill={colors.shadowFill}
        strokeWidth={1.8}
      />
      <Path
        d="M-24-10C-26-34-12-48 6-47C24-46 31-30 29-12Q28 0 23 10M-8-32Q8-34 16-20"
        strokeWidth={1.8}
      />
      <Ellipse cx={-9} cy={11} rx={7} ry={10} fill={colors.tickShieldFill} stroke="none" />
      <Tick x={-9} y={13} rotation={52} scale={0.34} isAttached />
    </Part>
  );
}
