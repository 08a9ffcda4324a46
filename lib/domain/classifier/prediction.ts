import { isTickLabel } from '@/lib/domain/analysisResult';
import type { AnalysisResult } from '@/lib/domain/entities';

import { computeProbability, computeScore, type CalibratedModel, type LinearModel } from './heads';
import type { PhotoDefect } from './photoDefect';
import { EXTRA_VIEW, PRIMARY_VIEWS, type View } from './views';

export const MIN_TICK_PROBABILITY = 0.6;

export interface ClassifierParameters {
  /** Stricter than `MIN_TICK_PROBABILITY`, because a missed tick is the harmful error. */
  minNotTickConfidence: number;
  minEngorgedScore: number;
  tickHead: CalibratedModel;
  engorgedHead: LinearModel;
}

/** `confidence` is the probability of a tick, or its complement for `not_tick`. */
export interface Prediction extends Pick<AnalysisResult, 'label' | 'confidence'> {
  /** The cause of an `uncertain` label, if the photo is unusable. */
  defect: PhotoDefect | null;
}

/** `adult_tick` stands for any tick that is not clearly engorged, since a photo has no scale. */
function selectPrediction(
  { tickHead, engorgedHead, minNotTickConfidence, minEngorgedScore }: ClassifierParameters,
  defect: PhotoDefect | null,
  viewFeatures: number[][],
): Prediction {
  const tickProbability = computeProbability(tickHead, viewFeatures);
  if (tickProbability >= MIN_TICK_PROBABILITY) {
    const isEngorged = computeScore(engorgedHead, viewFeatures) >= minEngorgedScore;
    return {
      label: isEngorged ? 'engorged_tick' : 'adult_tick',
      confidence: tickProbability,
      defect: null,
    };
  }
  if (defect === null && 1 - tickProbability >= minNotTickConfidence) {
    return { label: 'not_tick', confidence: 1 - tickProbability, defect };
  }
  return { label: 'uncertain', confidence: tickProbability, defect };
}

/** Calls `getFeatures` for one view at a time, and only for the views that the result needs. */
export async function predictLabel(
  parameters: ClassifierParameters,
  defect: PhotoDefect | null,
  getFeatures: (view: View) => Promise<number[]>,
): Promise<Prediction> {
  if (defect === 'empty') {
    return { label: 'uncertain', confidence: 0, defect };
  }
  const viewFeatures: number[][] = [];
  for (const view of PRIMARY_VIEWS) {
    viewFeatures.push(await getFeatures(view));
  }
  const prediction = selectPrediction(parameters, defect, viewFeatures);
  if (prediction.label !== 'uncertain') {
    return prediction;
  }
  viewFeatures.push(await getFeatures(EXTRA_VIEW));
  const extendedPrediction = selectPrediction(parameters, defect, viewFeatures);
  // A second chance of `not_tick` would miss more ticks.
  return isTickLabel(extendedPrediction.label) ? extendedPrediction : prediction;
}
