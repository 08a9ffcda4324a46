import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Arrow } from '@/components/illustrations/parts/Arrow';
import { Part } from '@/components/illustrations/parts/Part';
import { SkinPatch } from '@/components/illustrations/parts/SkinPatch';
import { Scene, type SceneContainerProps, type SceneProps } from '@/components/illustrations/Scene';
import { SKIN_TONE_COLORS, type SkinTone } from '@/constants/illustrationColors';

const ARM_PATH =
  'M-290-70C-180-86-90-60-10-37C10-33 22-46 40-58C54-68 70-76 86-80C100-83 106-68 95-61C84-55 77-49 73-41L152-43C167-43 168-22 153-21L98-19L164-19C179-18 179 3 164 3L98 2L154 6C169 8 168 28 152 27L94 22L132 30C145 34 142 51 128 49L80 44C50 47 20 36-10 38C-90 56-180 86-290 70Z';
const ARM_SHADE_PATH =
  'M-290 54C-180 72-90 46-10 30C20 28 50 40 80 44C50 47 20 36-10 38C-90 56-180 86-290 70Z';

interface RashSceneProps extends SceneProps {
  skinTone: SkinTone;
}

/** An ordinary bite reaction, about 2 cm wide. */
export function BiteReactionScene(props: RashSceneProps): ReactElement {
  const colors = SKIN_TONE_COLORS[props.skinTone];
  return (
    <ForearmScene {...props}>
      <SkinPatch color={colors.reactionFill} scale={0.15} />
    </ForearmScene>
  );
}

/** An expanding rash, about 10 cm wide. Central clearing is slight, because it may be absent. */
export function ExpandingRashScene(props: RashSceneProps): ReactElement {
  const colors = SKIN_TONE_COLORS[props.skinTone];
  return (
    <ForearmScene {...props}>
      <SkinPatch color={colors.rashFill} scale={0.74} />
      <G opacity={0.3}>
        <SkinPatch color={colors.skinFill} x={-10} y={4} scale={0.44} rotation={150} />
      </G>
      <Arrow x={80} length={28} color={colors.arrowStroke} />
      <Arrow x={-80} length={28} color={colors.arrowStroke} isMirrored />
    </ForearmScene>
  );
}

/** A forearm with a hand for scale. The origin of `children` is the puncture. */
function ForearmScene({
  skinTone,
  children,
  ...props
}: RashSceneProps & SceneContainerProps): ReactElement {
  const colors = SKIN_TONE_COLORS[skinTone];
  return (
    <Scene {...props}>
      <Part x={188} y={102} rotation={-28} scale={0.8}>
        <Path d={ARM_PATH} fill={colors.skinFill} stroke="none" />
        <Path d={ARM_SHADE_PATH} fill={colors.skinShadeFill} stroke="none" />
        <Path
          d="M116-36v9M122-13v10M117 9v9M106 32l-1 7M40-18L72-25M42-2L76-6M40 14L72 13"
          stroke={colors.skinShadeFill}
        />
        <Path
          d="M149-32h5M160-8h5M149 16l5 .5M127 39l3 .5M85-69l4-1.5"
          stroke={colors.nailFill}
          strokeWidth={11}
        />
        <Path d={ARM_PATH} stroke={colors.outlineStroke} />
        <Part x={-126}>
          {children}
          <Circle r={2.8} fill={colors.punctureFill} stroke="none" />
        </Part>
      </Part>
    </Scene>
  );
}
