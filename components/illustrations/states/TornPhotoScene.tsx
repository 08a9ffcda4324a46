import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Part } from '@/components/illustrations/parts/Part';
import type { SceneProps } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Vignette } from './Vignette';

const TEAR_PATH = 'M6-64L-8-36 8-10-6 16 8 40-4 64';

/** A landscape photo torn into two halves. */
export function TornPhotoScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Vignette {...props}>
      <Part x={147} y={116} rotation={-8}>
        <Path d={`${TEAR_PATH}H-74q-12 0-12-12V-52q0-12 12-12Z`} fill={colors.lensFill} />
        <Path d="M-86 34L-44-18-6 16 8 40-4 64H-74q-12 0-12-12Z" fill={colors.toolFill} />
      </Part>
      <Part x={173} y={120} rotation={7}>
        <Path d={`${TEAR_PATH}H74q12 0 12-12V-52q0-12-12-12Z`} fill={colors.lensFill} />
        <Path d="M8 40L46 6 86 40V52q0 12-12 12H-4Z" fill={colors.toolShadeFill} />
        <Circle cx={48} cy={-30} r={14} fill={colors.oilFill} />
      </Part>
    </Vignette>
  );
}
