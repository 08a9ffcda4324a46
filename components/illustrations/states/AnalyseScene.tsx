import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Part } from '@/components/illustrations/parts/Part';
import { Tick } from '@/components/illustrations/parts/Tick';
import type { SceneProps } from '@/components/illustrations/Scene';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

import { CropCorners } from './CropCorners';
import { Vignette } from './Vignette';

/** A photo of a tick in a crop frame, with a card of scores beside it. */
export function AnalyseScene(props: SceneProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Vignette {...props}>
      <Part x={150} y={114}>
        <Rect transform="translate(-70 -70)" width={140} height={140} rx={12} fill={colors.paper} />
        <Path
          d="M-23-68V68M23-68V68M-68-23H68M-68 23H68"
          stroke={colors.ruling}
          strokeWidth={1.2}
          opacity={0.7}
        />
        <Tick x={-9} y={-42} rotation={168} scale={0.86} />
        <CropCorners edgeLength={166} color={colors.accent} strokeWidth={4.5} />
      </Part>
      <Part x={234} y={186}>
        <Rect transform="translate(-42 -30)" width={84} height={60} rx={11} fill={colors.paper} />
        <G strokeWidth={7}>
          <Path d="M-26-14H26M-26 0H26M-26 14H26" stroke={colors.paperShade} />
          <Path d="M-26-14H16" stroke={colors.accent} />
          <Path d="M-26 0H-10M-26 14H-20" stroke={colors.toolShadeFill} />
        </G>
      </Part>
    </Vignette>
  );
}
