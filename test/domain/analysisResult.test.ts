import { getConfidencePercent, needsReinspection } from '@/lib/domain/analysisResult';
import { ANALYSIS_LABELS } from '@/lib/domain/entities';

describe('getConfidencePercent', () => {
  it('rounds down, so that a confidence below 0.60 stays below 60', () => {
    expect(getConfidencePercent(0.598)).toBe(59);
  });

  it('returns 99 for a confidence of 1', () => {
    expect(getConfidencePercent(1)).toBe(99);
  });
});

describe('needsReinspection', () => {
  it('returns true only for not_tick and uncertain', () => {
    expect(ANALYSIS_LABELS.filter(needsReinspection)).toEqual(['not_tick', 'uncertain']);
  });
});
