import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

/** The handle of a tick loop, 190 long, along the positive x axis. The origin is its nozzle. */
export function TickLoop(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path d="M0-3H14L46-12V12L14 3H0Z" fill={colors.toolShadeFill} />
      <Path
        d="M46-12Q70-15 100-14L178-12Q190-11 190 0T178 12L100 14Q70 15 46 12Z"
        fill={colors.toolFill}
      />
      <Path d="M94-6L166-5" stroke={colors.toolHighlightFill} strokeWidth={4} />
      <Path d="M58-7V7M66-8V8M74-8V8M82-8V8" stroke={colors.toolDetailStroke} strokeWidth={1.8} />
    </Part>
  );
}
