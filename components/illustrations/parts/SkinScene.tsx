import type { ReactElement } from 'react';

import { Scene, type SceneContainerProps } from '@/components/illustrations/Scene';

import { Backdrop } from './Backdrop';
import { Skin } from './Skin';

/** A scene whose children are drawn over the backdrop and the skin. */
export function SkinScene({ children, ...props }: SceneContainerProps): ReactElement {
  return (
    <Scene {...props}>
      <Backdrop />
      <Skin />
      {children}
    </Scene>
  );
}
