import type { AnalysisLabel } from '@/lib/domain/entities';

export type ClassLabel = Exclude<AnalysisLabel, 'uncertain'>;
export type ClassProbabilities = Record<ClassLabel, number>;

/**
 * `tick`: a tick of any stage against everything else. `engorged`: an engorged tick against other
 * ticks. `nymph`: a nymph against an adult.
 */
export type HeadName = 'tick' | 'engorged' | 'nymph';

export interface LinearModel {
  weights: number[];
  bias: number;
}

/** A logistic regression on the features. `slope` and `offset` calibrate its score. */
export interface Head extends LinearModel {
  slope: number;
  offset: number;
  /** The upper limit of the output, for a head that is often wrong even at its highest scores. */
  maxProbability: number;
}

export type Heads = Record<HeadName, Head>;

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

function applyHead(head: Head, viewFeatures: number[][]): number {
  const logit = head.slope * computeScore(head, viewFeatures) + head.offset;
  return head.maxProbability * computeSigmoid(logit);
}

export function computeProbabilities(heads: Heads, viewFeatures: number[][]): ClassProbabilities {
  const tick = applyHead(heads.tick, viewFeatures);
  const engorged = applyHead(heads.engorged, viewFeatures);
  const nymph = applyHead(heads.nymph, viewFeatures);
  return {
    adult_tick: tick * (1 - engorged) * (1 - nymph),
    nymph: tick * (1 - engorged) * nymph,
    engorged_tick: tick * engorged,
    not_tick: 1 - tick,
  };
}
