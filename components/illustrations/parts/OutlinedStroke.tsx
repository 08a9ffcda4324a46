import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { OUTLINE_WIDTH } from '@/components/illustrations/Scene';

interface OutlinedStrokeProps {
  d: string;
  color: string;
  width: number;
  outlineWidth?: number;
}

/** A line of `color` with the scene's outline on both sides. */
export function OutlinedStroke({
  d,
  color,
  width,
  outlineWidth = OUTLINE_WIDTH,
}: OutlinedStrokeProps): ReactElement {
  return (
    <>
      <Path d={d} strokeWidth={width + 2 * outlineWidth} />
      <Path d={d} stroke={color} strokeWidth={width} />
    </>
  );
}
