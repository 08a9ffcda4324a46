import parameters from '@/assets/model/heads.json';
import type { Classifier } from '@/lib/dependencies';
import { ModelLoadError } from '@/lib/domain/classifier/modelLoadError';
import { findPhotoDefect } from '@/lib/domain/classifier/photoDefect';
import { computePhotoStatistics } from '@/lib/domain/classifier/photoStatistics';
import { predictLabel, type Prediction } from '@/lib/domain/classifier/prediction';
import { VIEWS } from '@/lib/domain/classifier/views';
import { withTimeout } from '@/lib/withTimeout';

import { extractFeatures, type RunInference } from './extractFeatures';
import { readInputPixels, type ImageDependencies } from './readInputPixels';

/** The first load on Android also copies the 24 MB model out of the app package. */
export const MODEL_LOAD_TIMEOUT_MS = 30_000;

interface ClassifierDependencies extends ImageDependencies {
  loadModel: () => Promise<RunInference>;
}

export function createClassifier(dependencies: ClassifierDependencies): Classifier {
  let modelPromise: Promise<RunInference> | null = null;
  let previousAnalysis: Promise<unknown> = Promise.resolve();

  /** A load that fails or times out is not cached, so the next call tries again. */
  function loadModelOnce(): Promise<RunInference> {
    modelPromise ??= withTimeout(
      'loadModel',
      MODEL_LOAD_TIMEOUT_MS,
      dependencies.loadModel(),
    ).catch((error: unknown) => {
      modelPromise = null;
      throw new ModelLoadError(error);
    });
    return modelPromise;
  }

  async function analyseImage(
    uri: string,
    onProgress?: (progress: number) => void,
  ): Promise<Prediction> {
    const [runInference, pixels] = await Promise.all([
      loadModelOnce(),
      readInputPixels(dependencies, uri),
    ]);
    const defect = findPhotoDefect(computePhotoStatistics(pixels));
    const prediction = await predictLabel(parameters, defect, (view) => {
      // Decoding counts as the first step.
      onProgress?.((VIEWS.indexOf(view) + 1) / (VIEWS.length + 1));
      return extractFeatures(runInference, pixels, view);
    });
    onProgress?.(1);
    return prediction;
  }

  return {
    classifyImage: async (uri, onProgress) => {
      // The runtime does not serialise inferences, and a cancelled analysis may still be running.
      const analysis = previousAnalysis.then(() => analyseImage(uri, onProgress));
      previousAnalysis = Promise.allSettled([analysis]);
      return { ...(await analysis), modelVersion: parameters.modelVersion };
    },
  };
}
