import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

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
      <Part x={140} y={110} rotation={-6}>
        <Rect x={-72} y={-64} width={144} height={134} rx={13} fill={colors.paper} />
        <Path d="M-72-34V-51A13 13 0 0 1-59-64H59A13 13 0 0 1 72-51V-34Z" fill={colors.cover} />
        <Rect x={-43} y={-76} width={10} height={25} rx={5} fill={colors.toolFill} />
        <Rect x={33} y={-76} width={10} height={25} rx={5} fill={colors.toolFill} />
        <Path
          d="M-50-10H51M-50 18H51M-50 46H51"
          stroke={colors.ruling}
          strokeWidth={7}
          strokeDasharray="0.1 24.9"
        />
        <Path d="M0-10h.1M-25 18h.1M-50 46h.1M0 46h.1" stroke={colors.accent} strokeWidth={16} />
      </Part>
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
