import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

import type { BodyView } from './figurePaths';
import { Mirrored } from './Mirrored';

const EAR_PATH = 'M15 31C22 27 22.5 39 13.5 39.5Z';
const FACE_PATH = 'M-16 18H16V31C16 43 8.5 51 0 51S-16 43-16 31Z';
const SMILE_PATH = 'M-4 41.5Q0 44.8 4 41.5';

/** The outer curls, from ear to ear. */
const CROWN_PATH =
  'M-16 32A7.5 7.5 0 0 1-19.5 19.5A8.5 8.5 0 0 1-10.5 8.5A10 10 0 0 1 5 6A9 9 0 0 1 17.5 14A7 7 0 0 1 20.5 24A6 6 0 0 1 16 32';
const HAIR_PATHS: Record<BodyView, string> = {
  front: `${CROWN_PATH}Q12 28 12 22.5Q6 26 1 22Q-5 26-11.5 23Q-12 29-16 32Z`,
  back: `${CROWN_PATH}Q17 40 11 41.5Q9 47 3.5 45.5Q0 48.5-3.5 45.5Q-9 47-11 41.5Q-17 40-16 32Z`,
};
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
      <Mirrored>
        <Path d={EAR_PATH} fill={skinFill} />
      </Mirrored>
      {view === 'front' && (
        <>
          <Path d={FACE_PATH} fill={skinFill} />
          <Mirrored>
            <Ellipse cx={6} cy={33.5} rx={1.6} ry={1.9} fill={colors.ink} stroke="none" />
          </Mirrored>
          <Path d={SMILE_PATH} stroke={colors.ink} strokeWidth={1.5} />
        </>
      )}
      <Path d={HAIR_PATHS[view]} fill={isHighlighted ? colors.highlight : colors.hair} />
      {view === 'back' && <Path d={BACK_CURLS_PATH} strokeWidth={1.3} opacity={0.35} />}
    </>
  );
}
