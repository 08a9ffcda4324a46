export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageFile extends ImageSize {
  uri: string;
}

export interface CropRectangle extends ImageSize {
  originX: number;
  originY: number;
}

/** A resize names one edge only, which keeps the aspect ratio. */
export type ImageEdit =
  { crop: CropRectangle } | { resize: { width: number } | { height: number } };

/** Images are decoded at full size, at 4 bytes per pixel. */
export const MAX_IMAGE_MEGAPIXELS = 65;

export function isImageOversized({ width, height }: ImageSize): boolean {
  return width * height > MAX_IMAGE_MEGAPIXELS * 1_000_000;
}

/** Returns the edits that reduce the long edge to `maxLongEdge`. A smaller image is never enlarged. */
export function planLongEdgeLimit({ width, height }: ImageSize, maxLongEdge: number): ImageEdit[] {
  if (Math.max(width, height) <= maxLongEdge) {
    return [];
  }
  return [{ resize: width >= height ? { width: maxLongEdge } : { height: maxLongEdge } }];
}
