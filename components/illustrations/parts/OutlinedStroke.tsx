import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { OUTLINE_WIDTH } from '@/components/illustrations/Scene';

interface OutlinedStrokeProps {
  d: string;
  color: string;
  width: number;
}

/** A line of `color` with the scene's outline on both sides. */
export function OutlinedStroke({ d, color, width }: OutlinedStrokeProps): ReactElement {
  return (
    <>
      <Path d={d} strokeWidth={width + 2 * OUTLINE_WIDTH} />
      <Path d={d} stroke={color} strokeWidth={width} />
    </>
  );
}
