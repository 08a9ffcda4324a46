import type { TFunction } from 'i18next';

import { getConfidencePercent } from '@/lib/domain/analysisResult';
import type { AnalysisResult } from '@/lib/domain/entities';

/** `uncertain` gets no percentage, since a high one would read as reassurance. */
export function formatConfidence(t: TFunction, { label, confidence }: AnalysisResult): string {
  return label === 'uncertain'
    ? t('analysis.confidence.tooLowSummary')
    : t('analysis.confidence.summary', { percent: getConfidencePercent(confidence) });
}
