import { createI18n } from '@/lib/i18n/createI18n';
import { formatAnalysisResult } from '@/lib/i18n/formatAnalysisResult';

const { t } = createI18n('en');

describe('formatAnalysisResult', () => {
  it.each([
    ['adult_tick', 'Tick (adult or nymph) · 81% confidence that it is a tick'],
    ['nymph', 'Tick (adult or nymph) · 81% confidence that it is a tick'],
    ['engorged_tick', 'Engorged tick · 81% confidence that it is a tick'],
    ['not_tick', 'No tick recognised · 81% confidence, but a tick is not ruled out'],
    ['uncertain', 'Uncertain · May still be a tick'],
  ])('formats %s without a size answer as "%s"', (label, expectedText) => {
    const result = { label, confidence: 0.81, isSizeAnswered: false };

    expect(formatAnalysisResult(t, result)).toBe(expectedText);
  });

  it.each([
    ['adult_tick', 'Adult tick (size stated by the user)'],
    ['nymph', 'Tick nymph (size stated by the user)'],
    ['engorged_tick', 'Engorged tick (size stated by the user)'],
  ])('marks the size answer %s as "%s"', (label, expectedLabel) => {
    const result = { label, confidence: 0.81, isSizeAnswered: true };

    expect(formatAnalysisResult(t, result)).toBe(
      `${expectedLabel} · 81% confidence that it is a tick`,
    );
  });
});
