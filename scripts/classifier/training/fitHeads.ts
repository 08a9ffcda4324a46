import type { Head, Heads } from '@/lib/domain/classifier/heads';
import { FEATURE_COUNT } from '@/lib/domain/classifier/modelShape';
import type { ManifestLabel } from '@/scripts/classifier/manifest';
import { readImageNetWeights } from '@/scripts/classifier/modelFile';

import { fitLogisticRegression, type Example } from './logisticRegression';

const IMAGENET_TICK_INDEX = 79;
/** Converts an ImageNet weight to the scale of the pooled features. */
const IMAGENET_WEIGHT_FACTOR = 0.4;

const HEAD_LABELS: Record<keyof Heads, { positive: ManifestLabel[]; negative: ManifestLabel[] }> = {
  tick: {
    positive: ['adult_tick', 'nymph', 'engorged_tick', 'tick_stage_unknown'],
    negative: ['not_tick'],
  },
  engorged: { positive: ['engorged_tick'], negative: ['adult_tick', 'nymph'] },
  nymph: { positive: ['nymph'], negative: ['adult_tick'] },
};

const PENALTIES: Record<keyof Heads, number> = { tick: 0.6, engorged: 0.2, nymph: 0.6 };

export interface LabelledFeatures {
  label: ManifestLabel;
  features: number[];
}

export function listExamples(headName: keyof Heads, images: LabelledFeatures[]): Example[] {
  const { positive, negative } = HEAD_LABELS[headName];
  return [positive, negative].flatMap((labels) => {
    const matches = images.filter(({ label }) => labels.includes(label));
    if (matches.length === 0) {
      throw new Error(`The ${headName} head needs an image whose label is ${labels.join(' or ')}`);
    }
    return matches.map(({ features }) => ({ features, isPositive: labels === positive }));
  });
}

export function fitHeads(samples: LabelledFeatures[]): Heads {
  function fitHead(headName: keyof Heads, priorWeights: number[]): Head {
    return fitLogisticRegression(listExamples(headName, samples), {
      priorWeights,
      penalty: PENALTIES[headName],
      positiveShare: 0.5,
    });
  }

  // ImageNet's tick class was trained on far more ticks than the training manifest holds.
  const tickWeights = readImageNetWeights(IMAGENET_TICK_INDEX).map(
    (weight) => weight * IMAGENET_WEIGHT_FACTOR,
  );
  const zeroWeights = Array.from({ length: FEATURE_COUNT }, () => 0);
  return {
    tick: fitHead('tick', tickWeights),
    engorged: fitHead('engorged', zeroWeights),
    nymph: fitHead('nymph', zeroWeights),
  };
}
