import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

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
      <Phone x={92} y={146} scale={0.64} rotation={-9} screenFill={colors.paperShade}>
        <Rect
          x={-28}
          y={-36}
          width={56}
          height={72}
          rx={8}
          stroke={colors.accent}
          strokeWidth={3.5}
          strokeDasharray="6 9.1"
        />
      </Phone>
      <Phone x={222} y={134} scale={0.8} rotation={7} screenFill={colors.paper}>
        <Circle cy={4} r={26} fill={colors.foliage} />
        <Path d="M-11 5L-3 13 12-5" strokeWidth={5} />
      </Phone>
      <Path d="M138 168H166M157 158L167 168 157 178" stroke={colors.accent} strokeWidth={4} />
      <Path d="M84 66Q90 50 104 44M98 68Q101 62 107 59" stroke={colors.accent} strokeWidth={3} />
      <ClosedJournal x={153} y={66} scale={0.56} rotation={12} />
    </Vignette>
  );
}
