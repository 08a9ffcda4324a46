import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Part } from '@/components/illustrations/parts/Part';
import type { SceneProps } from '@/components/illustrations/Scene';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

import { Pencil } from './Pencil';
import { Sprig } from './Sprig';
import { Vignette } from './Vignette';

const ROW_OFFSETS = [-33, 6, 45];

/** A clipboard whose checklist is still blank. */
export function NoCheckInsScene(props: SceneProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Vignette {...props}>
      <Sprig x={104} y={196} rotation={-44} />
      <Part x={154} y={124} rotation={-5}>
        <Rect transform="translate(-68 -84)" width={136} height={172} rx={13} fill={colors.cover} />
        <Rect transform="translate(-56 -71)" width={112} height={147} rx={5} fill={colors.paper} />
        <Path
          d="M-28-64V-78Q-28-88-18-88H-12A12 12 0 0 1 12-88H18Q28-88 28-78V-64Z"
          fill={colors.toolFill}
        />
        <Path d="M0-87h.1" strokeWidth={6} />
        {ROW_OFFSETS.map((y) => (
          <Part key={y} y={y}>
            <Circle cx={-30} r={10.5} stroke={colors.accent} strokeWidth={3} />
            <Path d="M-8-5H38M-8 7H20" stroke={colors.ruling} strokeWidth={4} />
          </Part>
        ))}
      </Part>
      <Pencil x={208} y={190} rotation={28} />
    </Vignette>
  );
}
