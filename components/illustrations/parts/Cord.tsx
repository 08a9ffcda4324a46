import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

interface CordProps {
  d: string;
}

/** A thread, or the filament of a tick loop, along the path `d`. */
export function Cord({ d }: CordProps): ReactElement {
  const colors = useIllustrationColors();
  return <Path d={d} stroke={colors.cordStroke} strokeWidth={3.2} />;
}
