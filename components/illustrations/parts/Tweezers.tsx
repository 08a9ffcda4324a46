import type { ReactElement, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

const ARM_PATHS = {
  pointed: 'M0 0Q-2-1.5 0-3L68-16Q92-20 116-19L198-7Q206-6 206 0H178L112-6Q88-7 70-6Z',
  blunt: 'M4 0Q-1 0-1-5V-14Q-1-20 6-20L68-21Q88-21 116-19L198-7Q206-6 206 0H178L112-5Q60-6 24 0Z',
};
const HINGE_X = 190;

interface TweezersProps extends PartProps {
  tipShape?: keyof typeof ARM_PATHS;
  /** Rotation of each arm about the hinge, in degrees. The tips touch at 0. */
  openingAngle?: number;
  /** The gripped object, in the tweezers' coordinates. It is drawn between the two arms. */
  children?: ReactNode;
}

/** Tweezers, 206 long, along the positive x axis. The origin is between the tips. */
export function Tweezers({
  tipShape = 'pointed',
  openingAngle = 0,
  children,
  ...transform
}: TweezersProps): ReactElement {
  const colors = useIllustrationColors();
  const arm = (
    <G transform={`rotate(${openingAngle} ${HINGE_X} 0)`}>
      <Path d={ARM_PATHS[tipShape]} fill={colors.toolFill} strokeWidth={1.8} />
      <Path
        d="M78-14.5v4.5M85-15.5v5.5M92-16v6M99-16v6M106-16v6"
        stroke={colors.toolDetailStroke}
        strokeWidth={1.6}
      />
    </G>
  );
  return (
    <Part {...transform}>
      {arm}
      {children}
      <G transform="scale(1 -1)">{arm}</G>
      <Path
        d="M176-10.5L200-7.5Q208-6 208 0T200 7.5L176 10.5Z"
        fill={colors.toolShadeFill}
        strokeWidth={1.8}
      />
    </Part>
  );
}
