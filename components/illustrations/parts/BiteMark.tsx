import type { ReactElement } from 'react';
import { Ellipse, G } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

/** The reddened skin around a puncture, in the perspective of `Skin`. The origin is its centre. */
export function BiteMark(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <G fill={colors.biteFill} stroke="none">
        <Ellipse rx={21} ry={8} fillOpacity={0.4} />
        <Ellipse rx={7} ry={3} />
      </G>
    </Part>
  );
}
