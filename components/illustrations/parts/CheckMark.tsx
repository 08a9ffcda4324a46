import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

/** A green disc with a check mark, 64 in diameter. The origin is its centre. */
export function CheckMark(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Circle r={34} fill={colors.green} stroke={colors.surface} strokeWidth={4} />
      <Path d="M-14 1L-4 11L15-10" stroke={colors.surface} strokeWidth={8} />
    </Part>
  );
}
