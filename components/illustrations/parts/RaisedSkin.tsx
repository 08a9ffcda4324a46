import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

/** Skin lifted by a pull. The origin is its peak, and it covers mouthparts drawn before it. */
export function RaisedSkin(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path d="M-52 26Q-13 23-7 0H7Q13 23 52 26Z" fill={colors.skinFill} stroke="none" />
      <G fill={colors.biteFill} stroke="none">
        <Path d="M-34 23Q-12 17-7 0H7Q12 17 34 23Q0 36-34 23Z" fillOpacity={0.25} />
        <Path d="M-17 15Q-9 9-7 0H7Q9 9 17 15Q0 22-17 15Z" fillOpacity={0.5} />
      </G>
      <Path d="M-52 26Q-13 23-7 0Q0 2 7 0Q13 23 52 26" />
    </Part>
  );
}
