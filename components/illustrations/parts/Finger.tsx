import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

const FINGER_PATH =
  'M0 0C0-12 9-18 22-18.5Q38-19 50-20Q70-19 100-22.5Q130-21 220-24V24Q130 21 100 22.5Q70 19 50 20Q38 19 22 18.5C9 18 0 12 0 0Z';

/** A finger seen from the nail side, along the positive x axis. The origin is its tip. */
export function Finger(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path d={FINGER_PATH} fill={colors.handFill} stroke="none" />
      <Path d="M8 14Q60 11 220 13V24L100 22L22 18.5Z" fill={colors.handShadeFill} stroke="none" />
      <Path d={FINGER_PATH} />
      <Path
        d="M5 0C5-8 10-11 17-11L28-10.5Q34-9 34 0T28 10.5L17 11C10 11 5 8 5 0Z"
        fill={colors.nailFill}
        strokeWidth={1.6}
      />
      <Path
        d="M51-8Q54 0 51 8M96-10Q92 0 96 10M103-12V12M110-9Q113 0 110 9"
        strokeWidth={1.4}
        strokeOpacity={0.5}
      />
    </Part>
  );
}
