import { Platform } from 'react-native';

/**
 * Both platforms apply `maxFactor ** zoom`. On Android the patch limits `maxFactor` to 8.
 * On iOS it often exceeds 100, so 0.5 is already about 10×.
 */
const MAX_NATIVE_ZOOM = Platform.OS === 'ios' ? 0.5 : 1;

/** Maps `zoom` (0 to 1) to expo-camera's prop. */
export function toNativeZoom(zoom: number): number {
  // iOS does not clamp, and a factor out of range raises a native exception.
  if (Number.isNaN(zoom) || zoom <= 0) {
    return 0;
  }
  return Math.min(zoom, 1) * MAX_NATIVE_ZOOM;
}
