import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { OUTLINE_WIDTH } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

const OUTLINE_PATH =
  'M6 0L-14-5L-40-19V-38Q-40-50-28-50H144Q156-50 156-38V62Q156 74 144 74H-28Q-40 74-40 62V55L-16 47L-40 39V19L-14 5Z';
const LENS_PATH = 'M34 0a27 27 0 1 0 54 0a27 27 0 1 0-54 0Z';
const PERSPECTIVE_TRANSFORM = 'matrix(1 0 -0.22 0.56 0 0)';

interface TickCardProps extends PartProps {
  /** Draws the card lying on `Skin` instead of from above. */
  isFlat?: boolean;
}

/** A tick card with two slots in its left edge and a lens. The origin is inside the large slot. */
export function TickCard({ isFlat = false, ...transform }: TickCardProps): ReactElement {
  const colors = useIllustrationColors();
  const cardPath = OUTLINE_PATH + LENS_PATH;
  return (
    <Part {...transform}>
      <G
        transform={isFlat ? PERSPECTIVE_TRANSFORM : undefined}
        strokeWidth={isFlat ? 3 : OUTLINE_WIDTH}
      >
        {isFlat && (
          <Path
            d={cardPath}
            transform="translate(1.5 7)"
            fill={colors.toolShadeFill}
            fillRule="evenodd"
          />
        )}
        <Path d={LENS_PATH} fill={colors.toolHighlightFill} fillOpacity={0.25} stroke="none" />
        <Path d={cardPath} fill={colors.toolFill} fillRule="evenodd" />
        <Path d="M40-39H112M122-39H132" stroke={colors.toolHighlightFill} strokeWidth={4} />
        <Path
          d="M16 66V50M27 66V58M38 66V58M49 66V58M60 66V58M71 66V50M82 66V58M93 66V58M104 66V58M115 66V58M126 66V50"
          stroke={colors.toolDetailStroke}
          strokeWidth={1.8}
        />
      </G>
    </Part>
  );
}
