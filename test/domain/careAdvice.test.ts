import { findEarlierRedCheckIn, getCareAdvice } from '@/lib/domain/careAdvice';
import { buildSymptom } from '@/test/support/buildSymptom';

describe('getCareAdvice', () => {
  it.each([
    ['none', []],
    ['monitor', ['redness', 'swelling']],
    ['monitor', ['headache']],
    ['doctorVisit', ['headache', 'fatigue']],
    ['doctorVisit', ['muscle_ache', 'joint_pain']],
    ['doctorVisit', ['fever']],
    ['doctorVisit', ['expanding_rash']],
    ['possibleEmergency', ['stiff_neck']],
    ['possibleEmergency', ['facial_weakness']],
  ])('returns %s for mild %j', (expectedUrgency, codes) => {
    expect(getCareAdvice(codes.map((code) => buildSymptom(code))).urgency).toBe(expectedUrgency);
  });

  it.each([
    ['possibleEmergency', 'headache'],
    ['doctorPromptly', 'fatigue'],
  ])('returns %s for severe %s', (expectedUrgency, code) => {
    expect(getCareAdvice([buildSymptom(code, 3)]).urgency).toBe(expectedUrgency);
  });

  it('omits a single flu-like symptom from the reasons for doctorVisit', () => {
    const fever = buildSymptom('fever');

    expect(getCareAdvice([fever, buildSymptom('headache')]).reasons).toEqual([fever]);
  });

  it('names only the red symptoms as the reasons for doctorPromptly', () => {
    const fever = buildSymptom('fever', 2);

    expect(getCareAdvice([fever, buildSymptom('redness')])).toEqual({
      urgency: 'doctorPromptly',
      reasons: [fever],
    });
  });
});

describe('findEarlierRedCheckIn', () => {
  it('returns a red check-in that a green one followed', () => {
    expect(findEarlierRedCheckIn([{ level: 'red' }, { level: 'green' }])).toEqual({ level: 'red' });
  });

  it('returns undefined while the latest check-in is red', () => {
    expect(findEarlierRedCheckIn([{ level: 'red' }, { level: 'red' }])).toBeUndefined();
  });
});
