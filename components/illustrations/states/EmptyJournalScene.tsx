import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Part } from '@/components/illustrations/parts/Part';
import type { SceneProps } from '@/components/illustrations/Scene';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

import { Pencil } from './Pencil';
import { Sprig } from './Sprig';
import { Vignette } from './Vignette';

/** An open journal without entries. */
export function EmptyJournalScene(props: SceneProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Vignette {...props}>
      <Sprig x={72} y={128} rotation={-36} scale={1.05} />
      <Sprig x={196} y={92} rotation={20} scale={0.9} />
      <Part x={158} y={134} rotation={-5}>
        <Rect transform="translate(-100 -55)" width={200} height={120} rx={9} fill={colors.cover} />
        <Path d="M14 52V84L22 78 30 84V52Z" fill={colors.toolFill} />
        <Path
          d="M0-54C-24-68-60-68-90-63V53C-60 48-24 48 0 60C24 48 60 48 90 53V-63C60-68 24-68 0-54Z"
          fill={colors.paper}
        />
        <Path d="M-1-53Q-7-56-13-58V53Q-7 55-1 58Z" fill={colors.paperShade} stroke="none" />
        <Path d="M0-54V60" />
        <Rect
          transform="translate(-74 -43)"
          width={50}
          height={46}
          rx={7}
          stroke={colors.ruling}
          strokeDasharray="5 6.25"
        />
        <Path
          d="M-74 19Q-48 16-24 20M-74 33Q-58 31-42 32M16-37Q44-46 74-42M16-18Q44-27 74-23M16 1Q44-8 74-4M16 20Q28 16 40 15"
          stroke={colors.ruling}
        />
      </Part>
      <Pencil x={214} y={156} rotation={36} scale={0.95} />
    </Vignette>
  );
}
