import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

const HEAD_PATH = 'M2 0L-8-6.5V6.5Z';

interface ArrowProps extends PartProps {
  length: number;
  /** Distance of the curve's control point from the straight line. Positive values arch upwards. */
  bend?: number;
  isDoubleHeaded?: boolean;
  color?: string;
}

/** A motion arrow that starts at the origin and points along the positive x axis. */
export function Arrow({
  length,
  bend = 0,
  isDoubleHeaded = false,
  color,
  ...transform
}: ArrowProps): ReactElement {
  const colors = useIllustrationColors();
  const arrowColor = color ?? colors.accent;
  const headAngle = (Math.atan2(bend, length / 2) * 180) / Math.PI;
  const head = <Path d={HEAD_PATH} fill={arrowColor} stroke={arrowColor} strokeWidth={3.5} />;
  return (
    <Part {...transform}>
      <Path d={`M0 0Q${length / 2} ${-bend} ${length} 0`} stroke={arrowColor} strokeWidth={4.5} />
      <Part x={length} rotation={headAngle}>
        {head}
      </Part>
      {isDoubleHeaded && <Part rotation={180 - headAngle}>{head}</Part>}
    </Part>
  );
}
