import { convertToFeatures } from '@/lib/domain/classifier/heads';
import { renderView, type View } from '@/lib/domain/classifier/views';

/** Takes `INPUT_BYTE_LENGTH` bytes of packed RGB and returns its own copy of the output. */
export type RunInference = (pixels: Uint8Array<ArrayBuffer>) => Promise<Uint8Array>;

export async function extractFeatures(
  runInference: RunInference,
  pixels: Uint8Array,
  view: View,
): Promise<number[]> {
  return convertToFeatures(await runInference(renderView(pixels, view)));
}
