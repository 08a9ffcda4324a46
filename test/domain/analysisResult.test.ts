import { getConfidencePercent, needsReinspection } from '@/lib/domain/analysisResult';
import { ANALYSIS_LABELS } from '@/lib/domain/entities';

describe('getConfidencePercent', () => {
  it('rounds to a whole percentage', () => {
    expect(getConfidencePercent(0.876)).toBe(88);
  });

  it('returns 99 for a confidence of 1', () => {
    expect(getConfidencePercent(1)).toBe(99);
  });
});

describe('needsReinspection', () => {
  it('holds for the labels that name no tick', () => {
    expect(ANALYSIS_LABELS.filter(needsReinspection)).toEqual(['not_tick', 'uncertain']);
  });
});
