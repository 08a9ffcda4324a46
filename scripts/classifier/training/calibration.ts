// The calibration photos set seven numbers: a slope and an offset per head, and one threshold.
import {
  computeProbabilities,
  computeScore,
  type Head,
  type HeadName,
  type Heads,
} from '@/lib/domain/classifier/heads';
import { MIN_CONFIDENCE, selectPrediction } from '@/lib/domain/classifier/prediction';
import type { Outcome } from '@/scripts/classifier/figures';
import type { LabelledRow } from '@/scripts/classifier/manifest';

import { listExamples, type FittedHeads } from './fitHeads';
import { fitLogisticRegression } from './logisticRegression';

interface HeadSettings extends Pick<Head, 'maxProbability'> {
  /** The class mix that the head is calibrated for. */
  positiveShare: number;
  /** Multiplies the logit, so that a clear tick between two stages is not shown as `uncertain`. */
  sharpness: number;
}

/** A `maxProbability` below 0.8 would turn clear engorged ticks into `uncertain`. */
const SETTINGS: Record<HeadName, HeadSettings> = {
  tick: { positiveShare: 0.4, sharpness: 1, maxProbability: 1 },
  engorged: { positiveShare: 0.45, sharpness: 4, maxProbability: 0.8 },
  nymph: { positiveShare: 0.1, sharpness: 4, maxProbability: 0.8 },
};
const SLOPE_PENALTY = 0.002;
/** The share of negatives that reach the `not_tick` threshold. A larger share misses more ticks. */
const NOT_TICK_SHARE = 0.56;
const FOLD_COUNT = 5;

export type CalibrationPhoto = LabelledRow & { viewFeatures: number[][] };

interface Calibration {
  minNotTickConfidence: number;
  heads: Heads;
}

/** Platt scaling: a logistic regression on the head's score. */
function calibrateHead(heads: FittedHeads, headName: HeadName, photos: CalibrationPhoto[]): Head {
  const { positiveShare, sharpness, maxProbability } = SETTINGS[headName];
  const scores = photos.map(({ label, viewFeatures }) => ({
    label,
    features: [computeScore(heads[headName], viewFeatures)],
  }));
  const scaling = fitLogisticRegression(listExamples(headName, scores), {
    priorWeights: [1],
    penalty: SLOPE_PENALTY,
    positiveShare,
  });
  const [slope = 1] = scaling.weights;
  return {
    slope: slope * sharpness,
    offset: scaling.bias * sharpness,
    maxProbability,
    ...heads[headName],
  };
}

function selectNotTickThreshold(heads: Heads, photos: CalibrationPhoto[]): number {
  const probabilities = photos
    .filter(({ label }) => label === 'not_tick')
    .map(({ viewFeatures }) => computeProbabilities(heads, viewFeatures).not_tick)
    .sort((first, second) => second - first);
  const threshold = probabilities[Math.floor(probabilities.length * NOT_TICK_SHARE)] ?? 1;
  return Math.max(threshold, MIN_CONFIDENCE);
}

export function calibrateHeads(fittedHeads: FittedHeads, photos: CalibrationPhoto[]): Calibration {
  // The stage matters only where a tick is recognised. There are too few nymphs for this filter.
  const recognizedPhotos = photos.filter(
    ({ viewFeatures }) => computeScore(fittedHeads.tick, viewFeatures) > 0,
  );
  const heads = {
    tick: calibrateHead(fittedHeads, 'tick', photos),
    engorged: calibrateHead(fittedHeads, 'engorged', recognizedPhotos),
    nymph: calibrateHead(fittedHeads, 'nymph', photos),
  };
  return { minNotTickConfidence: selectNotTickThreshold(heads, photos), heads };
}

function getGroupId(photo: CalibrationPhoto): string {
  return photo.group_id ?? photo.file;
}

/** Labels each photo with a calibration that saw no photo of its group. */
export function crossValidateCalibration(
  fittedHeads: FittedHeads,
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
        const probabilities = computeProbabilities(heads, photo.viewFeatures);
        const { label, confidence } = selectPrediction(probabilities, minNotTickConfidence);
        return { row: photo, shownLabel: label, confidence };
      });
  });
}
