import { clamp } from './clamp';

/** The magnification of one press of a zoom button. */
export const ZOOM_STEP_FACTOR = Math.SQRT2;

/** The approximate magnification of the camera at `zoom` 1. */
const MAX_CAMERA_FACTOR = 8;

/** Magnifies the camera's `zoom`, which is logarithmic from 0 to 1, by `factor`. */
export function multiplyCameraZoom(zoom: number, factor: number): number {
  const nextZoom = zoom + Math.log(factor) / Math.log(MAX_CAMERA_FACTOR);
  return Number.isNaN(nextZoom) ? zoom : clamp(nextZoom, 0, 1);
}
