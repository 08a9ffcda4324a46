import type { ReactElement, ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

const RIM_WIDTH = 9;

interface MagnifierProps extends PartProps {
  /** Radius of the lens, without the rim. */
  radius?: number;
  /** Direction of the handle, in degrees clockwise from the positive x axis. */
  handleAngle?: number;
  lensFill?: string;
  /** Drawn on the lens, relative to its centre. Not clipped. */
  children?: ReactNode;
}

/** A magnifying glass. The origin is the centre of the lens. */
export function Magnifier({
  radius = 76,
  handleAngle = 40,
  lensFill,
  children,
  ...transform
}: MagnifierProps): ReactElement {
  const colors = useIllustrationColors();
  const outerRadius = radius + RIM_WIDTH;
  const glareRadius = radius - 9;
  return (
    <Part {...transform}>
      <Part rotation={handleAngle}>
        <Rect transform={`translate(${radius} -7)`} width={26} height={14} fill={colors.toolFill} />
        <Rect
          transform={`translate(${radius + 21} -12)`}

          width={radius}
          height={24}
          rx={10}
          fill={colors.toolShadeFill}
        />
        <Path
          d={`M${radius + 32}-4H${2 * radius + 9}`}
          stroke={colors.toolFill}
          strokeWidth={3.5}
        />
      </Part>
      <Circle r={outerRadius} fill={colors.toolFill} />
      <Circle r={radius} fill={lensFill ?? colors.lensFill} stroke="none" />
      {children}
      <Part rotation={195}>
        <Path
          d={`M${glareRadius} 0A${glareRadius} ${glareRadius} 0 0 1 ${glareRadius * 0.8} ${glareRadius * 0.6}`}
          stroke={colors.toolFill}
          strokeWidth={4}
        />
      </Part>
      <Circle r={radius} />
    </Part>
  );
}
