import { getCareAdvice } from '@/lib/domain/careAdvice';
import { createCheckInSchema, getCheckInValues } from '@/lib/domain/checkInSchema';
import { computeLevel } from '@/lib/domain/level';
import { listIssues } from '@/test/support/listIssues';

const schema = createCheckInSchema(new Date('2027-06-10T12:00:30'), '2027-06-01T10:00:00.000Z');

function buildRashValues(rashDiameter) {
  return { ...getCheckInValues(), severities: { expanding_rash: 1 }, rashDiameter };
}

describe('createCheckInSchema', () => {
  it.each([
    ['4,9', 4.9, 'yellow', 'doctorVisit'],
    ['5,0', 5, 'red', 'doctorPromptly'],
    [' 5.0 ', 5, 'red', 'doctorPromptly'],
    [',5', 0.5, 'yellow', 'doctorVisit'],
    ['100', 100, 'red', 'doctorPromptly'],
    ['', null, 'yellow', 'doctorVisit'],
  ])('reads the diameter "%s" as %s: %s, %s', (text, ...expectedOutcome) => {
    const { symptoms } = schema.parse(buildRashValues(text));

    expect([
      symptoms[0].rashDiameterCm,
      computeLevel(symptoms),
      getCareAdvice(symptoms).urgency,
    ]).toEqual(expectedOutcome);
  });

  it.each([
    ['100,5', 'diameterOutOfRange'],
    ['-1', 'diameterOutOfRange'],
    ['5,5,5', 'diameterNotNumeric'],
    ['1e1', 'diameterNotNumeric'],
    ['50 mm', 'diameterNotNumeric'],
  ])('rejects the diameter "%s" with %s', (text, expectedCode) => {
    expect(listIssues(schema, buildRashValues(text))).toEqual([`rashDiameter: ${expectedCode}`]);
  });

  it('ignores the diameter while the rash is switched off', () => {
    expect(schema.parse({ ...getCheckInValues(), rashDiameter: '5,5,5' }).symptoms).toEqual([]);
  });

  it.each([
    ['at: timeInFuture', { at: new Date('2027-06-10T12:01') }],
    ['at: checkInBeforeBite', { at: new Date('2027-06-01T11:59') }],
    ['otherText: otherTextRequired', { severities: { other: 1 }, otherText: ' ' }],
    ['photos: tooManyPhotos', { photos: Array(5).fill({ uri: 'photo.jpg' }) }],
  ])('reports %s', (expectedIssue, values) => {
    expect(listIssues(schema, { ...getCheckInValues(), ...values })).toEqual([expectedIssue]);
  });

  it('uses the current minute when no time was picked', () => {
    expect(schema.parse(getCheckInValues()).at).toEqual(new Date('2027-06-10T12:00'));
  });
});
