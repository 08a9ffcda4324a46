import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { type Motion, MotionLayer } from './MotionLayer';
import { Scene, SceneCanvas, type SceneContainerProps, SceneFrame } from './Scene';

interface MotionSceneProps extends SceneContainerProps {
  motion: Motion;
  background: ReactNode;
  foreground?: ReactNode;
}

/**
 * A scene whose children move between a static `background` and `foreground`. They stay where they
 * are drawn unless `isAnimated` is true and the system allows motion.
 */
export function MotionScene({
  description,
  isAnimated = false,
  motion,
  background,
  foreground,
  children,
}: MotionSceneProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  if (!isAnimated || isMotionReduced) {
    return (
      <Scene description={description}>
        {background}
        {children}
        {foreground}
      </Scene>
    );
  }

  return (
    <SceneFrame description={description}>
      <SceneCanvas>{background}</SceneCanvas>
      <MotionLayer motion={motion}>{children}</MotionLayer>
      <View style={StyleSheet.absoluteFill}>
        <SceneCanvas>{foreground}</SceneCanvas>
      </View>
    </SceneFrame>
  );
}
