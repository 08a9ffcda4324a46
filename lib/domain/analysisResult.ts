import type { AnalysisLabel } from './entities';

const MAX_CONFIDENCE_PERCENT = 99;

/** Rounds down to a whole percentage. It never reaches 100, because no result is certain. */
export function getConfidencePercent(confidence: number): number {
  return Math.min(Math.floor(confidence * 100), MAX_CONFIDENCE_PERCENT);
}

/** True for the labels that name no tick. Neither of them rules one out. */
export function needsReinspection(label: AnalysisLabel): boolean {
  return label === 'not_tick' || label === 'uncertain';
}
