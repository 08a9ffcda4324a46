import type { AnalysisResult } from '@/lib/domain/entities';

import type { ClassLabel, ClassProbabilities } from './heads';

export type Prediction = Pick<AnalysisResult, 'label' | 'confidence'>;

export const MIN_CONFIDENCE = 0.6;

/** A blank image, such as from a covered lens, is no evidence for any class. */
export const BLANK_PREDICTION: Prediction = { label: 'uncertain', confidence: 0 };

export const CLASS_LABELS: ClassLabel[] = ['adult_tick', 'nymph', 'engorged_tick', 'not_tick'];

/** `not_tick` has its own, stricter threshold, because a missed tick is the harmful error. */
export function selectPrediction(
  probabilities: ClassProbabilities,
  minNotTickConfidence: number,
): Prediction {
  const topLabel = CLASS_LABELS.reduce((top, label) =>
    probabilities[label] > probabilities[top] ? label : top,
  );
  const confidence = probabilities[topLabel];
  const threshold = topLabel === 'not_tick' ? minNotTickConfidence : MIN_CONFIDENCE;
  return { label: confidence >= threshold ? topLabel : 'uncertain', confidence };
}

/**
 * Whether `not_tick` was the top class but missed its threshold. Its confidence is not shown as a
 * number, since "Uncertain, 90%" contradicts itself and reads as an all-clear.
 */
export function isBelowNotTickThreshold({ label, confidence }: Prediction): boolean {
  return label === 'uncertain' && confidence >= MIN_CONFIDENCE;
}
