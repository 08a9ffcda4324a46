import { formatReliability } from '@/scripts/classifier/reliability';

function createOutcome(label, shownLabel, confidence) {
  return { row: { label }, shownLabel, confidence };
}

describe('formatReliability', () => {
  it('reports the mean confidence and the precision of a label', () => {
    const report = formatReliability([
      createOutcome('engorged_tick', 'engorged_tick', 0.8),
      createOutcome('not_tick', 'engorged_tick', 0.6),
      createOutcome('engorged_tick', 'adult_tick', 0.9),
    ]);

    expect(report).toContain('Shown as engorged_tick: mean confidence 70.0%, right 50.0% (1 of 2)');
  });

  it.each(['tick_stage_unknown', undefined])('ignores a stage result for the label %s', (label) => {
    expect(formatReliability([createOutcome(label, 'adult_tick', 0.9)])).toContain(
      'Shown as adult_tick: no verifiable results',
    );
  });

  it('counts not_tick as wrong for a tick of unknown stage', () => {
    expect(formatReliability([createOutcome('tick_stage_unknown', 'not_tick', 0.99)])).toContain(
      'Shown as not_tick: mean confidence 99.0%, right 0.0% (0 of 1)',
    );
  });
});
