import type { TFunction } from 'i18next';

import {
  getConfidencePercent,
  isTickLabel,
  type DisplayedResult,
} from '@/lib/domain/analysisResult';

/** The message of `uncertain` has no percentage, since any number could read as an all-clear. */
export function formatConfidence(t: TFunction, { label, confidence }: DisplayedResult): string {
  return t(`analysis.confidence.summaries.${isTickLabel(label) ? 'tick' : label}`, {
    percent: getConfidencePercent(confidence),
  });
}
