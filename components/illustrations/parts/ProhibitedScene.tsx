import type { ReactElement } from 'react';

import { Scene, type SceneContainerProps } from '@/components/illustrations/Scene';

import { Backdrop } from './Backdrop';
import { ProhibitionMark } from './ProhibitionMark';
import { Skin } from './Skin';

/** A scene on the skin that shows a mistake, with a red backdrop and a prohibition mark. */
export function ProhibitedScene({ children, ...props }: SceneContainerProps): ReactElement {
  return (
    <Scene {...props}>
      <Backdrop color="redSoft" />
      <Skin top={164} />
      {children}
      <ProhibitionMark x={48} y={46} scale={1.1} />
    </Scene>
  );
}
