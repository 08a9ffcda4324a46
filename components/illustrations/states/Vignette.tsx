import type { ReactElement, ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import {
  Scene,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  type SceneProps,
} from '@/components/illustrations/Scene';
import { useArtworkColors } from '@/components/illustrations/useArtworkColors';

interface VignetteProps extends SceneProps {
  children: ReactNode;
}

/** A scene on a soft round backdrop, for drawings that stand free on a screen or card. */
export function Vignette({ children, ...sceneProps }: VignetteProps): ReactElement {
  const colors = useArtworkColors();
  return (
    <Scene {...sceneProps}>
      <Circle
        cx={SCENE_WIDTH / 2}
        cy={SCENE_HEIGHT / 2}
        r={112}
        fill={colors.vignette}
        stroke="none"
      />
      {children}
    </Scene>
  );
}
