import type { ReactElement } from 'react';
import { Circle, Ellipse, G } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { OutlinedStroke } from './OutlinedStroke';
import { Part, type PartProps } from './Part';

/** A stethoscope, 150 wide and 190 high. The origin is its centre. */
export function Stethoscope(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <OutlinedStroke
        d="M-48-86C-78-86-72-52-64-26M-12-86C18-86 12-52 4-26"
        color={colors.toolHighlightFill}
        width={5}
      />
      <OutlinedStroke
        d="M-65-30C-60-6-48 10-30 10S0-6 5-30M-30 10V46C-30 102 52 102 52 46V26"
        color={colors.toolShadeFill}
        width={10}
      />
      <G fill={colors.toolShadeFill}>
        <Ellipse cx={-45} cy={-86} rx={9} ry={7} />
        <Ellipse cx={-15} cy={-86} rx={9} ry={7} />
      </G>
      <Circle cx={52} cy={6} r={26} fill={colors.toolFill} />
      <Circle cx={52} cy={6} r={16} fill={colors.toolHighlightFill} strokeWidth={1.8} />
      <Circle cx={52} cy={6} r={5} fill={colors.toolShadeFill} stroke="none" />
    </Part>
  );
}
