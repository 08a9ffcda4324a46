import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Arrow } from '@/components/illustrations/parts/Arrow';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';
import { SKIN_TONE_COLORS, type SkinTone } from '@/constants/illustrationColors';

const LIMB_PATH = 'M-4 20C70 2 190 6 324 34V206C200 230 80 240-4 220Z';
const PATCH_PATH =
  'M-92 4C-95-26-68-56-34-62C-10-67 10-62 32-60C66-56 94-32 93-2C92 26 72 52 40 59C16 64-4 66-30 62C-62 56-89 36-92 4Z';
/** Translucent copies of the patch at these scales add up to a soft edge. */
const PATCH_SCALES = [1, 0.97, 0.94, 0.91, 0.88];
const GROWTH_ARROWS = [
  { x: 80, y: -44, rotation: -32 },
  { x: 82, y: 40, rotation: 30 },
  { x: -80, y: 44, rotation: 150 },
  { x: -80, y: -44, rotation: -148 },
];

interface SkinToneProps {
  skinTone: SkinTone;
}

/** An ordinary bite reaction, about 1.5 cm wide at the scale of `ExpandingRashScene`. */
export function BiteReactionScene({
  skinTone,
  ...props
}: SceneProps & SkinToneProps): ReactElement {
  const colors = SKIN_TONE_COLORS[skinTone];
  return (
    <Scene {...props}>
      <Limb skinTone={skinTone} />
      <Part x={160} y={102}>
        <Patch skinTone={skinTone} scale={0.2} rotation={-20} />
        <Circle r={3} fill={colors.punctureFill} stroke="none" />
      </Part>
      <Ruler />
    </Scene>
  );
}

/** An expanding rash, about 8 cm wide, with only slight clearing near its centre. */
export function ExpandingRashScene({
  skinTone,
  ...props
}: SceneProps & SkinToneProps): ReactElement {
  const colors = SKIN_TONE_COLORS[skinTone];
  return (
    <Scene {...props}>
      <Limb skinTone={skinTone} />
      <Part x={160} y={102}>
        <Patch skinTone={skinTone} />
        <Patch skinTone={skinTone} scale={0.2} rotation={-20} />
        <Circle r={3} fill={colors.punctureFill} stroke="none" />
        {GROWTH_ARROWS.map((arrow) => (
          <Arrow key={arrow.rotation} {...arrow} length={30} color={colors.arrowStroke} />
        ))}
      </Part>
      <Ruler />
    </Scene>
  );
}

function Limb({ skinTone }: SkinToneProps): ReactElement {
  const colors = SKIN_TONE_COLORS[skinTone];
  return (
    <>
      <Path d={LIMB_PATH} fill={colors.skinFill} stroke="none" />
      <Path
        d="M-4 196C80 218 200 210 324 188V206C200 230 80 240-4 220Z"
        fill={colors.skinShadeFill}
        stroke="none"
      />
      <Path d={LIMB_PATH} />
    </>
  );
}

function Patch({ skinTone, ...transform }: PartProps & SkinToneProps): ReactElement {
  return (
    <Part {...transform}>
      {PATCH_SCALES.map((scale) => (
        <Path
          key={scale}
          d={PATCH_PATH}
          transform={`scale(${scale})`}
          fill={SKIN_TONE_COLORS[skinTone].rashFill}
          fillOpacity={0.14}
          stroke="none"
        />
      ))}
    </Part>
  );
}

/** A ruler with one long mark per centimetre, which is 24 view box units. */
function Ruler(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part x={64} y={180}>
      <Rect x={-12} width={216} height={26} rx={4} fill={colors.toolFill} />
      <Path
        d="M0 2v12M24 2v12M48 2v12M72 2v12M96 2v12M120 2v12M144 2v12M168 2v12M192 2v12M12 2v6M36 2v6M60 2v6M84 2v6M108 2v6M132 2v6M156 2v6M180 2v6"
        stroke={colors.toolDetailStroke}
        strokeWidth={2}
      />
    </Part>
  );
}
