import { CHANNEL_COUNT, INPUT_BYTE_LENGTH, INPUT_SIZE } from './modelShape';

export interface View {
  /** The edge of the central square that fills the view, as a fraction of the image's edge. */
  cropFraction: number;
  isTransposed: boolean;
}

/** These run for every photo. The magnified view finds a tick that is small in the image. */
export const PRIMARY_VIEWS: View[] = [
  { cropFraction: 1, isTransposed: false },
  { cropFraction: 0.4, isTransposed: true },
];

/** Runs only when `PRIMARY_VIEWS` give `uncertain`. */
export const EXTRA_VIEW: View = { cropFraction: 0.8, isTransposed: true };

export const VIEWS = [...PRIMARY_VIEWS, EXTRA_VIEW];

const ROW_STRIDE = INPUT_SIZE * CHANNEL_COUNT;

/** The byte offsets of two neighbouring source rows or columns, and the weight of the second. */
interface AxisSample {
  firstOffset: number;
  secondOffset: number;
  weight: number;
}

function listAxisSamples({ cropFraction }: View, stride: number): AxisSample[] {
  const center = (INPUT_SIZE - 1) / 2;
  return Array.from({ length: INPUT_SIZE }, (_, index) => {
    const position = center + (index - center) * cropFraction;
    return {
      firstOffset: Math.floor(position) * stride,
      secondOffset: Math.ceil(position) * stride,
      weight: position % 1,
    };
  });
}

/** Resamples the packed RGB `pixels` bilinearly. The loop makes no calls, since Hermes has no JIT. */
export function renderView(pixels: Uint8Array, view: View): Uint8Array<ArrayBuffer> {
  if (view.cropFraction === 1 && !view.isTransposed) {
    return new Uint8Array(pixels);
  }
  const rows = listAxisSamples(view, view.isTransposed ? CHANNEL_COUNT : ROW_STRIDE);
  const columns = listAxisSamples(view, view.isTransposed ? ROW_STRIDE : CHANNEL_COUNT);
  // A clamped array rounds on assignment.
  const output = new Uint8ClampedArray(INPUT_BYTE_LENGTH);
  let outputOffset = 0;
  for (const { firstOffset: top, secondOffset: bottom, weight: bottomWeight } of rows) {
    for (const { firstOffset: left, secondOffset: right, weight: rightWeight } of columns) {
      for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
        const topLeft = pixels[top + left + channel] ?? 0;
        const topRight = pixels[top + right + channel] ?? 0;
        const bottomLeft = pixels[bottom + left + channel] ?? 0;
        const bottomRight = pixels[bottom + right + channel] ?? 0;
        const topValue = topLeft + (topRight - topLeft) * rightWeight;
        const bottomValue = bottomLeft + (bottomRight - bottomLeft) * rightWeight;
        output[outputOffset] = topValue + (bottomValue - topValue) * bottomWeight;
        outputOffset += 1;
      }
    }
  }
  return new Uint8Array(output.buffer);
}
