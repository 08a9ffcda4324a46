import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

/** A microscope that faces left, 130 wide and 200 high. The origin is the centre of its underside. */
export function Microscope(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path
        d="M2-140C44-140 66-110 64-76C63-50 54-30 48-16H10C28-34 40-54 40-78C40-102 24-116-4-116Z"
        fill={colors.toolFill}
      />
      <Path d="M30-124Q48-114 53-94" stroke={colors.toolHighlightFill} strokeWidth={4} />
      <Path d="M-64 0V-6Q-64-18-50-18H52Q66-18 66-6V0Z" fill={colors.toolShadeFill} />
      <Path d="M-38-18L-35-32H-15L-12-18Z" fill={colors.flameCoreFill} />
      <Rect
        transform="translate(-62 -60)"
        width={106}
        height={11}
        rx={4}
        fill={colors.toolShadeFill}
      />
      <Circle cx={46} cy={-55} r={14} fill={colors.toolShadeFill} />
      <Circle cx={46} cy={-55} r={5} fill={colors.toolHighlightFill} strokeWidth={1.8} />
      <Part x={-24} y={-72} rotation={18}>
        <Path d="M-6 0L-9-20H9L6 0ZM-9-92V-114H9V-92Z" fill={colors.toolHighlightFill} />
        <Rect transform="translate(-16 -96)" width={32} height={72} rx={4} fill={colors.toolFill} />
        <Path d="M-7-84V-44" stroke={colors.toolHighlightFill} strokeWidth={4} />
        <G fill={colors.toolShadeFill}>
          <Rect transform="translate(-20 -31)" width={40} height={12} rx={4} />
          <Rect transform="translate(-14 -123)" width={28} height={11} rx={4} />
        </G>
      </Part>
    </Part>
  );
}
