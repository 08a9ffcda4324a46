import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

import type { BodyView } from './bodyRegions';
import { Mirrored } from './Mirrored';

const EAR_PATH = 'M15 28C21 24 22.5 35 14.5 37.5z';
const FACE_PATH = 'M-16 24C-16 6 16 6 16 24V30C16 42 8 50 0 50S-16 42-16 30z';
const SMILE_PATH = 'M-4.2 39.5Q0 43 4.2 39.5';
const CROWN_PATH = 'M-16 30C-21 20-19 9-10 7-4 1 9 3 14 9 20 14 19 23 16 30';
const FRONT_HAIR_PATH = `${CROWN_PATH}Q14 27 13.5 22C6 23-3 21-8 16.5Q-14 20-16 30z`;
const BACK_HAIR_PATH = `${CROWN_PATH}C15 37 12 42 8 44.5Q0 47.5-8 44.5C-12 42-15 37-16 30z`;

interface HeadProps {
  view: BodyView;
  isHighlighted: boolean;
}

export function Head({ view, isHighlighted }: HeadProps): ReactElement {
  const colors = useArtworkColors();
  const skinFill = isHighlighted ? colors.highlight : colors.skinFill;
  const hairFill = isHighlighted ? colors.highlight : colors.hair;

  return (
    <>
      <Mirrored>
        <Path d={EAR_PATH} fill={skinFill} />
      </Mirrored>
      {view === 'back' ? (
        <Path d={BACK_HAIR_PATH} fill={hairFill} />
      ) : (
        <>
          <Path d={FACE_PATH} fill={skinFill} />
          <Path d={FRONT_HAIR_PATH} fill={hairFill} />
          <Mirrored>
            <Circle cx={6.2} cy={31} r={1.6} fill={colors.illustrationStroke} stroke="none" />
          </Mirrored>
          <Path d={SMILE_PATH} strokeWidth={1.5} />
        </>
      )}
    </>
  );
}
