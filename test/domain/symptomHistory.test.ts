import { buildSymptomHistories, listRashMeasurements } from '@/lib/domain/symptomHistory';
import { buildSymptom } from '@/test/support/buildSymptom';

describe('buildSymptomHistories', () => {
  it('sorts the reported symptoms by peak severity, then by latest severity', () => {
    const histories = buildSymptomHistories([
      { symptoms: [buildSymptom('redness', 1), buildSymptom('headache', 3)] },
      { symptoms: [buildSymptom('fatigue', 1)] },
    ]);

    expect(histories.map(({ code }) => code)).toEqual(['headache', 'fatigue', 'redness']);
  });

  it.each([
    [
      'Vomiting',
      [
        [1, null],
        [null, 1],
      ],
    ],
    [' ITCHING', [[1, 1]]],
  ])('after Itching, gives the other symptom "%s" the rows %j', (otherText, expectedRows) => {
    const histories = buildSymptomHistories([
      { symptoms: [{ ...buildSymptom('other'), otherText: 'Itching' }] },
      { symptoms: [{ ...buildSymptom('other'), otherText }] },
    ]);

    expect(histories.map(({ severities }) => severities).reverse()).toEqual(expectedRows);
  });
});

describe('listRashMeasurements', () => {
  it('omits a rash that was not measured', () => {
    const measurements = listRashMeasurements([
      { at: '2027-06-01', symptoms: [buildSymptom('expanding_rash', 1, null)] },
      { at: '2027-06-02', symptoms: [buildSymptom('expanding_rash', 1, 3.5)] },
    ]);

    expect(measurements).toMatchObject([{ at: '2027-06-02', diameterCm: 3.5 }]);
  });
});
