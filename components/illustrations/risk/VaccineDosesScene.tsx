import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Calendar } from '@/components/illustrations/parts/Calendar';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import { WeekRow } from '@/components/illustrations/parts/WeekRow';
import { Scene, type SceneProps } from '@/components/illustrations/Scene';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

const WEEK_OFFSETS = [24, 51, 78, 105];

/** A vaccine vial, 116 high. The origin is the centre of its base. */
function Vial(transform: PartProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Part {...transform}>
      <Path
        d="M-16-100V-92Q-33-88-33-72V-10Q-33 0-23 0H23Q33 0 33-10V-72Q33-88 16-92V-100Z"
        fill={colors.toolFill}
      />
      <Path
        d="M-25-72Q-24-81-15-84"
        stroke={colors.markerRing}
        strokeOpacity={0.7}
        strokeWidth={4}
      />
      <Rect transform="translate(-23 -116)" width={46} height={17} rx={4} fill={colors.cover} />
      <Rect transform="translate(-33 -64)" width={66} height={50} fill={colors.paper} />
      <Path d="M0-57L15-52V-40Q15-28 0-21Q-15-28-15-40V-52Z" fill={colors.accent} stroke="none" />
      <Path d="M-6-40L-2-35L7-45" stroke={colors.onAccent} strokeWidth={3.5} />
    </Part>
  );
}

/** Two doses, and their dates in a calendar. */
export function VaccineDosesScene(props: SceneProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Scene {...props}>
      <Calendar x={22} y={28} width={184} height={160}>
        {WEEK_OFFSETS.map((y) => (
          <WeekRow key={y} x={29} y={y} isWatched={false} />
        ))}
        <Circle cx={29} cy={24} r={11} fill={colors.highlight} />
        <Circle cx={71} cy={78} r={11} fill={colors.highlight} />
      </Calendar>
      <Vial x={266} y={206} />
      <Vial x={192} y={222} />
    </Scene>
  );
}
