import type { TFunction } from 'i18next';

import { getDisplayLabel, type DisplayedResult } from '@/lib/domain/analysisResult';

import { formatConfidence } from './formatConfidence';

/** Tick nymph, or Tick (adult or nymph) */
export function formatAnalysisLabel(t: TFunction, result: DisplayedResult): string {
  return t(`analysis.labels.${getDisplayLabel(result)}`);
}

/** Tick nymph (size stated by the user) · 81% confidence that it is a tick */
export function formatAnalysisResult(t: TFunction, result: DisplayedResult): string {
  const label = formatAnalysisLabel(t, result);
  const markedLabel = result.isSizeAnswered
    ? t('analysis.sizeQuestion.reported', { label })
    : label;
  return `${markedLabel} · ${formatConfidence(t, result)}`;
}
