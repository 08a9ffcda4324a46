import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { useTheme } from '@/lib/hooks/useTheme';

export const SCENE_WIDTH = 320;
export const SCENE_HEIGHT = 240;
export const OUTLINE_WIDTH = 2.5;

export interface SceneProps {
  /** Read by screen readers. Omit it inside a control that has its own label. */
  description?: string;
  /** Moves the tool in the scenes that have motion. */
  isAnimated?: boolean;
}

export interface SceneContainerProps extends SceneProps {
  children: ReactNode;
}

/** A 4:3 drawing that fills the width of its parent and sets the outline style for its shapes. */
export function Scene({ description, children }: SceneContainerProps): ReactElement {
  return (
    <SceneFrame description={description}>
      <SceneCanvas>{children}</SceneCanvas>
    </SceneFrame>
  );
}

/** The 4:3 view that clips a scene's canvases and exposes them as one image. */
export function SceneFrame({ description, children }: SceneContainerProps): ReactElement {
  const isDecorative = description === undefined;
  return (
    <View
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      role="img"
      aria-label={description}
      style={styles.frame}
    >
      {children}
    </View>
  );
}

interface SceneCanvasProps {
  viewBox?: string;
  children: ReactNode;
}

/** An SVG root that fills its parent and sets the outline style. */
export function SceneCanvas({
  viewBox = `0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`,
  children,
}: SceneCanvasProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={viewBox}>
      <G
        fill="none"
        stroke={colors.illustrationStroke}
        strokeWidth={OUTLINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: SCENE_WIDTH / SCENE_HEIGHT, overflow: 'hidden' },
});
