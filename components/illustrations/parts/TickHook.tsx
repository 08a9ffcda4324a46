import type { ReactElement, ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

import { Part, type PartProps } from './Part';

const HOOK_PATH =
  'M12-6L-28-13Q-31-17-24-18L26-21C52-23 66-34 64-58L59-104V-152Q59-160 67-160T75-152V-106L80-62C85-22 66-2 30 3L-30 9Q-38 8-33 3Z';

interface TickHookProps extends PartProps {
  /** A tick in the fork. It is drawn behind the near prong. */
  children: ReactNode;
}

/** A tick hook, 165 high, with its fork flat on `Skin`. The origin is below the fork's slot. */
export function TickHook({ children, ...transform }: TickHookProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <Part {...transform}>
      <Path d={HOOK_PATH} fill={colors.toolFill} stroke="none" />
      <Path
        d="M75-106L80-62C85-22 66-2 30 3L10 5C58-6 76-24 74-60Z"
        fill={colors.toolShadeFill}
        stroke="none"
      />
      <Path d="M34-15Q56-19 65-34" stroke={colors.toolHighlightFill} strokeWidth={3.5} />
      <Path d={HOOK_PATH} />
      {children}
      <Path d="M12-6L-18 0V5L12 2Z" fill={colors.toolFill} stroke="none" />
      <Path d="M12-6L-33 3" />
    </Part>
  );
}
