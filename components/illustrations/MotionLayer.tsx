import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useLayoutSize } from '@/lib/hooks/useLayoutSize';

import { SCENE_HEIGHT, SCENE_WIDTH, SceneCanvas } from './Scene';

const CYCLE_DURATION_MS = 4400;

// The layer returns to its start only while transparent: a visible return would show the tick
// being pushed into the skin.
const KEYFRAMES = {
  progress: [0, 0.1, 0.68, 0.85, 0.92, 0.93, 1],
  distance: [0, 0, 1, 1, 1, 0, 0],
  opacity: [1, 1, 1, 1, 0, 0, 1],
};

// The layer extends 25% beyond each edge of the scene, so its own edges never move into view.
const LAYER_WIDTH = SCENE_WIDTH * 1.5;
const LAYER_HEIGHT = SCENE_HEIGHT * 1.5;
const LAYER_VIEW_BOX = `${-SCENE_WIDTH / 4} ${-SCENE_HEIGHT / 4} ${LAYER_WIDTH} ${LAYER_HEIGHT}`;

/** Start and end offsets from the drawn position, in view box units. */
export interface Motion {
  from: { x: number; y: number };
  to: { x: number; y: number };
}

interface MotionLayerProps {
  motion: Motion;
  children: ReactNode;
}

/** Repeats `motion` by transforming a view, so that the SVG inside it is not redrawn per frame. */
export function MotionLayer({ motion: { from, to }, children }: MotionLayerProps): ReactElement {
  const { width, onLayout } = useLayoutSize();
  const pointsPerUnit = width / LAYER_WIDTH;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.linear }), -1),
    );
    return () => {
      cancelAnimation(progress);
      // `withRepeat` restarts each cycle from the value that it started with.
      progress.set(0);
    };
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => {
    const distance = interpolate(progress.get(), KEYFRAMES.progress, KEYFRAMES.distance);
    const easedDistance = (1 - Math.cos(Math.PI * distance)) / 2;
    return {
      opacity: interpolate(progress.get(), KEYFRAMES.progress, KEYFRAMES.opacity),
      transform: [
        { translateX: interpolate(easedDistance, [0, 1], [from.x, to.x]) * pointsPerUnit },
        { translateY: interpolate(easedDistance, [0, 1], [from.y, to.y]) * pointsPerUnit },
      ],
    };
  });

  return (
    <Animated.View testID="motion-layer" onLayout={onLayout} style={[styles.layer, animatedStyle]}>
      <SceneCanvas viewBox={LAYER_VIEW_BOX}>{children}</SceneCanvas>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: '-25%', left: '-25%', width: '150%', height: '150%' },
});
