import type { TFunction } from 'i18next';

import type { AnalysisResult } from '@/lib/domain/entities';

import { formatConfidence } from './formatConfidence';

/** Tick nymph · 81% confidence */
export function formatAnalysisResult(t: TFunction, analysis: AnalysisResult): string {
  return `${t(`analysis.labels.${analysis.label}`)} · ${formatConfidence(t, analysis)}`;
}
