import type { ReactElement, ReactNode } from 'react';
import { G } from 'react-native-svg';

import { OUTLINE_WIDTH } from '@/components/illustrations/Scene';

export interface PartProps {
  /** Position of the part's origin, in the parent's coordinates. */
  x?: number;
  y?: number;
  scale?: number;
  /** Clockwise rotation about the origin, in degrees. */
  rotation?: number;
  /** Mirrors the part horizontally, before `rotation` is applied. */
  isMirrored?: boolean;
}

/** Transforms its children. The outline keeps its width above `scale` 1 and thins below it. */
export function Part({
  x = 0,
  y = 0,
  scale = 1,
  rotation = 0,
  isMirrored = false,
  children,
}: PartProps & { children: ReactNode }): ReactElement {
  const scaleX = isMirrored ? -scale : scale;
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scaleX} ${scale})`}
      strokeWidth={OUTLINE_WIDTH / Math.max(scale, Math.sqrt(scale))}
    >
      {children}
    </G>
  );
}
