import { sharpImageDependencies } from '@/dev/node/sharpImages';
import { createClassifier } from '@/lib/classifier/createClassifier';
import type { RunInference } from '@/lib/classifier/extractFeatures';
import { getErrorMessage } from '@/scripts/command';

import type { ManifestRow } from './manifest';
import type { Outcome } from './metrics';

interface RowOutcome extends Outcome {
  row: ManifestRow;
}

/** Runs the app's classifier on the image at `row.path`. */
export async function classifyRow(
  row: ManifestRow,
  runInference: RunInference,
): Promise<RowOutcome> {
  const classifier = createClassifier({
    ...sharpImageDependencies,
    loadModel: () => Promise.resolve(runInference),
  });
  try {
    const { label, confidence, defect } = await classifier.classifyImage(row.path);
    return { row, shownLabel: label, confidence, defect };
  } catch (error) {
    throw new Error(`Cannot classify ${row.path}: ${getErrorMessage(error)}`, { cause: error });
  }
}
