import { getConfidencePercent } from '@/lib/domain/analysisResult';

describe('getConfidencePercent', () => {
  it('rounds down, so that a confidence below 0.60 stays below 60', () => {
    expect(getConfidencePercent(0.598)).toBe(59);
  });

  it('returns 99 for a confidence of 1', () => {
    expect(getConfidencePercent(1)).toBe(99);
  });
});
