import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Calendar } from '@/components/illustrations/parts/Calendar';
import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import type { SceneProps } from '@/components/illustrations/Scene';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

import { Sprig } from './Sprig';
import { Vignette } from './Vignette';

/** A ringing bell in front of a calendar with the check-in days marked. */
export function ReminderScene(props: SceneProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Vignette {...props}>
      <Sprig x={84} y={172} rotation={-42} scale={0.9} />
      <Calendar x={62} y={54} rotation={-6} width={144} height={134}>
        <Path
          d="M22 24H123M22 52H123M22 80H123"
          stroke={colors.ruling}
          strokeWidth={7}
          strokeDasharray="0.1 24.9"
        />
        <Path d="M72 24h.1M47 52h.1M22 80h.1M72 80h.1" stroke={colors.accent} strokeWidth={16} />
      </Calendar>
      <Bell x={216} y={152} rotation={14} />
    </Vignette>
  );
}

function Bell(transform: PartProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Part {...transform}>
      <Circle cy={-47} r={7} fill={colors.highlight} />
      <Circle cx={4} cy={38} r={11} fill={colors.highlight} />
      <Path
        d="M0-44C20-44 30-28 30-10C30 10 34 18 41 25Q46 35 35 35H-35Q-46 35-41 25C-34 18-30 10-30-10C-30-28-20-44 0-44Z"
        fill={colors.brass}
      />
      <Path d="M-19-6Q-20-26-8-32" stroke={colors.coverMark} strokeWidth={4} />
      <Path d="M-37 21H37" />
      <Path d="M42-34Q50-21 48-5M54-44Q65-26 62-4" stroke={colors.accent} strokeWidth={3.5} />
    </Part>
  );
}
