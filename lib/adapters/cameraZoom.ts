import { Platform } from 'react-native';

/** iOS applies `maxFactor ** zoom`. `maxFactor` often exceeds 100, so 0.5 is already about 10×. */
const IOS_MAX_ZOOM = 0.5;

/** Android applies `maxFactor * zoom` with a floor of 1×, and does not expose `maxFactor`. */
const ANDROID_TYPICAL_MAX_FACTOR = 8;

/** Maps `zoom` (0 to 1) to expo-camera's prop, so that equal steps magnify by equal ratios. */
export function toNativeZoom(zoom: number): number {
  // iOS does not clamp, and a factor out of range raises a native exception.
  if (Number.isNaN(zoom) || zoom <= 0) {
    return 0;
  }
  const clampedZoom = Math.min(zoom, 1);
  return Platform.OS === 'ios'
    ? clampedZoom * IOS_MAX_ZOOM
    : ANDROID_TYPICAL_MAX_FACTOR ** (clampedZoom - 1);
}
