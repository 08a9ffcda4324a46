import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { CheckMark } from '@/components/illustrations/parts/CheckMark';
import type { SceneProps } from '@/components/illustrations/Scene';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

import { ClosedJournal } from './ClosedJournal';
import { Phone } from './Phone';
import { Vignette } from './Vignette';

/** The journal moving from an old phone to a new one. */
export function BackupScene(props: SceneProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Vignette {...props}>
      <Phone x={90} y={148} scale={0.64} rotation={-9} screenFill={colors.paperShade}>
        <Rect
          transform="translate(-28 -36)"
          width={56}
          height={72}
          rx={8}
          stroke={colors.accent}
          strokeWidth={3.5}
          strokeDasharray="6 9.1"
        />
      </Phone>
      <Phone x={212} y={126} scale={0.9} rotation={6} screenFill={colors.paper}>
        <ClosedJournal y={-16} scale={0.58} />
        <CheckMark y={64} scale={0.5} />
      </Phone>
      <Path
        d="M88 68C96 46 124 38 152 50M145 37L153 50.5 138 55"
        stroke={colors.accent}
        strokeWidth={4}
      />
    </Vignette>
  );
}
