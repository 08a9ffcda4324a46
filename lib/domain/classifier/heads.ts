export interface LinearModel {
  weights: number[];
  bias: number;
}

/** A logistic regression on the features. `slope` and `offset` calibrate its score. */
export interface CalibratedModel extends LinearModel {
  slope: number;
  offset: number;
}

/** At 1, `computeScore` averages the views' odds. At larger values it approaches their mean logit. */
const POOLING_TEMPERATURE = 2;

/** The square root keeps a few strong activations from dominating a head. */
export function convertToFeatures(modelOutput: Uint8Array): number[] {
  return Array.from(modelOutput, (value) => Math.sqrt(value));
}

function computeLogit({ weights, bias }: LinearModel, features: number[]): number {
  return weights.reduce((sum, weight, index) => sum + weight * (features[index] ?? 0), bias);
}

/** Pools the views' logits by log-mean-exp, so strong evidence in a single view is enough. */
export function computeScore(model: LinearModel, viewFeatures: number[][]): number {
  const exponentialSum = viewFeatures.reduce(
    (sum, features) => sum + Math.exp(computeLogit(model, features) / POOLING_TEMPERATURE),
    0,
  );
  return POOLING_TEMPERATURE * Math.log(exponentialSum / viewFeatures.length);
}

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

export function computeProbability(model: CalibratedModel, viewFeatures: number[][]): number {
  return computeSigmoid(model.slope * computeScore(model, viewFeatures) + model.offset);
}
