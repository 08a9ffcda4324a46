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

/** Integer weights avoid floating-point work in the loops, which run without a JIT on Hermes. */
const WEIGHT_SCALE = 100;

/** Two neighbouring source rows or columns, and the weight of the second, up to `WEIGHT_SCALE`. */
interface AxisSample {
  firstIndex: number;
  secondIndex: number;
  weight: number;
}

function listAxisSamples(cropFraction: number): AxisSample[] {
  const center = (INPUT_SIZE - 1) / 2;
  return Array.from({ length: INPUT_SIZE }, (_, index) => {
    const position = center + (index - center) * cropFraction;
    return {
      firstIndex: Math.floor(position),
      secondIndex: Math.ceil(position),
      weight: Math.round((position % 1) * WEIGHT_SCALE),
    };
  });
}

/** Returns row `index` of `pixels`, or that column for a transposed view, scaled by `WEIGHT_SCALE`. */
function resampleLine(
  pixels: Uint8Array,
  index: number,
  samples: AxisSample[],
  isTransposed: boolean,
): Uint16Array {
  const start = index * (isTransposed ? CHANNEL_COUNT : ROW_STRIDE);
  const stride = isTransposed ? ROW_STRIDE : CHANNEL_COUNT;
  const line = new Uint16Array(ROW_STRIDE);
  let lineOffset = 0;
  for (const { firstIndex, secondIndex, weight } of samples) {
    const firstOffset = start + firstIndex * stride;
    const secondOffset = start + secondIndex * stride;
    const firstWeight = WEIGHT_SCALE - weight;
    for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
      line[lineOffset] =
        (pixels[firstOffset + channel] ?? 0) * firstWeight +
        (pixels[secondOffset + channel] ?? 0) * weight;
      lineOffset += 1;
    }
  }
  return line;
}

/** Resamples the packed RGB `pixels` bilinearly: first along each line, then between the lines. */
export function renderView(
  pixels: Uint8Array,
  { cropFraction, isTransposed }: View,
): Uint8Array<ArrayBuffer> {
  if (cropFraction === 1 && !isTransposed) {
    return new Uint8Array(pixels);
  }
  const samples = listAxisSamples(cropFraction);
  const lines: Uint16Array[] = [];
  const totalWeight = WEIGHT_SCALE * WEIGHT_SCALE;
  // A clamped array rounds on assignment.
  const output = new Uint8ClampedArray(INPUT_BYTE_LENGTH);
  let outputOffset = 0;
  for (const { firstIndex, secondIndex, weight } of samples) {
    const firstLine = (lines[firstIndex] ??= resampleLine(
      pixels,
      firstIndex,
      samples,
      isTransposed,
    ));
    const secondLine = (lines[secondIndex] ??= resampleLine(
      pixels,
      secondIndex,
      samples,
      isTransposed,
    ));
    const firstWeight = WEIGHT_SCALE - weight;
    for (let offset = 0; offset < ROW_STRIDE; offset += 1) {
      output[outputOffset] =
        ((firstLine[offset] ?? 0) * firstWeight + (secondLine[offset] ?? 0) * weight) / totalWeight;
      outputOffset += 1;
    }
  }
  return new Uint8Array(output.buffer);
}
