import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { Tick } from '@/components/illustrations/parts/Tick';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

const ARM_PATH =
  'M-30 130C-30 80-20 40-19 4C-26-12-29-28-30-44L-39-74C-41-84-29-87-26-78L-18-54L-23-94C-24-104-10-105-9-96L-4-59L-3-102C-3-112 11-112 11-102L11-58L18-93C20-102 33-100 32-90L26-48Q25-38 28-33L42-49C49-56 59-48 53-39L39-16Q32-4 21 4C22 40 32 80 32 130Z';

/** A forearm with its hand up. The origin is the wrist. */
function Forearm(transform: PartProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Part {...transform}>
      <Path d={ARM_PATH} fill={colors.figureSkin} stroke="none" />
      <Path
        d="M-30 130C-30 80-20 40-19 4C-26-12-29-28-30-44Q-22-14-9 4C-10 44-16 84-15 130Z"
        fill={colors.figureSkinShade}
        stroke="none"
      />
      <Path d="M-12-42L-9-26M1-45V-26M14-43L11-26" stroke={colors.figureSkinShade} />
      <Path d={ARM_PATH} />
      <Path d="M-35 96H37L42 150H-40Z" fill={colors.shirt} />
      <Rect transform="translate(-37 90)" width={76} height={22} rx={9} fill={colors.shorts} />
    </Part>
  );
}

/** A bottle that sprays to the left. The origin is its nozzle. */
function RepellentBottle(transform: PartProps): ReactElement {
  const colors = { ...useArtworkColors(), ...useIllustrationColors() };
  return (
    <Part {...transform}>
      <Part rotation={-20}>
        <Path
          d="M-4 0L-146-34Q-164 0-146 34Z"
          fill={colors.toolFill}
          fillOpacity={0.35}
          stroke="none"
        />
        <Path
          d="M-26-5L-140-27M-50-3L-148-9M-42 3L-146 9M-22 5L-138 26"
          stroke={colors.cordStroke}
          strokeWidth={4}
          strokeDasharray="1 15"
        />
      </Part>
      <Rect transform="translate(0 -5)" width={10} height={10} rx={2} fill={colors.toolShadeFill} />
      <Rect transform="translate(8 -12)" width={28} height={30} rx={6} fill={colors.paperFill} />
      <Rect transform="translate(-20 26)" width={84} height={134} rx={20} fill={colors.foliage} />
      <Rect transform="translate(2 13)" width={40} height={16} rx={3} fill={colors.toolShadeFill} />
      <Path
        d="M-11 50Q-10 37 1 36"
        stroke={colors.markerRing}
        strokeOpacity={0.6}
        strokeWidth={4}
      />
      <Part x={22} y={97}>
        <Circle r={33} fill={colors.paperFill} stroke="none" />
        <Tick y={-20} rotation={180} scale={0.4} />
        <G stroke={colors.red} strokeWidth={5}>
          <Circle r={33} />
          <Path d="M-23-23L23 23" />
        </G>
      </Part>
    </Part>
  );
}

/** Tick repellent is sprayed onto a bare forearm. */
export function RepellentScene(props: SceneProps): ReactElement {
  return (
    <Scene {...props}>
      <Forearm x={80} y={119} rotation={-6} />
      <RepellentBottle x={206} y={70} rotation={-12} scale={0.98} />
    </Scene>
  );
}
