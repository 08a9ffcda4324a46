import { getCareAdvice } from '@/lib/domain/careAdvice';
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

  it.each([
    ['monitor', 4.9],
    ['doctorVisit', 5],
  ])('returns %s for a redness of %s cm', (expectedUrgency, diameterCm) => {
    expect(getCareAdvice([buildSymptom('redness', 1, diameterCm)]).urgency).toBe(expectedUrgency);
  });

  it('lists a mild fever after the red symptom', () => {
    const fever = buildSymptom('fever');
    const rash = buildSymptom('expanding_rash', 1, 6);

    expect(getCareAdvice([fever, rash]).reasons).toEqual([rash, fever]);
  });

  it('omits a single flu-like symptom from the reasons for doctorVisit', () => {
    const fever = buildSymptom('fever');

    expect(getCareAdvice([fever, buildSymptom('headache')]).reasons).toEqual([fever]);
  });

  it('omits a minor symptom from the reasons for doctorPromptly', () => {
    const fever = buildSymptom('fever', 2);

    expect(getCareAdvice([fever, buildSymptom('redness')])).toEqual({
      urgency: 'doctorPromptly',
      reasons: [fever],
    });
  });
});
