import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

/** A pencil, 118 long. The origin is its tip, which points down. */
export function Pencil(transform: PartProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Part {...transform}>
      <Path d="M-8-22V-100H8V-22Z" fill={colors.highlight} />
      <Path d="M-8-100V-112Q-8-118-2-118H2Q8-118 8-112V-100Z" fill={colors.toolFill} />
      <Path d="M0 0L-8-22H8Z" fill={colors.paper} />
      <Path d="M0 0L-2.5-7H2.5Z" fill={colors.illustrationStroke} />
      <Path d="M0-31V-91" strokeWidth={1.5} opacity={0.45} />
    </Part>
  );
}
