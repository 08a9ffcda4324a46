import { createCanvasContext, saveCanvasAsJpeg } from '@/dev/browser/canvas';
import type { ImageFile } from '@/lib/domain/image';

const IMAGE_EDGE = 640;
const CENTER = IMAGE_EDGE / 2;
const PIXELS_PER_CM = 72;
const PORE_COUNT = 1500;
const GOLDEN_ANGLE = 2.39996;

type ColorStop = [offset: number, color: string];

const SKIN_STOPS: ColorStop[] = [
  [0, '#e6b996'],
  [1, '#c8926e'],
];
const REDNESS_STOPS: ColorStop[] = [
  [0, '#c8403cc0'],
  [1, '#d2605000'],
];
const RING_STOPS: ColorStop[] = [
  [0, '#c4403cc0'],
  [0.4, '#d2605050'],
  [0.78, '#c9484498'],
  [1, '#d2605000'],
];
const PUNCTURE_STOPS: ColorStop[] = [
  [0, '#5e1a16'],
  [0.5, '#8e2a24'],
  [1, '#8e2a2400'],
];

function fillRadialGradient(
  context: OffscreenCanvasRenderingContext2D,
  radius: number,
  stops: ColorStop[],
): void {
  const gradient = context.createRadialGradient(CENTER, CENTER, 0, CENTER, CENTER, radius);
  stops.forEach(([offset, color]) => gradient.addColorStop(offset, color));
  context.fillStyle = gradient;
  context.fillRect(0, 0, IMAGE_EDGE, IMAGE_EDGE);
}

/** Draws a bite site with a red patch of `diameterCm`. */
export function generateSkinPhoto(diameterCm: number): Promise<ImageFile> {
  const context = createCanvasContext({ width: IMAGE_EDGE, height: IMAGE_EDGE });
  fillRadialGradient(context, IMAGE_EDGE * 0.75, SKIN_STOPS);
  fillRadialGradient(
    context,
    diameterCm * PIXELS_PER_CM * 0.55,
    diameterCm > 3 ? RING_STOPS : REDNESS_STOPS,
  );
  fillRadialGradient(context, 14, PUNCTURE_STOPS);

  context.fillStyle = '#7a4a3018';
  for (let index = 0; index < PORE_COUNT; index += 1) {
    const distance = Math.sqrt(index / PORE_COUNT) * IMAGE_EDGE * 0.72;
    context.fillRect(
      CENTER + distance * Math.cos(index * GOLDEN_ANGLE),
      CENTER + distance * Math.sin(index * GOLDEN_ANGLE),
      2,
      2,
    );
  }
  return saveCanvasAsJpeg(context.canvas, 0.9);
}
