import type { LinearModel } from '@/lib/domain/classifier/heads';
import { FEATURE_COUNT } from '@/lib/domain/classifier/modelShape';
import type { ManifestLabel } from '@/scripts/classifier/manifest';
import { readImageNetWeights } from '@/scripts/classifier/modelFile';

import { fitLogisticRegression, type Example } from './logisticRegression';
import type { HeadName, Sample } from './samples';

const IMAGENET_TICK_INDEX = 79;
/** Converts an ImageNet weight to the scale of the square-rooted features. */
const IMAGENET_WEIGHT_FACTOR = 0.4;

const HEAD_LABELS: Record<HeadName, { positive: ManifestLabel[]; negative: ManifestLabel[] }> = {
  tick: {
    positive: ['adult_tick', 'nymph', 'engorged_tick', 'tick_stage_unknown'],
    negative: ['not_tick'],
  },
  // The negatives include other animals, because the tick head takes some of them for ticks.
  engorged: { positive: ['engorged_tick'], negative: ['adult_tick', 'nymph', 'not_tick'] },
};

const PENALTIES: Record<HeadName, number> = { tick: 0.3, engorged: 0.2 };

export type FittedHeads = Record<HeadName, LinearModel>;

interface LabelledFeatures extends Pick<Sample, 'label' | 'headName'> {
  features: number[];
}

export function listExamples(headName: HeadName, images: LabelledFeatures[]): Example[] {
  const { positive, negative } = HEAD_LABELS[headName];
  return [positive, negative].flatMap((labels) => {
    const matches = images.filter(({ label }) => labels.includes(label));
    if (matches.length === 0) {
      throw new Error(`The ${headName} head needs an image whose label is ${labels.join(' or ')}`);
    }
    return matches.map(({ features }) => ({ features, isPositive: labels === positive }));
  });
}

export function fitHeads(samples: LabelledFeatures[]): FittedHeads {
  function fitHead(headName: HeadName, priorWeights: number[]): LinearModel {
    const headSamples = samples.filter(
      (sample) => sample.headName === undefined || sample.headName === headName,
    );
    return fitLogisticRegression(listExamples(headName, headSamples), {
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
  };
}
