import { DEGRADED_METRICS, formatMetrics } from '@/scripts/classifier/metrics';

const OUTCOMES = [
  { row: { label: 'adult_tick', is_tight_crop: true }, shownLabel: 'adult_tick' },
  { row: { label: 'adult_tick', is_tight_crop: true }, shownLabel: 'engorged_tick' },
  { row: { label: 'adult_tick', is_tight_crop: true }, shownLabel: 'uncertain', defect: 'blurred' },
  { row: { label: 'engorged_tick' }, shownLabel: 'engorged_tick' },
  { row: { label: 'tick_stage_unknown' }, shownLabel: 'engorged_tick' },
  { row: { label: 'tick_stage_unknown' }, shownLabel: 'not_tick' },
  { row: { label: 'not_tick' }, shownLabel: 'not_tick' },
  { row: { label: 'not_tick' }, shownLabel: 'uncertain' },
  { row: {}, shownLabel: 'engorged_tick' },
].map((outcome) => ({ defect: null, ...outcome }));

describe('formatMetrics', () => {
  it.each([
    'Tightly cropped ticks shown as a tick: 66.7% (2 of 3), target at least 90%: MISSED',
    'Ticks shown as not_tick: 16.7% (1 of 6), target at most 1.5%: MISSED',
    'Negatives shown as a tick: 0.0% (0 of 2), target at most 5%: met',
    'Negatives shown as not_tick: 50.0% (1 of 2), target at least 50%: met',
    'Precision of engorged_tick: 50.0% (1 of 2), target at least 70%: MISSED',
    'Nymphs shown as a tick: no such images',
    'Images shown as unusable: 11.1% (1 of 9)',
  ])('prints "%s"', (line) => {
    expect(formatMetrics(OUTCOMES).split('\n')).toContain(line);
  });

  it('holds degraded photos to their own target', () => {
    expect(formatMetrics(OUTCOMES, DEGRADED_METRICS)).toContain(
      'Shown as not_tick: 22.2% (2 of 9), target at most 2%: MISSED',
    );
  });
});
