import mapPaths from '@/assets/districts/map.json';
import { loadDistrictGeometry } from '@/lib/adapters/districtGeometry';
import {
  countDistricts,
  DATASET_YEAR,
  DISTRICTS,
  isNewerEditionLikely,
} from '@/lib/domain/risk/districts';
import { createDistrictSearch } from '@/lib/domain/risk/districtSearch';
import { readDesignations } from '@/scripts/districts/readDesignations';

describe('the district assets', () => {
  it('hold 401 districts in 16 states', () => {
    expect([DISTRICTS.length, new Set(DISTRICTS.map(({ state }) => state)).size]).toEqual([
      401, 16,
    ]);
  });

  it('hold a polygon for every district', () => {
    expect(new Set(DISTRICTS.map(({ id }) => loadDistrictGeometry(id).type))).toEqual(
      new Set(['Polygon', 'MultiPolygon']),
    );
  });

  it('hold a map path for every district', () => {
    expect(Object.keys(mapPaths.districtPaths).sort()).toEqual(
      DISTRICTS.map(({ id }) => id).sort(),
    );
  });

  it('were built from the current tbe-designations.csv', () => {
    const builtEntries = DISTRICTS.filter(({ designated }) => designated).map(
      ({ id, sinceYear, inheritedFromId }) => [id, { sinceYear, inheritedFromId }],
    );

    expect(new Map(builtEntries)).toEqual(
      readDesignations('assets/districts/tbe-designations.csv', DISTRICTS, DATASET_YEAR),
    );
  });
});

describe('countDistricts', () => {
  it('gives the official total, which excludes an inherited designation', () => {
    expect(countDistricts().designatedCount).toBe(185);
  });

  it.each([
    ['Bayern', 95, 96],
    ['Baden-Württemberg', 43, 44],
    ['Hessen', 10, 26],
    ['Schleswig-Holstein', 0, 15],
  ])('gives %s %i of %i', (state, designatedCount, totalCount) => {
    expect(countDistricts(state)).toEqual({ designatedCount, totalCount });
  });
});

describe('isNewerEditionLikely', () => {
  it.each([
    ['02-28T23:59', false],
    ['03-01T00:00', true],
  ])('at %s in the year after the dataset year returns %s', (dateTime, expectedResult) => {
    expect(isNewerEditionLikely(new Date(`${DATASET_YEAR + 1}-${dateTime}`))).toBe(expectedResult);
  });
});

describe('searchDistricts', () => {
  const searchDistricts = createDistrictSearch();

  it.each(['munchen', 'Muenchen', ' MÜNCHEN ', 'Mu\u0308nchen', 'Munich'])(
    'lists the city and then the rural district of München for "%s"',
    (query) => {
      expect(searchDistricts(query).map(({ id }) => id)).toEqual(['09162', '09184']);
    },
  );

  it.each([
    ['giessen', 'Gießen'],
    ['GIEẞEN', 'Gießen'],
    ['gross gerau', 'Groß-Gerau'],
    ['frankfurt oder', 'Frankfurt (Oder)'],
    ['st wendel', 'St. Wendel'],
    ['sauerland', 'Hochsauerlandkreis'],
    ['essen', 'Essen'],
  ])('for "%s" lists %s first', (query, expectedName) => {
    expect(searchDistricts(query)[0].name).toBe(expectedName);
  });

  it.each([
    ['Landkreis Heilbronn', '08125'],
    ['Kreis Heilbronn', '08125'],
    ['Stadt Heilbronn', '08121'],
  ])('narrows "%s" to one district type', (query, expectedId) => {
    expect(searchDistricts(query).map(({ id }) => id)).toEqual([expectedId]);
  });

  it.each([
    ['a state', 'Saarland', 6],
    ['a blank query', '  ', 401],
    ['a foreign city', 'Paris', 0],
  ])('for %s ("%s") lists %i districts', (_, query, expectedCount) => {
    expect(searchDistricts(query)).toHaveLength(expectedCount);
  });
});
