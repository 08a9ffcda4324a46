import fc from 'fast-check';

import { LEVELS, SYMPTOM_CODES } from '@/lib/domain/entities';
import { computeLevel, findMostUrgentBite } from '@/lib/domain/level';
import { buildSymptom } from '@/test/support/buildSymptom';

const PROPERTY_OPTIONS = { seed: 20270610, numRuns: 500 };

const symptomArbitrary = fc
  .tuple(
    fc.constantFrom(...SYMPTOM_CODES),
    fc.integer({ min: 1, max: 3 }),
    fc.option(fc.integer({ min: 0, max: 10 })),
  )
  .map((fields) => buildSymptom(...fields));

function getLevelRank(symptoms) {
  return LEVELS.indexOf(computeLevel(symptoms));
}

describe('computeLevel', () => {
  it('returns green without symptoms', () => {
    expect(computeLevel([])).toBe('green');
  });

  it.each([
    ['yellow', 'headache', 1],
    ['yellow', 'headache', 2],
    ['red', 'headache', 3],
    ['yellow', 'fever', 1],
    ['red', 'fever', 2],
    ['red', 'stiff_neck', 1],
    ['red', 'facial_weakness', 1],
  ])('returns %s for %s with severity %i', (expectedLevel, code, severity) => {
    expect(computeLevel([buildSymptom(code, severity)])).toBe(expectedLevel);
  });

  it.each([
    ['yellow', null],
    ['yellow', 4.9],
    ['red', 5],
  ])('returns %s when rashDiameterCm is %s', (expectedLevel, rashDiameterCm) => {
    expect(computeLevel([buildSymptom('expanding_rash', 1, rashDiameterCm)])).toBe(expectedLevel);
  });

  it('returns yellow for a redness of 5 cm', () => {
    expect(computeLevel([buildSymptom('redness', 1, 5)])).toBe('yellow');
  });

  it('ignores the temperature of a mild fever', () => {
    expect(computeLevel([{ ...buildSymptom('fever'), temperatureCelsius: 40 }])).toBe('yellow');
  });

  it('never returns green for a recorded symptom', () => {
    fc.assert(
      fc.property(symptomArbitrary, (symptom) => {
        expect(computeLevel([symptom])).not.toBe('green');
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns the highest level of the individual symptoms', () => {
    fc.assert(
      fc.property(fc.array(symptomArbitrary, { minLength: 1, maxLength: 4 }), (symptoms) => {
        const individualRanks = symptoms.map((symptom) => getLevelRank([symptom]));
        expect(getLevelRank(symptoms)).toBe(Math.max(...individualRanks));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findMostUrgentBite', () => {
  const now = new Date('2027-06-10T12:00');
  const greenBite = {
    bittenAt: '2027-06-09T10:00:00.000Z',
    bittenAtOffset: 120,
    currentLevel: 'green',
  };
  const yellowBite = {
    bittenAt: '2027-06-05T10:00:00.000Z',
    bittenAtOffset: 120,
    currentLevel: 'yellow',
  };
  const redBite = {
    bittenAt: '2027-06-01T10:00:00.000Z',
    bittenAtOffset: 120,
    currentLevel: 'red',
  };

  it('prefers a red bite to a newer yellow one', () => {
    expect(findMostUrgentBite([yellowBite, redBite], now)).toBe(redBite);
  });

  it('prefers a yellow bite to a newer green one', () => {
    expect(findMostUrgentBite([greenBite, yellowBite], now)).toBe(yellowBite);
  });

  it('ignores the level of a bite whose watch period has ended', () => {
    const earlierBite = { ...redBite, bittenAt: '2027-04-01T10:00:00.000Z' };

    expect(findMostUrgentBite([greenBite, earlierBite], now)).toBe(greenBite);
  });
});
