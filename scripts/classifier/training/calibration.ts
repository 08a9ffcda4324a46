// The calibration photos set seven numbers: a slope and an offset per head, and one threshold.
import {
  computeLogit,
  computeProbabilities,
  type Head,
  type Heads,
} from '@/lib/domain/classifier/heads';
import { MIN_CONFIDENCE, selectPrediction } from '@/lib/domain/classifier/prediction';
import type { Outcome } from '@/scripts/classifier/figures';
import type { LabelledRow } from '@/scripts/classifier/manifest';

import { listExamples, type LabelledFeatures } from './fitHeads';
import { fitLogisticRegression } from './logisticRegression';

/** The class mix that the probabilities are calibrated for: each head's share of positives. */
const POSITIVE_SHARES: Record<keyof Heads, number> = { tick: 0.35, engorged: 0.25, nymph: 0.2 };
const SLOPE_PENALTY = 0.002;
/** The share of negatives that reach the `not_tick` threshold. A larger share misses more ticks. */
const NOT_TICK_SHARE = 0.56;
const FOLD_COUNT = 5;

export type CalibrationPhoto = LabelledRow & LabelledFeatures;

interface Calibration {
  minNotTickConfidence: number;
  heads: Heads;
}

/** Platt scaling, folded into the head's weights. */
function calibrateHead(heads: Heads, headName: keyof Heads, photos: CalibrationPhoto[]): Head {
  const head = heads[headName];
  const logits = photos.map(({ label, features }) => ({
    label,
    features: [computeLogit(head, features)],
  }));
  const scaling = fitLogisticRegression(listExamples(headName, logits), {
    priorWeights: [1],
    penalty: SLOPE_PENALTY,
    positiveShare: POSITIVE_SHARES[headName],
  });
  const [slope = 1] = scaling.weights;
  return {
    weights: head.weights.map((weight) => weight * slope),
    bias: head.bias * slope + scaling.bias,
  };
}

function selectNotTickThreshold(heads: Heads, photos: CalibrationPhoto[]): number {
  const probabilities = photos
    .filter(({ label }) => label === 'not_tick')
    .map(({ features }) => computeProbabilities(heads, features).not_tick)
    .sort((first, second) => second - first);
  const threshold = probabilities[Math.floor(probabilities.length * NOT_TICK_SHARE)] ?? 1;
  return Math.max(threshold, MIN_CONFIDENCE);
}

export function calibrateHeads(fittedHeads: Heads, photos: CalibrationPhoto[]): Calibration {
  const heads = {
    tick: calibrateHead(fittedHeads, 'tick', photos),
    engorged: calibrateHead(fittedHeads, 'engorged', photos),
    nymph: calibrateHead(fittedHeads, 'nymph', photos),
  };
  return { minNotTickConfidence: selectNotTickThreshold(heads, photos), heads };
}

function getGroupId(photo: CalibrationPhoto): string {
  return photo.group_id ?? photo.file;
}

/** Labels each photo with a calibration that saw no photo of its group. */
export function crossValidateCalibration(
  fittedHeads: Heads,
  photos: CalibrationPhoto[],
): Outcome[] {
  const groupIds = [...new Set(photos.map(getGroupId))];
  return Array.from({ length: FOLD_COUNT }).flatMap((_, foldIndex) => {
    const testGroupIds = new Set(groupIds.filter((_id, index) => index % FOLD_COUNT === foldIndex));
    const { heads, minNotTickConfidence } = calibrateHeads(
      fittedHeads,
      photos.filter((photo) => !testGroupIds.has(getGroupId(photo))),
    );
    return photos
      .filter((photo) => testGroupIds.has(getGroupId(photo)))
      .map((photo) => {
        const probabilities = computeProbabilities(heads, photo.features);
        return {
          row: photo,
          shownLabel: selectPrediction(probabilities, minNotTickConfidence).label,
        };
      });
  });
}
