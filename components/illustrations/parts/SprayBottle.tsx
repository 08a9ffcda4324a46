import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

/** A disinfectant bottle, 150 high, that sprays down and to the left. The origin is its nozzle. */
export function SprayBottle(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Part rotation={-30}>
        <Path
          d="M-4 0L-176-46Q-204 0-176 46Z"
          fill={colors.toolFill}
          fillOpacity={0.22}
          stroke="none"
        />
        <Path
          d="M-34-8L-160-38M-58-4L-150-12M-50 4L-150 12M-26 6L-160 38"
          stroke={colors.cordStroke}
          strokeWidth={3.5}
          strokeDasharray="1 15"
        />
      </Part>
      <Rect transform="translate(0 -5)" width={10} height={10} rx={2} fill={colors.toolShadeFill} />
      <Path d="M8 16V-6Q8-12 14-12H28Q34-12 34-6V16Z" fill={colors.paperFill} />
      <Rect transform="translate(2 14)" width={38} height={18} rx={3} fill={colors.toolShadeFill} />
      <Path
        d="M6 32H36Q55 36 55 56V126Q55 138 43 138H-1Q-13 138-13 126V56Q-13 36 6 32Z"
        fill={colors.toolFill}
      />
      <Path d="M-4 54Q-3 44 7 41" stroke={colors.toolHighlightFill} strokeWidth={4} />
      <Rect transform="translate(-13 64)" width={68} height={54} fill={colors.paperFill} />
      <Path d="M15 74h12v11h11v12h-11v11h-12v-11h-11v-12h11Z" fill={colors.green} stroke="none" />
    </Part>
  );
}
