import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

const DAY_COLUMN_WIDTH = 21;
const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

interface WeekRowProps extends PartProps {
  isWatched: boolean;
}

/** Seven days of a `Calendar`. The origin is the first day. */
export function WeekRow({ isWatched, ...transform }: WeekRowProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      {isWatched && (
        <Path d="M-3 0H129" stroke={colors.accent} strokeOpacity={0.2} strokeWidth={22} />
      )}
      <G fill={isWatched ? colors.accent : colors.outline} stroke="none">
        {DAY_INDEXES.map((dayIndex) => (
          <Circle key={dayIndex} cx={dayIndex * DAY_COLUMN_WIDTH} r={isWatched ? 5.5 : 3} />
        ))}
      </G>
    </Part>
  );
}
