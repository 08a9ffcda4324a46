import { computeLevel } from '@/lib/domain/level';
import { findLevelPeak } from '@/lib/domain/levelPeak';
import { buildSymptom } from '@/test/support/buildSymptom';

function buildCheckIn(at, ...symptoms) {
  return { at, symptoms, level: computeLevel(symptoms) };
}

describe('findLevelPeak', () => {
  it('returns null without a check-in', () => {
    expect(findLevelPeak([])).toBeNull();
  });

  it('spans the first and the last check-in of the highest level', () => {
    const peak = findLevelPeak([
      buildCheckIn('06-01', buildSymptom('redness')),
      buildCheckIn('06-02', buildSymptom('fever', 2)),
      buildCheckIn('06-03', buildSymptom('stiff_neck')),
      buildCheckIn('06-04'),
    ]);

    expect(peak).toMatchObject({
      level: 'red',
      firstAt: { at: '06-02' },
      lastAt: { at: '06-03' },
      checkInCount: 2,
    });
  });

  it('lists the symptoms of all those check-ins, the most severe first', () => {
    const peak = findLevelPeak([
      buildCheckIn('06-01', buildSymptom('stiff_neck')),
      buildCheckIn('06-02', buildSymptom('fever', 2)),
    ]);

    expect(peak.symptoms).toEqual([buildSymptom('fever', 2), buildSymptom('stiff_neck')]);
  });

  it('keeps the highest severity and diameter of a repeated symptom', () => {
    const peak = findLevelPeak([
      buildCheckIn('06-01', buildSymptom('expanding_rash', 2, 6)),
      buildCheckIn('06-02', buildSymptom('expanding_rash', 1, 9)),
    ]);

    expect(peak.symptoms).toEqual([buildSymptom('expanding_rash', 2, 9)]);
  });

  it('does not merge symptoms with different otherText', () => {
    const peak = findLevelPeak([
      buildCheckIn('06-01', { ...buildSymptom('other'), otherText: 'Itching' }),
      buildCheckIn('06-02', { ...buildSymptom('other'), otherText: 'Nausea' }),
    ]);

    expect(peak.symptoms).toHaveLength(2);
  });
});
