import { RED_RASH_DIAMETER_CM } from './level';

const STEPS_CM = [2.5, 5, 10, 25];
const MAX_STEP_COUNT = 4;

/** Returns round values from 0 that reach the threshold and each of `diametersCm`. */
export function listScaleValues(diametersCm: number[]): number[] {
  const maxCm = Math.max(RED_RASH_DIAMETER_CM, ...diametersCm);
  const stepCm = STEPS_CM.find((step) => maxCm <= step * MAX_STEP_COUNT) ?? maxCm;
  return Array.from({ length: Math.ceil(maxCm / stepCm) + 1 }, (_, index) => index * stepCm);
}
