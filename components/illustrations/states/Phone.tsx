import type { ReactElement, ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

interface PhoneProps extends PartProps {
  screenFill: string;
  /** Drawn on the screen, relative to its centre. Not clipped. */
  children: ReactNode;
}

/** A phone, 112 wide and 204 high. The origin is its centre. */
export function Phone({ screenFill, children, ...transform }: PhoneProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Part {...transform}>
      <Rect
        transform="translate(-56 -102)"
        width={112}
        height={204}
        rx={20}
        fill={colors.toolFill}
      />
      <Rect transform="translate(-49 -95)" width={98} height={190} rx={14} fill={screenFill} />
      {children}
      <Path d="M-9-85H9" stroke={colors.toolFill} strokeWidth={6} />
    </Part>
  );
}
