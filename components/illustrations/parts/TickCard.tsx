import type { ReactElement, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

const OUTLINE_PATH =
  'M8 0L-40-23V-38Q-40-50-28-50H144Q156-50 156-38V62Q156 74 144 74H-28Q-40 74-40 62V58L-16 50L-40 42V23Z';
const LENS_PATH = 'M34 0a27 27 0 1 0 54 0a27 27 0 1 0-54 0Z';
const FLAT_PROJECTION = { transform: 'matrix(1 0 -0.22 0.6 0 0)', strokeWidth: 3 };

interface TickCardProps extends PartProps {
  /** Draws the card lying on `Skin` instead of from above. */
  isFlat?: boolean;
  /** A tick in the large slot. It is drawn behind the near edge of the slot. */
  children?: ReactNode;
}

/** A tick card with two slots in its left edge and a lens. The origin is inside the large slot. */
export function TickCard({ isFlat = false, children, ...transform }: TickCardProps): ReactElement {
  const colors = useIllustrationColors();
  const cardPath = OUTLINE_PATH + LENS_PATH;
  const projection = isFlat ? FLAT_PROJECTION : {};
  return (
    <Part {...transform}>
      <G {...projection}>
        {isFlat && (
          <Path
            d={cardPath}
            transform="translate(1.5 7)"
            fill={colors.toolShadeFill}
            fillRule="evenodd"
            strokeWidth={2}
          />
        )}
        <Path d={LENS_PATH} fill={colors.lensFill} fillOpacity={isFlat ? 0.3 : 1} stroke="none" />
        <Path d={cardPath} fill={colors.toolFill} fillRule="evenodd" />
        <Path
          d="M40-39H112M122-39H132M42-4Q44-15 55-19"
          stroke={colors.toolHighlightFill}
          strokeWidth={3.5}
        />
        <Path
          d="M16 66V50M27 66V58M38 66V58M49 66V58M60 66V58M71 66V50M82 66V58M93 66V58M104 66V58M115 66V58M126 66V50"
          stroke={colors.toolDetailStroke}
          strokeWidth={1.8}
        />
      </G>
      {children}
      <G {...projection}>
        <Path d="M8 0L-28 17.3V32H14Z" fill={colors.toolFill} stroke="none" />
        <Path d="M8 0L-40 23" />
      </G>
    </Part>
  );
}
