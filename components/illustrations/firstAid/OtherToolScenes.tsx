import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Arrow } from '@/components/illustrations/parts/Arrow';
import { BiteMark } from '@/components/illustrations/parts/BiteMark';
import { PinchingHand } from '@/components/illustrations/parts/PinchingHand';
import { PullScene } from '@/components/illustrations/parts/PullScene';
import { SkinScene } from '@/components/illustrations/parts/SkinScene';
import { Tick } from '@/components/illustrations/parts/Tick';
import { TickHook } from '@/components/illustrations/parts/TickHook';
import { TickPliers } from '@/components/illustrations/parts/TickPliers';
import { type SceneProps } from '@/components/illustrations/Scene';
import { useIllustrationColors } from '@/components/illustrations/useIllustrationColors';

const PLIERS_ROTATION = -17;

export function PliersScene(props: SceneProps): ReactElement {
  return (
    <PullScene {...props}>
      <TickPliers x={-3} y={-4} rotation={PLIERS_ROTATION}>
        <Tick x={2} y={3} rotation={-PLIERS_ROTATION} scale={1.1} />
      </TickPliers>
    </PullScene>
  );
}

export function HookScene(props: SceneProps): ReactElement {
  const colors = useIllustrationColors();
  return (
    <SkinScene {...props}>
      <BiteMark x={94} y={216} scale={1.9} />
      <Path d="M146 138C130 124 204 120 200 134" stroke={colors.accent} strokeWidth={4.5} />
      <PinchingHand x={157} y={76} rotation={-4} scale={0.74} gap={6}>
        <TickHook x={98} y={212}>
          <Tick y={-2} rotation={-12} scale={0.94} isAttached />
        </TickHook>
      </PinchingHand>
      <Arrow x={146} y={138} rotation={6} length={48} bend={-8} />
    </SkinScene>
  );
}
