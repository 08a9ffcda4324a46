import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

/** A red ring with a diagonal bar, 64 in diameter. The origin is its centre. */
export function ProhibitionMark(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Circle r={36} fill={colors.surface} stroke="none" />
      <G stroke={colors.red} strokeWidth={8}>
        <Circle r={28} />
        <Path d="M-19-19L19 19" />
      </G>
    </Part>
  );
}
