import { CHANNEL_COUNT } from './modelShape';

/** Covers sensor and JPEG noise. A tick a few pixels wide differs from its background by more. */
const MAX_BLANK_DEVIATION = 8;

/** Whether all of the packed RGB `pixels` have the colour of the first one. */
export function isBlankImage(pixels: Uint8Array): boolean {
  return pixels.every(
    (value, offset) =>
      Math.abs(value - (pixels[offset % CHANNEL_COUNT] ?? 0)) <= MAX_BLANK_DEVIATION,
  );
}
