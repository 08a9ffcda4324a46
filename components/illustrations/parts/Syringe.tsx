import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

/** A filled syringe, 220 long, along the positive x axis. The origin is the tip of its needle. */
export function Syringe(transform: PartProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path d="M0 0H44" />
      <Path d="M42-4L60-8V8L42 4Z" fill={colors.toolShadeFill} />
      <Path d="M60-16H170V16H60Z" fill={colors.lensFill} stroke="none" />
      <Path d="M60-16H124V16H60Z" fill={colors.toolFill} stroke="none" />
      <Path d="M132-5H212V5H132Z" fill={colors.paperFill} strokeWidth={1.8} />
      <Path
        d="M72-15v12M82-15v7M92-15v12M102-15v7M112-15v12"
        stroke={colors.toolDetailStroke}
        strokeWidth={1.8}
      />
      <Rect transform="translate(58 -16)" width={114} height={32} rx={5} />
      <G fill={colors.toolShadeFill}>
        <Path d="M123-16H134V16H123Z" />
        <Rect transform="translate(168 -28)" width={9} height={56} rx={4} />
        <Rect transform="translate(210 -19)" width={9} height={38} rx={4} />
      </G>
    </Part>
  );
}
