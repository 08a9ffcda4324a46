import { createCheckInSchema } from '@/lib/domain/checkInSchema';
import { listIssues } from '@/test/support/listIssues';

const schema = createCheckInSchema(new Date('2027-06-10T12:00:30'), [
  { id: 'older', bittenAt: '2027-06-01T10:00:00.000Z' },
  { id: 'newer', bittenAt: '2027-06-05T10:00:00.000Z' },
]);
const EMPTY_BITE = { isIncluded: true, symptoms: {}, photos: [] };
const EXCLUDED_BITE = { ...EMPTY_BITE, isIncluded: false };
const EMPTY_VALUES = {
  at: null,
  symptoms: {},
  bites: { older: EMPTY_BITE, newer: EMPTY_BITE },
  note: '',
};

function buildAnswer(detail = '', severity = 1) {
  return { isPresent: true, severity, detail };
}

function buildRednessValues(detail) {
  return {
    ...EMPTY_VALUES,
    bites: { older: { ...EMPTY_BITE, symptoms: { redness: buildAnswer(detail) } } },
  };
}

function buildFeverValues(detail) {
  return { ...EMPTY_VALUES, symptoms: { fever: buildAnswer(detail) } };
}

describe('createCheckInSchema', () => {
  it.each([
    ['3,5', 3.5],
    [' 3.5 ', 3.5],
    ['5 cm', 5],
    ['5CM', 5],
    [',5', 0.5],
    ['0', 0],
    ['100', 100],
    [' ', null],
  ])('parses the width "%s" as %s', (text, expectedCm) => {
    expect(schema.parse(buildRednessValues(text)).entries[0].symptoms[0].rashDiameterCm).toBe(
      expectedCm,
    );
  });

  it.each([
    ['38,9°', 38.9],
    ['38.9 °C', 38.9],
    ['39 C', 39],
    ['39℃', 39],
    ['39 Grad', 39],
    ['34', 34],
    ['43', 43],
    ['', null],
  ])('parses the temperature "%s" as %s', (text, expectedCelsius) => {
    expect(schema.parse(buildFeverValues(text)).entries[0].symptoms[0].temperatureCelsius).toBe(
      expectedCelsius,
    );
  });

  it.each([
    ['5 mm', 'diameterNotNumeric'],
    ['3x4', 'diameterNotNumeric'],
    ['5,5,5', 'diameterNotNumeric'],
    ['cm', 'diameterNotNumeric'],
    ['-1', 'diameterOutOfRange'],
    ['100,1', 'diameterOutOfRange'],
  ])('rejects the width "%s" with %s', (text, expectedCode) => {
    expect(listIssues(schema, buildRednessValues(text))).toEqual([
      `bites.older.symptoms.redness: ${expectedCode}`,
    ]);
  });

  it.each([
    ['101 F', 'temperatureNotNumeric'],
    ['389', 'temperatureOutOfRange'],
    ['33,9', 'temperatureOutOfRange'],
  ])('rejects the temperature "%s" with %s', (text, expectedCode) => {
    expect(listIssues(schema, buildFeverValues(text))).toEqual([`symptoms.fever: ${expectedCode}`]);
  });

  it.each([
    ['symptoms.fever: severityRequired', { symptoms: { fever: buildAnswer('40', null) } }],
    ['symptoms.other: otherTextRequired', { symptoms: { other: buildAnswer(' ') } }],
    ['at: timeInFuture', { at: new Date('2027-06-10T12:01') }],
    ['at: checkInBeforeBite', { at: new Date('2027-06-05T11:59') }],
    ['at: noBiteIncluded', { bites: { older: EXCLUDED_BITE } }],
    [
      'bites.older.photos: tooManyPhotos',
      { bites: { older: { ...EMPTY_BITE, photos: Array(5).fill({}) } } },
    ],
  ])('reports %s', (expectedIssue, values) => {
    expect(listIssues(schema, { ...EMPTY_VALUES, ...values })).toEqual([expectedIssue]);
  });

  it('accepts a time before a bite that is left out', () => {
    const values = {
      ...EMPTY_VALUES,
      at: new Date('2027-06-02T12:00'),
      bites: { older: EMPTY_BITE, newer: EXCLUDED_BITE },
    };

    expect(listIssues(schema, values)).toEqual([]);
  });

  it('ignores the input of a symptom that is switched off', () => {
    const symptoms = { fever: { ...buildAnswer('invalid'), isPresent: false } };

    expect(schema.parse({ ...EMPTY_VALUES, symptoms }).entries[0].symptoms).toEqual([]);
  });

  it('uses the current minute when at is null', () => {
    expect(schema.parse(EMPTY_VALUES).time).toEqual({
      at: '2027-06-10T10:00:00.000Z',
      atOffset: 120,
    });
  });
});
