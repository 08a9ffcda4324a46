import type { Classifier } from '@/lib/dependencies';
import type { PhotoDefect } from '@/lib/domain/classifier/photoDefect';
import type { AnalysisLabel } from '@/lib/domain/entities';

const INFERENCE_DURATION_MS = 1200;

export function createFakeClassifier(
  label: AnalysisLabel,
  defect: PhotoDefect | null = null,
): Classifier {
  return {
    classifyImage: async (_uri, onProgress) => {
      onProgress?.(0.5);
      await new Promise((resolve) => setTimeout(resolve, INFERENCE_DURATION_MS));
      return {
        label,
        confidence: label === 'uncertain' ? 0.48 : 0.97,
        defect,
        modelVersion: 'fake',
      };
    },
  };
}
