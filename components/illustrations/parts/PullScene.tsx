import type { ReactElement } from 'react';

import { MotionScene } from '@/components/illustrations/MotionScene';
import { type SceneContainerProps } from '@/components/illustrations/Scene';

import { Arrow } from './Arrow';
import { Backdrop } from './Backdrop';
import { Part } from './Part';
import { RaisedSkin } from './RaisedSkin';
import { Skin } from './Skin';

const PULL_MOTION = { from: { x: 0, y: 8 }, to: { x: 0, y: -26 } };

/** A straight pull away from the skin. The children are a tool and a tick at the origin. */
export function PullScene({ children, ...props }: SceneContainerProps): ReactElement {
  return (
    <MotionScene
      {...props}
      motion={PULL_MOTION}
      background={
        <>
          <Backdrop />
          <Skin />
          <Arrow x={28} y={122} rotation={-90} length={76} scale={1.2} />
        </>
      }
      foreground={<RaisedSkin x={116} y={178} />}
    >
      <Part x={116} y={170}>
        {children}
      </Part>
    </MotionScene>
  );
}
