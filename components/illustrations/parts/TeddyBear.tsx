import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { OutlinedStroke } from './OutlinedStroke';
import { Part, type PartProps } from './Part';

/** A teddy bear, 64 wide and 84 high. The origin is its neck. */
export function TeddyBear(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <OutlinedStroke
        d="M-10 10L-26 0M10 10L26 4M-8 30L-17 40M8 30L17 40"
        color={colors.woodFill}
        width={11}
      />
      <G fill={colors.woodFill}>
        <Ellipse cy={18} rx={16} ry={19} />
        <Circle cx={-15} cy={-30} r={8} />
        <Circle cx={15} cy={-30} r={8} />
        <Ellipse cy={-15} rx={20} ry={18} />
      </G>
      <Ellipse cy={-9} rx={9} ry={7} fill={colors.nailFill} stroke="none" />
      <G stroke={colors.remnantFill}>
        <Path d="M-8-19h.1M8-19h.1M-1-12h2" strokeWidth={4} />
        <Path d="M-4-7Q0-4 4-7" strokeWidth={1.4} />
      </G>
      <Path d="M0 5L-10 0V10L10 0V10Z" fill={colors.biteFill} strokeWidth={1.6} />
    </Part>
  );
}
