import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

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
        <Rect
          x={-14}
          y={-11}
          width={154}
          height={22}
          rx={11}
          fill={colors.accent}
          fillOpacity={0.2}
          stroke="none"
        />
      )}
      <G fill={isWatched ? colors.accent : colors.outline} stroke="none">
        {DAY_INDEXES.map((dayIndex) => (
          <Circle key={dayIndex} cx={dayIndex * DAY_COLUMN_WIDTH} r={isWatched ? 5.5 : 3} />
        ))}
      </G>
    </Part>
  );
}
