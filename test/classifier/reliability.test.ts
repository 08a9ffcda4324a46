import { formatReliability } from '@/scripts/classifier/reliability';

function createOutcome(label, shownLabel, confidence) {
  return { row: { label }, shownLabel, confidence };
}

describe('formatReliability', () => {
  it('counts a tick result as right for a tick of any stage', () => {
    const report = formatReliability([
      createOutcome('adult_tick', 'engorged_tick', 0.8),
      createOutcome('not_tick', 'adult_tick', 0.6),
    ]);

    expect(report).toContain('Shown as a tick: mean confidence 70.0%, right 50.0% (1 of 2)');
  });

  it('reports tick results from 90% separately', () => {
    const report = formatReliability([
      createOutcome('adult_tick', 'adult_tick', 0.9),
      createOutcome('not_tick', 'adult_tick', 0.89),
    ]);

    expect(report).toContain('a tick from 90%: mean confidence 90.0%, right 100.0% (1 of 1)');
  });

  it('ignores an image without a label', () => {
    expect(formatReliability([createOutcome(undefined, 'adult_tick', 0.9)])).toContain(
      'Shown as a tick: no labelled images',
    );
  });

  it('counts not_tick as wrong for a tick of unknown stage', () => {
    expect(formatReliability([createOutcome('tick_stage_unknown', 'not_tick', 0.99)])).toContain(
      'Shown as not_tick: mean confidence 99.0%, right 0.0% (0 of 1)',
    );
  });
});
