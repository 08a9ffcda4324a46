import type { ReactElement, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { OutlinedStroke } from './OutlinedStroke';
import { Part, type PartProps } from './Part';

const HAND_PATH =
  'M320-66L230-62C200-60 170-70 140-82C125-89 112-91 98-89L54-80Q42-77 34-68L8-41C0-32-10-23-9-15C-8-6 4-3 14-10L36-29Q48-42 60-51L92-55C112-52 120-30 110-10C102 6 80 15 56 13C40 11 20 5 4 7C-11 8-12 24 2 31C18 38 36 44 54 47C80 51 104 60 130 58C156 56 176 40 200 35L320 36Z';
const CURLED_FINGER_PATHS = ['M130-34L106-20L90 14', 'M120-54L88-38L62 10', 'M108-70L68-52L34 0'];

interface PinchingHandProps extends PartProps {
  /** The held object, in the parent's coordinates. It is drawn behind the thumb and index finger. */
  children?: ReactNode;
}

/** A hand that reaches in from the right. The origin is between the thumb and index finger. */
export function PinchingHand({ children, ...transform }: PinchingHandProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Part {...transform}>
        {CURLED_FINGER_PATHS.map((path) => (
          <OutlinedStroke key={path} d={path} color={colors.handShadeFill} width={26} />
        ))}
      </Part>
      {children}
      <Part {...transform}>
        <Path d={HAND_PATH} fill={colors.handFill} stroke="none" />
        <Path
          d="M2 31C40 38 90 48 128 45S180 22 320 20V36L200 35C176 40 156 56 130 58C104 60 80 51 54 47Z"
          fill={colors.handShadeFill}
          stroke="none"
        />
        <G fill={colors.nailFill} strokeWidth={1.6}>
          <Path d="M-8-20L6-38Q14-35 11-29L1-17Q-4-14-8-20Z" />
          <Path d="M-4 19Q-2 14 5 16L21 21Q27 25 24 31Q22 35 16 33L2 28Q-5 25-4 19Z" />
        </G>
        <Path d={HAND_PATH} />
        <Path
          d="M21-48l6 5M45-70l5 8M52-73l3 7M50 25q3 7 0 13M57 27q2 5 0 9M112-8Q120-2 132-2M112-78q10-1 18 4"
          strokeWidth={1.4}
          strokeOpacity={0.5}
        />
      </Part>
    </>
  );
}
