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
}

export type Heads = Record<HeadName, Head>;

/** The square root keeps a few strong activations from dominating a head. */
export function convertToFeatures(modelOutput: Uint8Array): number[] {
  return Array.from(modelOutput, (value) => Math.sqrt(value));
}

function computeLogit({ weights, bias }: LinearModel, features: number[]): number {
  return weights.reduce((sum, weight, index) => sum + weight * (features[index] ?? 0), bias);
}

/** Returns the logarithm of the views' mean odds, so evidence in a single view is enough. */
export function computeScore(model: LinearModel, viewFeatures: number[][]): number {
  const totalOdds = viewFeatures.reduce(
    (sum, features) => sum + Math.exp(computeLogit(model, features)),
    0,
  );
  return Math.log(totalOdds / viewFeatures.length);
}

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

function applyHead(head: Head, viewFeatures: number[][]): number {
  return computeSigmoid(head.slope * computeScore(head, viewFeatures) + head.offset);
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
