import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

const BODY_PATH = 'M0-23C15-23 32-48 32-74C32-96 18-108 0-108S-32-96-32-74C-32-48-15-23 0-23Z';

export interface TickProps extends PartProps {
  /** Hides the barbed tip of the mouthparts, which is inside the skin. */
  isAttached?: boolean;
}

/**
 * A tick with its head down, 120 wide and 108 high. The origin is where the mouthparts enter the
 * skin; their barbed tip extends 14 below it.
 */
export function Tick({ isAttached = false, ...transform }: TickProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Legs />
      <Legs isMirrored />
      <Path
        d={
          isAttached
            ? 'M-3.5-16V0Q0 2 3.5 0V-16Z'
            : 'M-3-16V-4H-5L-2.5 3H-4L0 14L4 3H2.5L5-4H3V-16Z'
        }
        fill={colors.tickBodyFill}
        strokeWidth={1.4}
      />
      <Path
        d="M-9-26L-7.5-18Q-7-14 0-14T7.5-18L9-26Z"
        fill={colors.tickShieldFill}
        strokeWidth={1.8}
      />
      <Path d={BODY_PATH} fill={colors.tickBodyFill} stroke="none" />
      <Path
        d="M0-23C15-23 32-48 32-74C32-96 18-108 0-108C26-98 28-58 0-23Z"
        fill={colors.tickShadeFill}
        stroke="none"
      />
      <Path d="M-23-76Q-23-93-11-99" stroke={colors.tickHighlightFill} strokeWidth={4} />
      <Path
        d="M-10-70Q-13-78-10-86M0-73V-92M10-70Q13-78 10-86"
        stroke={colors.tickShadeFill}
        strokeWidth={2}
      />
      <Path
        d="M0-23C9-23 16-34 16-45C16-56 9-63 0-63S-16-56-16-45C-16-34-9-23 0-23Z"
        fill={colors.tickShieldFill}
        stroke="none"
      />
      <Path d="M-9-44Q-9-53-3-56" stroke={colors.tickShadeFill} strokeWidth={2.5} />
      <Path d={BODY_PATH} />
    </Part>
  );
}

function Legs(transform: PartProps): ReactElement {
  return (
    <Part {...transform}>
      <Path d="M12-33L27-34M18-41L37-47M24-50L42-61M27-60L42-77" strokeWidth={3.8} />
      <Path d="M27-34L36-29M37-47L49-43M42-61L54-62M42-77L50-87" strokeWidth={2.9} />
      <Path d="M36-29L39-23M49-43L55-36M54-62L61-57M50-87L52-97" strokeWidth={2.1} />
    </Part>
  );
}
