import type { ReactElement, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

const JAW_PATH =
  'M-6-1Q-8-4-4-6C12-12 26-22 44-21C60-20 70-11 88-9V-2C68-3 58-11 44-11C30-11 20-4 8-1Z';

interface TickPliersProps extends PartProps {
  /** The gripped object, in the pliers' coordinates. It is drawn between the two jaws. */
  children: ReactNode;
}

/** Spring-loaded tick pliers, 200 long, along the positive x axis. The origin is between the jaws. */
export function TickPliers({ children, ...transform }: TickPliersProps): ReactElement {
  const colors = useIllustrationColors();
  const jaw = <Path d={JAW_PATH} fill={colors.toolFill} strokeWidth={2} />;
  return (
    <Part {...transform}>
      {jaw}
      {children}
      <G transform="scale(1 -1)">{jaw}</G>
      <Path d="M160-6H192V6H160Z" fill={colors.toolHighlightFill} strokeWidth={1.8} />
      <Path d="M167 9L171-9M174 9L178-9M181 9L185-9" strokeWidth={2} />
      <Path d="M190-16H194Q202-14 202 0T194 16H190Z" fill={colors.toolShadeFill} />
      <Path
        d="M82-11L138-14Q150-15 150-28Q150-34 156-34T162-28V28Q162 34 156 34T150 28Q150 15 138 14L82 11Q78 0 82-11Z"
        fill={colors.toolShadeFill}
      />
      <Path d="M92-4L140-6" stroke={colors.toolFill} strokeWidth={4} />
    </Part>
  );
}
