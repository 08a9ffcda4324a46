import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { useArtworkColors } from '@/components/illustrations/useArtworkColors';
import {
  BACK_CURLS_PATH,
  EAR_PATH,
  FACE_PATH,
  HAIR_PATH,
  SMILE_PATH,
} from '@/constants/bodyFigure';
import type { BodyView } from '@/lib/domain/entities';

import { Mirrored } from './Mirrored';

interface HeadProps {
  view: BodyView;
  isHighlighted: boolean;
}

export function Head({ view, isHighlighted }: HeadProps): ReactElement {
  const colors = useArtworkColors();
  const skinFill = isHighlighted ? colors.highlight : colors.figureSkin;

  return (
    <>
      <Path d={HAIR_PATH} fill={isHighlighted ? colors.highlightShade : colors.hair} />
      {view === 'back' ? (
        <Path d={BACK_CURLS_PATH} strokeWidth={1.3} opacity={0.35} />
      ) : (
        <>
          <Mirrored>
            <Path d={EAR_PATH} fill={skinFill} stroke="none" />
          </Mirrored>
          <Path d={FACE_PATH} fill={skinFill} />
          <Mirrored>
            <Ellipse cx={5.8} cy={33.5} rx={1.6} ry={1.9} fill={colors.ink} stroke="none" />
          </Mirrored>
          <Path d={SMILE_PATH} stroke={colors.ink} strokeWidth={1.5} />
        </>
      )}
    </>
  );
}
