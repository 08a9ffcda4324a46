import mapPaths from '@/assets/districts/map.json';
import { loadDistrictGeometry } from '@/lib/adapters/districtGeometry';
import {
  DATASET_YEAR,
  DESIGNATED_COUNT,
  DISTRICTS,
  isNewerEditionLikely,
} from '@/lib/domain/risk/districts';
import { readDesignations } from '@/scripts/districts/readDesignations';

describe('the district assets', () => {
  it('contain 401 districts', () => {
    expect(DISTRICTS).toHaveLength(401);
  });

  it('contain 16 states', () => {
    expect(new Set(DISTRICTS.map(({ state }) => state)).size).toBe(16);
  });

  it('contain a polygon for every district', () => {
    expect(new Set(DISTRICTS.map(({ id }) => loadDistrictGeometry(id).type))).toEqual(
      new Set(['Polygon', 'MultiPolygon']),
    );
  });

  it('contain a map path for every district', () => {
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

describe('DESIGNATED_COUNT', () => {
  it('is the official total, which excludes an inherited designation', () => {
    expect(DESIGNATED_COUNT).toBe(185);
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
