import { clamp } from './clamp';
import type { CropRectangle, ImageSize } from './image';

/** The offsets move the content's centre away from the viewport's centre, in points. */
export interface PanZoomTransform {
  scale: number;
  offsetX: number;
  offsetY: number;
}

/** A square frame of `frameEdge` points over an image that just covers it at scale 1. */
export interface CropSelection {
  frameEdge: number;
  transform: PanZoomTransform;
}

/** Returns the smallest size with the image's aspect ratio that covers a square of `frameEdge`. */
export function computeCoverSize({ width, height }: ImageSize, frameEdge: number): ImageSize {
  const shortEdge = Math.min(width, height);
  return { width: (width * frameEdge) / shortEdge, height: (height * frameEdge) / shortEdge };
}

/** Returns the square under the frame, in whole pixels inside the image. */
export function computeCropRectangle(
  { width, height }: ImageSize,
  { frameEdge, transform }: CropSelection,
): CropRectangle {
  const cropEdge = Math.max(1, Math.round(Math.min(width, height) / transform.scale));
  // frameEdge is 0 before the first layout.
  const pixelsPerPoint = frameEdge > 0 ? cropEdge / frameEdge : 0;

  function computeOrigin(imageEdge: number, offset: number): number {
    const maxOrigin = imageEdge - cropEdge;
    const origin = Math.round(maxOrigin / 2 - offset * pixelsPerPoint);
    return clamp(origin, 0, maxOrigin);
  }

  return {
    originX: computeOrigin(width, transform.offsetX),
    originY: computeOrigin(height, transform.offsetY),
    width: cropEdge,
    height: cropEdge,
  };
}
