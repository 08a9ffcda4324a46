import { formatFigures } from '@/scripts/classifier/figures';

const OUTCOMES = [
  { row: { label: 'adult_tick', is_tight_crop: true }, shownLabel: 'adult_tick' },
  { row: { label: 'adult_tick', is_tight_crop: true }, shownLabel: 'engorged_tick' },
  { row: { label: 'adult_tick', is_tight_crop: true }, shownLabel: 'uncertain' },
  { row: { label: 'tick_stage_unknown' }, shownLabel: 'not_tick' },
  { row: { label: 'not_tick' }, shownLabel: 'not_tick' },
  { row: { label: 'not_tick' }, shownLabel: 'uncertain' },
  { row: {}, shownLabel: 'nymph' },
];

describe('formatFigures', () => {
  it.each([
    'Ticks shown as not_tick: 25.0% (1 of 4), target at most 2%: MISSED',
    'Negatives shown as a tick: 0.0% (0 of 2), target at most 5%: met',
    'Tightly cropped ticks shown as a tick: 66.7% (2 of 3), target at least 85%: MISSED',
    'Negatives shown as not_tick: 50.0% (1 of 2), target at least 50%: met',
    'Stage right among adult_tick shown as a tick: 50.0% (1 of 2), target at least 80%: MISSED',
    'Stage right among engorged_tick shown as a tick: no such images',
  ])('prints "%s"', (line) => {
    expect(formatFigures(OUTCOMES).split('\n')).toContain(line);
  });
});
