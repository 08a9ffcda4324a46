// The model's files, relative to the project root, and facts about its flatbuffer.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { FEATURE_COUNT } from '@/lib/domain/classifier/modelShape';

export const MODEL_PATH = 'assets/model/inception-v3-features.tflite';
export const HEADS_PATH = 'assets/model/heads.json';
export const CREDITS_PATH = 'assets/model/training-photos.csv';

/** ImageNet's classification layer no longer runs, but its 1,001 × 2,048 weights remain in the file. */
const IMAGENET_WEIGHTS = { offset: 4_873_584, scale: 0.0016078268, zeroPoint: 110 };

export function readImageNetWeights(classIndex: number): number[] {
  const { offset, scale, zeroPoint } = IMAGENET_WEIGHTS;
  const start = offset + classIndex * FEATURE_COUNT;
  const bytes = readFileSync(MODEL_PATH).subarray(start, start + FEATURE_COUNT);
  return Array.from(bytes, (value) => (value - zeroPoint) * scale);
}

export function computeSha256(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}
