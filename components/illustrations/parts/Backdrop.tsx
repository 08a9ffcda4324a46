import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

interface BackdropProps {
  color?: 'surfaceRaised' | 'redSoft';
}

/** A tinted disc behind the subject of a scene. */
export function Backdrop({ color = 'surfaceRaised' }: BackdropProps): ReactElement {
  const colors = useIllustrationColors();
  return <Circle cx={160} cy={120} r={112} fill={colors[color]} stroke="none" />;
}
