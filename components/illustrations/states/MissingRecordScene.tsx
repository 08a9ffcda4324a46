import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Magnifier } from '@/components/illustrations/parts/Magnifier';
import { Part } from '@/components/illustrations/parts/Part';
import type { SceneProps } from '@/components/illustrations/Scene';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

import { Sprig } from './Sprig';
import { Vignette } from './Vignette';

/** A magnifying glass over the outline of an absent page. */
export function MissingRecordScene(props: SceneProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Vignette {...props}>
      <Sprig x={92} y={196} rotation={-42} />
      <Part x={144} y={116} rotation={-7}>
        <Rect
          transform="translate(-60 -78)"
          width={120}
          height={156}
          rx={12}
          fill={colors.paperShade}
          strokeDasharray="7 8.2"
        />
        <Rect transform="translate(-42 -58)" width={30} height={30} rx={6} stroke={colors.ruling} />
        <Path
          d="M0-52H40M0-37H22M-42-8H0M-42 12H0M-42 32H0M-42 52H-14"
          stroke={colors.ruling}
          strokeWidth={4}
        />
      </Part>
      <Magnifier x={186} y={132} radius={52} scale={0.84} handleAngle={44}>
        <Path
          d="M-14-12C-14-31 16-31 16-12C16 0 1-1 1 12M1 27h.1"
          stroke={colors.accent}
          strokeWidth={7}
        />
      </Magnifier>
    </Vignette>
  );
}
