import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';
import { ENGORGED_TICK_COLORS } from '@/constants/cameraColors';

const BODY_PATH = 'M0-8C24-8 37-32 37-62C37-92 22-108 0-108S-37-92-37-62C-37-32-24-8 0-8Z';
const LEGS_PATH = 'M10-11L17-5 19 1M18-15L28-12 32-6M25-22L36-22 42-17M30-31L40-35 47-33';

/** A fed female with the origin and body length of `Tick`. Its shield and legs have not grown. */
export function EngorgedTick(transform: PartProps): ReactElement {
  const { tickShieldFill } = useIllustrationColors();
  const { bodyFill, shadeFill, highlightStroke } = ENGORGED_TICK_COLORS;
  return (
    <Part {...transform}>
      <G strokeWidth={2.4}>
        <Path d={LEGS_PATH} />
        <Path d={LEGS_PATH} transform="scale(-1 1)" />
      </G>
      <Path d="M-4-9L-2 0H2L4-9Z" fill={tickShieldFill} strokeWidth={1.6} />
      <G stroke="none">
        <Path d={BODY_PATH} fill={bodyFill} />
        <Path d="M0-8C24-8 37-32 37-62C37-92 22-108 0-108C32-96 34-36 0-8Z" fill={shadeFill} />
        <Ellipse cy={-18} rx={8} ry={10} fill={tickShieldFill} />
      </G>
      <Path d="M-27-68Q-27-91-12-98" stroke={highlightStroke} strokeWidth={4} />
      <Path
        d="M-12-42Q-16-60-12-78M0-56V-86M12-42Q16-60 12-78"
        stroke={shadeFill}
        strokeWidth={2}
      />
      <Path d={BODY_PATH} />
    </Part>
  );
}
