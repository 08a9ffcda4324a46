import type { AnalysisLabel } from '@/lib/domain/entities';

import { FEATURE_COUNT } from './modelShape';

export type ClassLabel = Exclude<AnalysisLabel, 'uncertain'>;
export type ClassProbabilities = Record<ClassLabel, number>;

/** A logistic regression on the pooled features. */
export interface Head {
  weights: number[];
  bias: number;
}

export interface Heads {
  /** A tick of any stage against everything else. */
  tick: Head;
  /** An engorged tick against other ticks. */
  engorged: Head;
  /** A nymph against an adult. */
  nymph: Head;
}

/** Returns the mean square root of each feature. The root keeps a few strong features from dominating. */
export function poolFeatures(viewFeatures: Uint8Array[]): number[] {
  return Array.from(
    { length: FEATURE_COUNT },
    (_, index) =>
      viewFeatures.reduce((sum, features) => sum + Math.sqrt(features[index] ?? 0), 0) /
      viewFeatures.length,
  );
}

export function computeLogit({ weights, bias }: Head, features: number[]): number {
  return weights.reduce((sum, weight, index) => sum + weight * (features[index] ?? 0), bias);
}

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

export function computeProbabilities(heads: Heads, features: number[]): ClassProbabilities {
  const tick = computeSigmoid(computeLogit(heads.tick, features));
  const engorged = computeSigmoid(computeLogit(heads.engorged, features));
  const nymph = computeSigmoid(computeLogit(heads.nymph, features));
  return {
    adult_tick: tick * (1 - engorged) * (1 - nymph),
    nymph: tick * (1 - engorged) * nymph,
    engorged_tick: tick * engorged,
    not_tick: 1 - tick,
  };
}
