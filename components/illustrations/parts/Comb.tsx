import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

const TOOTH_COUNT = 11;
const TEETH_PATH = 'l-1 30a2.5 2.5 0 0 1-5 0l-1-30a2.5 2.5 0 0 0-5 0'.repeat(TOOTH_COUNT);

/** A comb with its teeth down, along the positive x axis. The origin is the free end of its spine. */
export function Comb(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path
        d={`M0 14Q0 0 14 0H220V22H141${TEETH_PATH}l-1 29a4 4 0 0 1-8 0Z`}
        fill={colors.toolFill}
        strokeWidth={2}
      />
      <Path d="M15 9H96M108 9H118" stroke={colors.toolHighlightFill} strokeWidth={4} />
    </Part>
  );
}
