import type { ReactElement, ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

const TAPE_PATH =
  'M-76-42H76l-6 7l6 7l-6 7l6 7l-6 7l6 7l-6 7l6 7l-6 7l6 7l-6 7l6 7H-76l6-7l-6-7l6-7l-6-7l6-7l-6-7l6-7l-6-7l6-7l-6-7l6-7l-6-7Z';

interface TapeProps extends PartProps {
  /** Drawn under the tape. */
  children?: ReactNode;
}

/** A strip of clear sticky tape, 152 wide and 84 high. The origin is its centre. */
export function Tape({ children, ...transform }: TapeProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path d={TAPE_PATH} fill={colors.lensFill} stroke="none" />
      {children}
      <Path d={TAPE_PATH} fill={colors.toolFill} fillOpacity={0.22} />
      <Path d="M-62-14L-46-32M-60-2L-34-32M44 32L60 14" stroke={colors.toolFill} strokeWidth={3} />
    </Part>
  );
}
