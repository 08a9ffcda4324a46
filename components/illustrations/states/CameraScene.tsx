import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Part, type PartProps } from '@/components/illustrations/parts/Part';
import type { SceneProps } from '@/components/illustrations/Scene';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';
import { INVERTED_PREVIEW_COLORS } from '@/constants/artworkColors';

import { CropCorners } from './CropCorners';
import { Phone } from './Phone';
import { Vignette } from './Vignette';

const LEGS_PATH = 'M6-11L13-14 16-21M10-6L19-7 25-13M12 0L21 3 26 9M14 7L20 14 21 23';

/** A phone held over an arm. Its screen shows the skin and a tick in inverted colours. */
export function CameraScene(props: SceneProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Vignette {...props}>
      <Path
        d="M48.3 112C110 104 190 72 256 62.3A112 112 0 0 1 269 145.7C200 166 130 170 66.8 182A112 112 0 0 1 48.3 112Z"
        fill={colors.skinFill}
        stroke="none"
      />
      <Path d="M48.3 112C110 104 190 72 256 62.3M269 145.7C200 166 130 170 66.8 182" />
      <Path
        d="M68 140q1-7 8-11M84 162q1-7 8-11M234 100q1-7 8-11M244 132q1-7 8-11"
        strokeWidth={1.5}
        opacity={0.4}
      />
      <Phone x={160} y={120} rotation={6} screenFill={INVERTED_PREVIEW_COLORS.skin}>
        <Part y={-14}>
          <G fill={INVERTED_PREVIEW_COLORS.redness} stroke="none">
            <Circle r={40} opacity={0.3} />
            <Circle r={27} opacity={0.55} />
          </G>
          <InvertedTick rotation={20} />
          <CropCorners edgeLength={74} color={INVERTED_PREVIEW_COLORS.outline} strokeWidth={2.5} />
        </Part>
        <Circle cy={68} r={15} stroke={INVERTED_PREVIEW_COLORS.outline} />
        <Circle cy={68} r={10.5} fill={INVERTED_PREVIEW_COLORS.outline} stroke="none" />
      </Phone>
    </Vignette>
  );
}

function InvertedTick(transform: PartProps): ReactElement {
  const { outline, tickBody, tickShield } = INVERTED_PREVIEW_COLORS;
  return (
    <Part {...transform}>
      <G stroke={outline} strokeWidth={2}>
        <Path d={LEGS_PATH} />
        <Path d={LEGS_PATH} transform="scale(-1 1)" />
        <Path
          d="M0-15C7-15 14-3 14 8C14 17 8 22 0 22S-14 17-14 8C-14-3-7-15 0-15Z"
          fill={tickBody}
        />
        <Ellipse cy={-6} rx={7} ry={9} fill={tickShield} stroke="none" />
        <Path d="M-3-15L-2-20H2L3-15ZM0-20V-24" fill={tickShield} />
      </G>
    </Part>
  );
}
