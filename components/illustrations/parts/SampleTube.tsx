import type { ReactElement, ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

const TUBE_PATH = 'M-26-62V56A26 26 0 0 0 26 56V-62Z';

interface SampleTubeProps extends PartProps {
  /** The content, drawn behind the front of the glass. */
  children: ReactNode;
}

/** A capped laboratory tube, 62 wide and 170 high. The origin is its centre. */
export function SampleTube({ children, ...transform }: SampleTubeProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path d={TUBE_PATH} fill={colors.lensFill} stroke="none" />
      {children}
      <Path d={TUBE_PATH} />
      <Rect
        transform="translate(-31 -88)"
        width={62}
        height={28}
        rx={6}
        fill={colors.toolShadeFill}
      />
      <Path d="M-18-80v12M-6-80v12M6-80v12M18-80v12" stroke={colors.toolFill} strokeWidth={3} />
    </Part>
  );
}
