import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

/** A pen, 190 long, along the positive x axis. The origin is its tip. */
export function Pen(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Rect transform="translate(174 -6)" width={16} height={12} rx={3} fill={colors.paperFill} />
      <Path d="M0 0L34-11V11Z" fill={colors.paperFill} />
      <Path d="M0 0L12-4V4Z" fill={colors.cordStroke} />
      <Rect
        transform="translate(34 -11)"
        width={144}
        height={22}
        rx={4}
        fill={colors.toolShadeFill}
      />
      <Path d="M122-11V11" />
      <Path d="M170-11V-18H132L126-14" strokeWidth={3.5} />
      <Path d="M44-4H112" stroke={colors.toolFill} strokeWidth={3.5} />
    </Part>
  );
}
