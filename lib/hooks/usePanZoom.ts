import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { clamp } from '@/lib/domain/clamp';
import type { PanZoomTransform } from '@/lib/domain/crop';
import type { ImageSize } from '@/lib/domain/image';

const MAX_SCALE = 12;
const DOUBLE_TAP_SCALE = 3;
const IDENTITY_TRANSFORM: PanZoomTransform = { scale: 1, offsetX: 0, offsetY: 0 };

interface PanZoomOptions {
  /** The centred area that panning keeps covered. It defaults to the viewport. */
  frame?: ImageSize;
  initialTransform?: PanZoomTransform;
}

interface PanZoom {
  gesture: ComposedGesture;
  contentStyle: AnimatedStyle<ViewStyle>;
  transform: SharedValue<PanZoomTransform>;
  /** Zooms about the centre of the viewport. */
  multiplyScale: (factor: number) => void;
}

/** Pinch, pan and double tap for `content` that is centred in `viewport`. Panning stops at its edges. */
export function usePanZoom(
  viewport: ImageSize,
  content: ImageSize,
  { frame = viewport, initialTransform = IDENTITY_TRANSFORM }: PanZoomOptions = {},
): PanZoom {
  const transform = useSharedValue(initialTransform);

  function setTransform(scale: number, offsetX: number, offsetY: number): void {
    'worklet';
    const maxOffsetX = Math.max(0, content.width * scale - frame.width) / 2;
    const maxOffsetY = Math.max(0, content.height * scale - frame.height) / 2;
    transform.set({
      scale,
      offsetX: clamp(offsetX, -maxOffsetX, maxOffsetX),
      offsetY: clamp(offsetY, -maxOffsetY, maxOffsetY),
    });
  }

  /** Keeps the content under the viewport point (`x`, `y`) stationary. */
  function zoomAtPoint(factor: number, x: number, y: number): void {
    'worklet';
    const { scale, offsetX, offsetY } = transform.get();
    const nextScale = clamp(scale * factor, 1, MAX_SCALE);
    const focalX = x - viewport.width / 2;
    const focalY = y - viewport.height / 2;
    const ratio = nextScale / scale;
    setTransform(
      nextScale,
      focalX + (offsetX - focalX) * ratio,
      focalY + (offsetY - focalY) * ratio,
    );
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoomAtPoint(scaleChange, focalX, focalY);
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onTouchesDown((_event, stateManager) => {
      const { scale } = transform.get();
      // Failing the gesture lets an enclosing scroll view handle the drag.
      if (content.width * scale <= frame.width && content.height * scale <= frame.height) {
        stateManager.fail();
      }
    })
    .onChange(({ changeX, changeY }) => {
      const { scale, offsetX, offsetY } = transform.get();
      setTransform(scale, offsetX + changeX, offsetY + changeY);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      zoomAtPoint(transform.get().scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE, x, y);
    });

  const contentStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = transform.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] };
  });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    contentStyle,
    transform,
    multiplyScale: (factor) => zoomAtPoint(factor, viewport.width / 2, viewport.height / 2),
  };
}
