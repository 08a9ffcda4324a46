import type { ReactElement } from 'react';

import { Part } from './Part';
import { PinchingHand } from './PinchingHand';
import { Tick, type TickProps } from './Tick';
import { Tweezers } from './Tweezers';

const TWEEZERS_ROTATION = -10;

/** A hand whose tweezers grip a tick by its mouthparts. The origin is that of the tick. */
export function TweezersWithTick({ isAttached, ...transform }: TickProps): ReactElement {
  return (
    <Part {...transform}>
      <Part y={-5} rotation={TWEEZERS_ROTATION}>
        <PinchingHand x={104} y={-10} scale={0.9} gap={30}>
          <Tweezers x={-14} openingAngle={0.4}>
            <Tick x={13} y={4} rotation={-TWEEZERS_ROTATION} scale={1.1} isAttached={isAttached} />
          </Tweezers>
        </PinchingHand>
      </Part>
    </Part>
  );
}
