import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Part } from '@/components/illustrations/parts/Part';
import type { SceneProps } from '@/components/illustrations/Scene';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

import { ClosedJournal } from './ClosedJournal';
import { Sprig } from './Sprig';
import { Vignette } from './Vignette';

/** A closed journal behind a warning sign. */
export function ErrorScene(props: SceneProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Vignette {...props}>
      <Sprig x={102} y={184} rotation={-48} />
      <ClosedJournal x={148} y={112} rotation={-8} />
      <Part x={218} y={166}>
        <Path d="M-9-39Q0-53 9-39L44 22Q51 36 35 36H-35Q-51 36-44 22Z" fill={colors.brass} />
        <Path d="M0-18V6M0 20h.1" stroke={colors.ink} strokeWidth={7} />
      </Part>
    </Vignette>
  );
}
