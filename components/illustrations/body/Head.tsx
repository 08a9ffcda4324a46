import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

import type { BodyView } from './figurePaths';
import { Mirrored } from './Mirrored';

const EAR_PATH = 'M14 31.5C20.5 28 20.5 39.5 12.5 40Z';
const FACE_PATH =
  'M-15 31Q-11.5 28-11 22.5Q-5 25.5 1 21.5Q6 25.5 11.5 22Q11.5 28 15 31C15 43 8 51 0 51S-15 43-15 31Z';
const SMILE_PATH = 'M-4 41.5Q0 44.8 4 41.5';

const HAIR_PATH =
  'M-11 46A7 7 0 0 1-21 38.5A8 8 0 0 1-22 24A9 9 0 0 1-13 10A11 11 0 0 1 3 6A10 10 0 0 1 17 13A8.5 8.5 0 0 1 22.5 25A8 8 0 0 1 21 38.5A7 7 0 0 1 11 46Q6 51 0 47.5Q-6 51-11 46Z';
const BACK_CURLS_PATH = 'M-12 22q1 5 6 4M2 16q4 3 8-1M-5 35q3 3 6 0M6 29q5 1 6-4';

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
