import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

/** An open eye, 84 wide. The origin is the pupil. */
export function Eye(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path d="M-42 0C-22-32 22-32 42 0C22 32-22 32-42 0Z" fill={colors.toolHighlightFill} />
      <Circle r={17} fill={colors.toolShadeFill} />
      <Circle r={8} fill={colors.tickShieldFill} stroke="none" />
      <Circle cx={-5} cy={-6} r={3.5} fill={colors.toolHighlightFill} stroke="none" />
    </Part>
  );
}
