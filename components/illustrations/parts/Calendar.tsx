import type { ReactElement, ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { OutlinedStroke } from './OutlinedStroke';
import { Part, type PartProps } from './Part';

const HEADER_HEIGHT = 30;

interface CalendarProps extends PartProps {
  width: number;
  height: number;
  /** Drawn on the page, relative to the left end of the header's lower edge. */
  children: ReactNode;
}

/** A wall calendar. The origin is its top left corner. */
export function Calendar({ width, height, children, ...transform }: CalendarProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Rect width={width} height={height} rx={14} fill={colors.paperFill} />
      <Path
        d={`M0 ${HEADER_HEIGHT}V14A14 14 0 0 1 14 0H${width - 14}A14 14 0 0 1 ${width} 14V${HEADER_HEIGHT}Z`}
        fill={colors.toolFill}
      />
      <OutlinedStroke d={`M38-6V10M${width - 38}-6V10`} color={colors.toolShadeFill} width={6} />
      <Part y={HEADER_HEIGHT}>{children}</Part>
    </Part>
  );
}
