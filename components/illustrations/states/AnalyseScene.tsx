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
        <Rect x={-70} y={-70} width={140} height={140} rx={12} fill={colors.paper} />
        <Rect
          x={-68.5}
          y={-22}
          width={137}
          height={30}
          fill={colors.toolFill}
          stroke="none"
          opacity={0.2}
        />
        <Rect
          x={-68.5}
          y={-6}
          width={137}
          height={14}
          fill={colors.toolFill}
          stroke="none"
          opacity={0.4}
        />
        <Tick y={-42} rotation={180} scale={0.88} />
        <Path d="M-84 8H84" stroke={colors.scanLine} strokeWidth={4} />
        <CropCorners edgeLength={166} color={colors.accent} strokeWidth={4.5} />
      </Part>
      <Part x={236} y={184}>
        <Rect x={-42} y={-30} width={84} height={60} rx={11} fill={colors.paper} />
        <G strokeWidth={7}>
          <Path d="M-26-14H26M-26 0H26M-26 14H26" stroke={colors.paperShade} />
          <Path d="M-26-14H16" stroke={colors.accent} />
          <Path d="M-26 0H-10M-26 14H-20" stroke={colors.scanLine} />
        </G>
      </Part>
    </Vignette>
  );
}
