import { CHANNEL_COUNT, INPUT_SIZE } from './modelShape';

export interface PhotoStatistics {
  /** The grey value of the darkest parts, from 0 to 255. */
  shadowLevel: number;
  /** The grey value of the brightest parts. */
  highlightLevel: number;
  /** The difference in grey value across the strongest edges. */
  contrast: number;
  /**
   * Curvature divided by contrast, in the least sharp direction, because camera shake blurs only one.
   * It is 1 for a step and 0 for a linear gradient.
   */
  sharpness: number;
}

/** Averaging blocks of pixels suppresses sensor noise, which would otherwise count as sharp detail. */
const BLOCK_SIZE = 3;
const GRID_SIZE = Math.floor(INPUT_SIZE / BLOCK_SIZE);
/** The distance over which contrast is measured, in blocks. */
const EDGE_WIDTH = 4;
const GREY_LEVEL_COUNT = 256;
const HIGHLIGHT_QUANTILE = 0.99;
/** These two are extreme enough to measure a small tick on a plain surface. */
const SHADOW_QUANTILE = 0.0005;
const EDGE_QUANTILE = 0.9995;

interface EdgeStatistics {
  contrast: number;
  curvature: number;
}

interface Offset {
  x: number;
  y: number;
}

const DIRECTIONS: Offset[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
  { x: 1, y: -1 },
];

/** Returns the mean grey value of each block. The loops make no calls, since Hermes has no JIT. */
function computeGreyBlocks(pixels: Uint8Array): Uint8ClampedArray {
  const rowStride = INPUT_SIZE * CHANNEL_COUNT;
  const blockStride = BLOCK_SIZE * CHANNEL_COUNT;
  const blocks = new Uint8ClampedArray(GRID_SIZE * GRID_SIZE);
  for (let y = 0; y < GRID_SIZE; y += 1) {
    for (let x = 0; x < GRID_SIZE; x += 1) {
      let sum = 0;
      for (let row = 0; row < BLOCK_SIZE; row += 1) {
        const start = (y * BLOCK_SIZE + row) * rowStride + x * blockStride;
        for (let offset = start; offset < start + blockStride; offset += 1) {
          sum += pixels[offset] ?? 0;
        }
      }
      blocks[y * GRID_SIZE + x] = sum / (BLOCK_SIZE * blockStride);
    }
  }
  return blocks;
}

function findQuantile(histogram: Uint32Array, quantile: number): number {
  const rank = quantile * histogram.reduce((sum, count) => sum + count, 0);
  let cumulativeCount = 0;
  return histogram.findIndex((count) => {
    cumulativeCount += count;
    return cumulativeCount >= rank;
  });
}

function computeLevelHistogram(blocks: Uint8ClampedArray): Uint32Array {
  const histogram = new Uint32Array(GREY_LEVEL_COUNT);
  for (const level of blocks) {
    histogram[level] = (histogram[level] ?? 0) + 1;
  }
  return histogram;
}

/** Returns the `EDGE_QUANTILE` of the absolute first and second differences along `direction`. */
function measureEdges(blocks: Uint8ClampedArray, direction: Offset): EdgeStatistics {
  const contrasts = new Uint32Array(GREY_LEVEL_COUNT);
  const curvatures = new Uint32Array(2 * GREY_LEVEL_COUNT);
  const stride = direction.y * GRID_SIZE + direction.x;
  for (let y = EDGE_WIDTH; y < GRID_SIZE - EDGE_WIDTH; y += 1) {
    for (let x = EDGE_WIDTH; x < GRID_SIZE - EDGE_WIDTH; x += 1) {
      const index = y * GRID_SIZE + x;
      const level = blocks[index] ?? 0;
      const contrast = Math.abs((blocks[index + EDGE_WIDTH * stride] ?? 0) - level);
      const curvature = Math.abs(
        (blocks[index - stride] ?? 0) + (blocks[index + stride] ?? 0) - 2 * level,
      );
      contrasts[contrast] = (contrasts[contrast] ?? 0) + 1;
      curvatures[curvature] = (curvatures[curvature] ?? 0) + 1;
    }
  }
  return {
    contrast: findQuantile(contrasts, EDGE_QUANTILE),
    curvature: findQuantile(curvatures, EDGE_QUANTILE),
  };
}

/** `pixels` is the model's input as packed RGB. */
export function computePhotoStatistics(pixels: Uint8Array): PhotoStatistics {
  const blocks = computeGreyBlocks(pixels);
  const levelHistogram = computeLevelHistogram(blocks);
  const edges = DIRECTIONS.map((direction) => measureEdges(blocks, direction));
  return {
    shadowLevel: findQuantile(levelHistogram, SHADOW_QUANTILE),
    highlightLevel: findQuantile(levelHistogram, HIGHLIGHT_QUANTILE),
    contrast: Math.max(...edges.map(({ contrast }) => contrast)),
    sharpness: Math.min(
      ...edges.map(({ contrast, curvature }) => curvature / Math.max(contrast, 1)),
    ),
  };
}
