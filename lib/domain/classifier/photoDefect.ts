import type { PhotoStatistics } from './photoStatistics';

export const PHOTO_DEFECTS = ['empty', 'tooDark', 'tooBright', 'blurred'] as const;

export type PhotoDefect = (typeof PHOTO_DEFECTS)[number];

/** Below this contrast, the photo holds nothing but noise and shading. */
const MIN_CONTRAST = 10;
/** Low enough to accept dark skin in good light. */
const MIN_HIGHLIGHT_LEVEL = 55;
const MAX_SHADOW_LEVEL = 225;
/** Below this contrast, `sharpness` can stem from sensor noise, as with a finger on the lens. */
const MIN_EDGE_CONTRAST = 23;
const MIN_SHARPNESS = 0.39;

/** Returns the first defect that applies, or null for a usable photo. */
export function findPhotoDefect({
  contrast,
  highlightLevel,
  shadowLevel,
  sharpness,
}: PhotoStatistics): PhotoDefect | null {
  if (contrast < MIN_CONTRAST) {
    return 'empty';
  }
  if (highlightLevel < MIN_HIGHLIGHT_LEVEL) {
    return 'tooDark';
  }
  if (shadowLevel > MAX_SHADOW_LEVEL) {
    return 'tooBright';
  }
  return contrast < MIN_EDGE_CONTRAST || sharpness < MIN_SHARPNESS ? 'blurred' : null;
}
