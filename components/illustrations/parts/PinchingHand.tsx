import type { ReactElement, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { OutlinedStroke } from './OutlinedStroke';
import { Part, type PartProps } from './Part';

const PALM_PATH =
  'M110 56.5Q120 58 130 58C156 56 176 40 200 35L320 36V-66L230-62C200-60 170-70 140-82C125-89 112-91 98-89Q76-87 54-80Q42-77 34-68Q20-56 8-41C0-32-10-23-9-15C-8-6 4-3 14-10Q28-19 36-29Q50-38 60-51Q76-51 92-55C112-52 120-30 110-10';
const THUMB_PATH =
  'M110-10C102 6 80 15 56 13C40 11 20 5 4 7C-11 8-12 24 2 31C18 38 36 45 54 47C76 49 92 54 110 56.5';
const CURLED_FINGER_PATHS = ['M134-36Q100-28 92 16', 'M124-58Q78-46 64 14', 'M112-72Q54-62 36 8'];

/** `THUMB_PATH` joins `PALM_PATH` at this x coordinate, which a shear of the thumb keeps fixed. */
const THUMB_BASE_X = 110;
const UNSHEARED_GAP = 13;

interface PinchingHandProps extends PartProps {
  /** Distance between the tips of the thumb and the index finger. Only the thumb moves. */
  gap?: number;
  /** The held object, in the parent's coordinates. It is drawn behind the thumb only. */
  children?: ReactNode;
}

/** A hand that reaches in from the right. The origin is just below the tip of the index finger. */
export function PinchingHand({
  gap = UNSHEARED_GAP,
  children,
  ...transform
}: PinchingHandProps): ReactElement {
  const colors = useIllustrationColors();
  const shear = (UNSHEARED_GAP - gap) / THUMB_BASE_X;
  return (
    <>
      <Part {...transform}>
        {CURLED_FINGER_PATHS.map((path) => (
          <OutlinedStroke key={path} d={path} color={colors.handShadeFill} width={26} />
        ))}
        <Path d={PALM_PATH} fill={colors.handFill} stroke="none" />
        <Path
          d="M108 46C150 48 180 22 320 20V36L200 35C176 40 156 56 130 58L108 56Z"
          fill={colors.handShadeFill}
          stroke="none"
        />
        <Path
          d="M-8-20L6-38Q14-35 11-29L1-17Q-4-14-8-20Z"
          fill={colors.nailFill}
          strokeWidth={1.6}
        />
        <Path d={PALM_PATH} />
        <Path
          d="M22-48l6 5M45-70l5 8M52-73l3 7M112-78q10-1 18 4"
          strokeWidth={1.4}
          strokeOpacity={0.5}
        />
      </Part>
      {children}
      <Part {...transform}>
        <G transform={`matrix(1 ${shear} 0 1 0 ${-shear * THUMB_BASE_X})`}>
          <Thumb />
        </G>
      </Part>
    </>
  );
}

function Thumb(): ReactElement {
  const colors = useIllustrationColors();
  return (
    <>
      <Path d={`${THUMB_PATH}L112 24Z`} fill={colors.handFill} stroke="none" />
      <Path d="M2 31Q60 40 111 46V56.5L54 47Z" fill={colors.handShadeFill} stroke="none" />
      <Path
        d="M-4 19Q-2 13 6 15L20 19Q27 23 24 30Q22 35 15 33L2 28Q-5 25-4 19Z"
        fill={colors.nailFill}
        strokeWidth={1.6}
      />
      <Path d={THUMB_PATH} />
      <Path d="M50 24q3 7 0 13M57 26q2 5 0 9" strokeWidth={1.4} strokeOpacity={0.5} />
    </>
  );
}
