import type { Symptom } from './entities';

/** Returns the largest `rashDiameterCm`, or 0 when none was measured. */
export function getLargestDiameter(symptoms: Symptom[]): number {
  return Math.max(0, ...symptoms.map(({ rashDiameterCm }) => rashDiameterCm ?? 0));
}
