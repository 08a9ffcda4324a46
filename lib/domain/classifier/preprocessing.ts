import type { ImageEdit, ImageSize } from '@/lib/domain/image';

import { INPUT_SIZE } from './modelShape';

export const INPUT_JPEG_QUALITY = 0.95;

/** Android resizes in one filtered step, which loses thin legs in a reduction of more than 2×. */
function listResizeWidths(width: number): number[] {
  const halfWidth = Math.ceil(width / 2);
  return halfWidth > INPUT_SIZE ? [halfWidth, ...listResizeWidths(halfWidth)] : [INPUT_SIZE];
}

/** Returns the edits that crop the central square and resize it to `INPUT_SIZE`. */
export function planInputEdits({ width, height }: ImageSize): ImageEdit[] {
  const edge = Math.min(width, height);
  const crop = {
    originX: Math.floor((width - edge) / 2),
    originY: Math.floor((height - edge) / 2),
    width: edge,
    height: edge,
  };
  return [
    { crop },
    ...listResizeWidths(edge).map((stepWidth) => ({ resize: { width: stepWidth } })),
  ];
}
