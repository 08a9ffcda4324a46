import type { Analysis, AnalysisLabel } from './entities';

const MAX_CONFIDENCE_PERCENT = 99;

/** The answers to the size question, smallest first. */
export const TICK_LABELS = ['nymph', 'adult_tick', 'engorged_tick'] as const;

export type TickLabel = (typeof TICK_LABELS)[number];

/** What the screens and the report show of a stored or a draft analysis. */
export type DisplayedResult = Pick<Analysis, 'label' | 'confidence' | 'isSizeAnswered'>;

/** Rounds down to a whole percentage. It never reaches 100, because no result is certain. */
export function getConfidencePercent(confidence: number): number {
  return Math.min(Math.floor(confidence * 100), MAX_CONFIDENCE_PERCENT);
}

export function isTickLabel(label: AnalysisLabel): label is TickLabel {
  return TICK_LABELS.some((tickLabel) => tickLabel === label);
}

/** A photo has no scale, so only the user's answer separates `nymph` from `adult_tick`. */
export function getDisplayLabel({
  label,
  isSizeAnswered,
}: DisplayedResult): AnalysisLabel | 'unsized_tick' {
  return (label === 'adult_tick' || label === 'nymph') && !isSizeAnswered ? 'unsized_tick' : label;
}
