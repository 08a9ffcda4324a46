import parameters from '@/assets/model/heads.json';
import type { Classifier } from '@/lib/dependencies';
import { isBlankImage } from '@/lib/domain/classifier/blankCheck';
import { computeProbabilities } from '@/lib/domain/classifier/heads';
import { ModelLoadError } from '@/lib/domain/classifier/modelLoadError';
import {
  BLANK_PREDICTION,
  selectPrediction,
  type Prediction,
} from '@/lib/domain/classifier/prediction';
import { withTimeout } from '@/lib/withTimeout';

import {
  extractFeatures,
  type InferenceProgressListener,
  type RunInference,
} from './extractFeatures';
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

  async function predictLabel(
    uri: string,
    onProgress?: InferenceProgressListener,
  ): Promise<Prediction> {
    const [runInference, pixels] = await Promise.all([
      loadModelOnce(),
      readInputPixels(dependencies, uri),
    ]);
    if (isBlankImage(pixels)) {
      return BLANK_PREDICTION;
    }
    const viewFeatures = await extractFeatures(runInference, pixels, onProgress);
    return selectPrediction(
      computeProbabilities(parameters.heads, viewFeatures),
      parameters.minNotTickConfidence,
    );
  }

  return {
    classifyImage: async (uri, onProgress) => {
      // The runtime does not serialise inferences, and a cancelled analysis may still be running.
      const analysis = previousAnalysis.then(() => predictLabel(uri, onProgress));
      previousAnalysis = Promise.allSettled([analysis]);
      return { ...(await analysis), modelVersion: parameters.modelVersion };
    },
  };
}
