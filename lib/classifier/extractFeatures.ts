import { convertToFeatures } from '@/lib/domain/classifier/heads';
import { renderView, VIEWS } from '@/lib/domain/classifier/views';

/** Takes `INPUT_BYTE_LENGTH` bytes of packed RGB and returns its own copy of the output. */
export type RunInference = (pixels: Uint8Array<ArrayBuffer>) => Promise<Uint8Array>;

export type InferenceProgressListener = (progress: number) => void;

/** Returns the features of each view. Progress counts the decoding of `pixels` as one step. */
export async function extractFeatures(
  runInference: RunInference,
  pixels: Uint8Array,
  onProgress?: InferenceProgressListener,
): Promise<number[][]> {
  const viewFeatures: number[][] = [];
  for (const view of VIEWS) {
    onProgress?.((viewFeatures.length + 1) / (VIEWS.length + 1));
    viewFeatures.push(convertToFeatures(await runInference(renderView(pixels, view))));
  }
  onProgress?.(1);
  return viewFeatures;
}
