import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Arrow } from '@/components/illustrations/parts/Arrow';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { Tick } from '@/components/illustrations/parts/Tick';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

const TROUSER_PATH =
  'M-12-240C-14-200-9-170-10-146Q-11-126 5-116H47Q64-126 62-148C60-174 66-204 68-240Z';
const SOCK_PATH = 'M2-122Q26-116 50-122L47-66H6Z';
const BOOT_PATH = 'M0-74Q22-66 50-76C50-58 58-48 80-41C98-36 106-28 105-13H-3C-7-30 0-48 0-74Z';

/** A lower leg in profile that faces right. The origin is the ground below its heel. */
function Leg(transform: PartProps): ReactElement {
  const colors = useArtworkColors();
  const { toolHighlightFill } = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path d={TROUSER_PATH} fill={toolHighlightFill} stroke="none" />
      <Path
        d="M-12-240C-14-200-9-170-10-146Q-11-126 5-116H16Q4-130 5-150C6-176 2-204 4-240Z"
        fill={colors.toolFill}
        fillOpacity={0.6}
        stroke="none"
      />
      <Path
        d="M18-122Q12-134 14-146M31-121V-138M41-122Q49-134 48-150"
        stroke={colors.toolShadeFill}
      />
      <Path d={TROUSER_PATH} />
      <Path d={SOCK_PATH} fill={colors.brass} />
      <Path
        d="M14-96L15-76M22-95V-74M30-95V-74M38-96L37-76"
        stroke={colors.highlightShade}
        strokeWidth={2}
      />
      <Path d="M0-124Q26-117 52-124L51-106Q26-99 1-106Z" fill={colors.highlight} />
      <Path d={BOOT_PATH} fill={colors.cover} stroke="none" />
      <Path
        d="M-2-44Q20-40 24-13H-3Q-6-26-2-44ZM82-40C98-36 106-28 105-13H72Q70-30 82-40Z"
        fill={colors.ink}
        fillOpacity={0.22}
        stroke="none"
      />
      <Path d={BOOT_PATH} />
      <Path d="M38-59L49-63M43-48L53-54M52-39L60-47" stroke={colors.coverMark} strokeWidth={3.5} />
      <Path d="M-5-14H107V-6Q107 0 100 0H42L36-4H28V0H1Q-5 0-5-6Z" fill={colors.hair} />
    </Part>
  );
}

/** The origin is the foot of the tuft. */
function GrassTuft(transform: PartProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Part {...transform}>
      <Path
        d="M-16 0Q-18-30-34-50Q-14-38-8-16Q-12-56-4-84Q4-52 3-18Q10-48 30-64Q16-36 14-12Q22-28 36-32Q24-18 20 0Z"
        fill={colors.foliage}
        stroke="none"
      />
    </Part>
  );
}

/** Pale trousers tucked into socks, beside a tick that waits in the grass. */
export function ClothingScene(props: SceneProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Scene {...props}>
      <GrassTuft x={28} y={214} scale={0.95} isMirrored />
      <GrassTuft x={284} y={216} scale={1.3} />
      <Path d="M0 210Q160 192 320 210V240H0Z" fill={colors.foliage} stroke="none" />
      <Ellipse
        cx={160}
        cy={218}
        rx={104}
        ry={11}
        fill={colors.ink}
        fillOpacity={0.14}
        stroke="none"
      />
      <Leg x={142} y={212} />
      <Leg x={72} y={224} />
      <Arrow x={38} y={118} rotation={-90} length={52} />
      <Tick x={268} y={92} rotation={155} scale={0.42} />
    </Scene>
  );
}
