import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

/** A rubbish bin with its lid raised, 104 wide. The origin is the centre of its rim. */
export function Bin(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Part x={54} y={-6} rotation={66}>
        <Path d="M-62-15V-21Q-62-25-58-25H-42Q-38-25-38-21V-15" />
        <Path d="M-100 0Q-98-16-50-16T0 0Z" fill={colors.toolShadeFill} />
      </Part>
      <Path d="M-47 4L-39 92Q-38 102-28 102H28Q38 102 39 92L47 4Z" fill={colors.toolFill} />
      <Path d="M-23 24L-19 84M0 24V84M23 24L19 84" stroke={colors.toolShadeFill} strokeWidth={6} />
      <Rect
        transform="translate(-52 -6)"
        width={104}
        height={13}
        rx={5}
        fill={colors.toolShadeFill}
      />
    </Part>
  );
}
