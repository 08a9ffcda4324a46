import { statSync } from 'node:fs';

import { DISTRICTS } from '@/lib/domain/risk/districts';
import { isWholeDistrict, loadLocalityPlaces } from '@/lib/domain/risk/places';
import { addPlaceName, removeLocalityName } from '@/lib/domain/risk/placeText';

describe('the locality asset', () => {
  it('is smaller than 700 kB', () => {
    expect(statSync('assets/districts/localities.json').size).toBeLessThan(700_000);
  });

  it('has a locality in every district', () => {
    expect(new Set(loadLocalityPlaces().map(({ district }) => district)).size).toBe(401);
  });

  it('has one locality for each city that is a district', () => {
    const cityIds = DISTRICTS.filter(({ isCity }) => isCity).map(({ id }) => id);

    const localityIds = loadLocalityPlaces()
      .filter(isWholeDistrict)
      .map(({ district }) => district.id);

    expect(localityIds.sort()).toEqual(cityIds.sort());
  });
});

describe('addPlaceName', () => {
  it.each([
    ['', 'Kiel'],
    ['kie ', 'Kiel'],
    ['Garden ', 'Garden, Kiel'],
    ['Park in Kiel', 'Park in Kiel'],
    ['Kieler Förde', 'Kieler Förde, Kiel'],
  ])('turns "%s" and Kiel into "%s"', (placeText, expectedText) => {
    expect(addPlaceName(placeText, 'Kiel')).toBe(expectedText);
  });
});

describe('removeLocalityName', () => {
  it.each([
    ['Gengenbach', ''],
    ['Garden, Gengenbach', 'Garden'],
    ['Trail above Gengenbach', 'Trail above Gengenbach'],
    ['Kiel', 'Kiel'],
  ])('for the Ortenaukreis turns "%s" into "%s"', (placeText, expectedText) => {
    expect(removeLocalityName(placeText, '08317')).toBe(expectedText);
  });
});
