import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part } from './Part';

const CONTOUR_PATH = 'M-4 18Q160-18 324 18';

interface SkinProps {
  /** The y coordinate of the contour's highest point. */
  top?: number;
}

/** A curved skin surface that spans the scene from `top` to the bottom edge. */
export function Skin({ top = 140 }: SkinProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Part y={top}>
        <Path d={`${CONTOUR_PATH}V280H-4Z`} fill={colors.skinFill} stroke="none" />
        <Path d={`${CONTOUR_PATH}V36Q160-20-4 36Z`} fill={colors.skinShadeFill} stroke="none" />
        <Path d={CONTOUR_PATH} stroke={colors.skinDetailStroke} />
      </Part>
      <Path
        d="M16 204q1-8 7-12M36 229q1-8 7-12M276 231q1-8 7-12M299 208q1-8 7-12"
        stroke={colors.skinDetailStroke}
        strokeWidth={1.5}
      />
    </>
  );
}
