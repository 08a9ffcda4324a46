/** A worklet, so that gesture handlers can call it on the UI thread. */
export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}
