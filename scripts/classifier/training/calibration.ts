// The calibration photos set four numbers: the tick head's slope and offset, and two thresholds.
import {
  computeProbability,
  computeScore,
  type CalibratedModel,
  type LinearModel,
} from '@/lib/domain/classifier/heads';
import type { PhotoDefect } from '@/lib/domain/classifier/photoDefect';
import {
  MIN_TICK_PROBABILITY,
  predictLabel,
  type ClassifierParameters,
} from '@/lib/domain/classifier/prediction';
import { PRIMARY_VIEWS, VIEWS } from '@/lib/domain/classifier/views';
import type { LabelledRow } from '@/scripts/classifier/manifest';
import type { Outcome } from '@/scripts/classifier/metrics';

import { listExamples, type FittedHeads } from './fitHeads';
import { fitLogisticRegression } from './logisticRegression';

/** The share of ticks that the probability is calibrated for. A larger share gives more false alarms. */
const TICK_SHARE = 1 / 3;
const SLOPE_PENALTY = 0.002;
/** The share of negatives that give `not_tick`. A larger share misses more ticks. */
const NOT_TICK_SHARE = 0.52;
/** Above the target of 0.7, because the threshold rests on few photos. */
const MIN_ENGORGED_PRECISION = 0.8;
const FOLD_COUNT = 5;

export interface CalibrationPhoto extends LabelledRow {
  defect: PhotoDefect | null;
  /** The features of each of `VIEWS`. */
  viewFeatures: number[][];
}

/** Platt scaling: a logistic regression on the head's score. */
function calibrateTickHead(head: LinearModel, photos: CalibrationPhoto[]): CalibratedModel {
  const scores = photos.map(({ label, viewFeatures }) => ({
    label,
    features: [computeScore(head, viewFeatures)],
  }));
  const { weights, bias } = fitLogisticRegression(listExamples('tick', scores), {
    priorWeights: [1],
    penalty: SLOPE_PENALTY,
    positiveShare: TICK_SHARE,
  });
  return { slope: weights[0] ?? 1, offset: bias, ...head };
}

function selectNotTickThreshold(tickHead: CalibratedModel, photos: CalibrationPhoto[]): number {
  const negatives = photos.filter(({ label }) => label === 'not_tick');
  const confidences = negatives
    .filter(({ defect }) => defect === null)
    .map(({ viewFeatures }) => 1 - computeProbability(tickHead, viewFeatures))
    .sort((first, second) => second - first);
  const threshold = confidences[Math.floor(negatives.length * NOT_TICK_SHARE)] ?? 1;
  return Math.max(threshold, MIN_TICK_PROBABILITY);
}

/** Returns the lowest score of an engorged tick at which the precision is `MIN_ENGORGED_PRECISION`. */
function selectEngorgedThreshold(head: LinearModel, photos: CalibrationPhoto[]): number {
  const examples = photos
    .filter(({ label }) => label !== 'tick_stage_unknown')
    .map(({ label, viewFeatures }) => ({
      score: computeScore(head, viewFeatures),
      isEngorged: label === 'engorged_tick',
    }));
  const engorgedScores = examples.filter(({ isEngorged }) => isEngorged).map(({ score }) => score);

  function computePrecision(threshold: number): number {
    const engorgedCount = engorgedScores.filter((score) => score >= threshold).length;
    return engorgedCount / examples.filter(({ score }) => score >= threshold).length;
  }

  const thresholds = engorgedScores.filter(
    (score) => computePrecision(score) >= MIN_ENGORGED_PRECISION,
  );
  // JSON has no Infinity.
  return Math.min(...thresholds, Number.MAX_SAFE_INTEGER);
}

/** Uses only `PRIMARY_VIEWS`, which decide most labels and every `not_tick`. */
export function calibrateHeads(
  heads: FittedHeads,
  calibrationPhotos: CalibrationPhoto[],
): ClassifierParameters {
  const photos = calibrationPhotos.map((photo) => ({
    ...photo,
    viewFeatures: photo.viewFeatures.slice(0, PRIMARY_VIEWS.length),
  }));
  const tickHead = calibrateTickHead(heads.tick, photos);
  const recognisedPhotos = photos.filter(
    ({ viewFeatures }) => computeProbability(tickHead, viewFeatures) >= MIN_TICK_PROBABILITY,
  );
  return {
    minNotTickConfidence: selectNotTickThreshold(tickHead, photos),
    minEngorgedScore: selectEngorgedThreshold(heads.engorged, recognisedPhotos),
    tickHead,
    engorgedHead: heads.engorged,
  };
}

function getGroupId(photo: CalibrationPhoto): string {
  return photo.group_id ?? photo.file;
}

async function predictOutcome(
  parameters: ClassifierParameters,
  photo: CalibrationPhoto,
): Promise<Outcome> {
  const { label, confidence, defect } = await predictLabel(parameters, photo.defect, (view) =>
    Promise.resolve(photo.viewFeatures[VIEWS.indexOf(view)] ?? []),
  );
  return { row: photo, shownLabel: label, confidence, defect };
}

/** Labels each photo with a calibration that saw no photo of its group. */
export function crossValidateCalibration(
  heads: FittedHeads,
  photos: CalibrationPhoto[],
): Promise<Outcome[]> {
  const groupIds = [...new Set(photos.map(getGroupId))];
  const outcomes = Array.from({ length: FOLD_COUNT }).flatMap((_, foldIndex) => {
    const testGroupIds = new Set(groupIds.filter((_id, index) => index % FOLD_COUNT === foldIndex));
    const parameters = calibrateHeads(
      heads,
      photos.filter((photo) => !testGroupIds.has(getGroupId(photo))),
    );
    return photos
      .filter((photo) => testGroupIds.has(getGroupId(photo)))
      .map((photo) => predictOutcome(parameters, photo));
  });
  return Promise.all(outcomes);
}
