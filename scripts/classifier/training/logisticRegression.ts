import { computeSigmoid, type LinearModel } from '@/lib/domain/classifier/heads';

const ITERATION_COUNT = 250;
const MOMENTUM = 0.9;

export interface Example {
  features: number[];
  isPositive: boolean;
}

interface FitOptions {
  /** The L2 penalty pulls the weights towards these. */
  priorWeights: number[];
  penalty: number;
  /** The positive examples' share of the loss, whatever their count. */
  positiveShare: number;
}

function addScaledVector(target: Float64Array, vector: Float64Array, factor: number): void {
  for (let index = 0; index < target.length; index += 1) {
    target[index] = (target[index] ?? 0) + factor * (vector[index] ?? 0);
  }
}

function computeDotProduct(first: Float64Array, second: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index += 1) {
    sum += (first[index] ?? 0) * (second[index] ?? 0);
  }
  return sum;
}

/** Full-batch gradient descent with momentum on centred features. The result is deterministic. */
export function fitLogisticRegression(
  examples: Example[],
  { priorWeights, penalty, positiveShare }: FitOptions,
): LinearModel {
  const positiveCount = examples.filter((example) => example.isPositive).length;
  const negativeCount = examples.length - positiveCount;
  const rows = examples.map(({ features, isPositive }) => ({
    features: new Float64Array(features),
    target: Number(isPositive),
    lossWeight: isPositive ? positiveShare / positiveCount : (1 - positiveShare) / negativeCount,
  }));
  const mean = new Float64Array(priorWeights.length);
  rows.forEach(({ features }) => addScaledVector(mean, features, 1 / rows.length));
  rows.forEach(({ features }) => addScaledVector(features, mean, -1));

  const variance = rows.reduce(
    (sum, { features, lossWeight }) => sum + lossWeight * computeDotProduct(features, features),
    0,
  );
  const maxCurvature = (variance + 1) / 4 + penalty;
  // The descent is stable below 2 × (1 + MOMENTUM) / maxCurvature.
  const stepSize = 3 / maxCurvature;

  const prior = new Float64Array(priorWeights);
  const weights = new Float64Array(priorWeights);
  let bias = 0;
  let weightVelocity = new Float64Array(weights.length);
  let biasVelocity = 0;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    addScaledVector(weightVelocity, weights, penalty);
    addScaledVector(weightVelocity, prior, -penalty);
    for (const { features, target, lossWeight } of rows) {
      const error =
        lossWeight * (computeSigmoid(computeDotProduct(weights, features) + bias) - target);
      addScaledVector(weightVelocity, features, error);
      biasVelocity += error;
    }
    addScaledVector(weights, weightVelocity, -stepSize);
    bias -= stepSize * biasVelocity;
    weightVelocity = weightVelocity.map((value) => value * MOMENTUM);
    biasVelocity *= MOMENTUM;
  }
  return { weights: [...weights], bias: bias - computeDotProduct(weights, mean) };
}
