import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';

import { loadDistrictGeometry } from '@/lib/adapters/districtGeometry';
import { DISTRICTS } from '@/lib/domain/risk/districts';
import { isInsideGeometry, measureBorderDistance } from '@/lib/domain/risk/geometry';

function buildSquare(west, south, size) {
  const [east, north] = [west + size, south + size];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

describe('isInsideGeometry', () => {
  const geometry = {
    type: 'MultiPolygon',
    coordinates: [
      [buildSquare(0, 0, 10), buildSquare(2, 2, 6)],
      [buildSquare(4, 4, 2)],
      [buildSquare(20, 0, 10)],
    ],
  };

  it.each([
    ['between the outline and the hole', true, 1, 5],
    ['in the hole', false, 3, 5],
    ['on an island in the hole', true, 5, 5],
    ['in a separate polygon', true, 25, 5],
    ['between two polygons', false, 15, 5],
    ['inside, collinear with an edge of the hole', true, 1, 2],
    ['outside, collinear with an edge of the outline', false, -1, 0],
  ])('for a point %s returns %s', (_, expectedResult, lon, lat) => {
    expect(isInsideGeometry({ lat, lon }, geometry)).toBe(expectedResult);
  });

  it('assigns a point on a shared border to exactly one polygon', () => {
    const neighbours = [0, 1].map((west) => ({
      type: 'Polygon',
      coordinates: [buildSquare(west, 0, 1)],
    }));

    expect(
      neighbours.filter((polygon) => isInsideGeometry({ lat: 0.5, lon: 1 }, polygon)),
    ).toHaveLength(1);
  });

  it('agrees with Turf on random points around the real districts', () => {
    const fraction = fc.noBias(fc.integer({ min: 1, max: 9972 })).map((value) => value / 9973);

    fc.assert(
      fc.property(fc.constantFrom(...DISTRICTS), fraction, fraction, ({ id, bounds }, x, y) => {
        const lon = bounds.west + x * (bounds.east - bounds.west);
        const lat = bounds.south + y * (bounds.north - bounds.south);
        const districtGeometry = loadDistrictGeometry(id);

        expect(isInsideGeometry({ lat, lon }, districtGeometry)).toBe(
          booleanPointInPolygon([lon, lat], districtGeometry),
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('measureBorderDistance', () => {
  const geometry = { type: 'Polygon', coordinates: [buildSquare(10, 59, 2)] };

  it.each([
    ['south of an edge', 58.99, 11, 1112],
    ['west of an edge, where a degree is half as long', 60, 9.99, 556],
    ['inside the polygon', 60, 10.01, 556],
    ['beyond a corner', 58.99, 9.99, 1251],
  ])('measures from a point %s', (_, lat, lon, expectedMeters) => {
    expect(measureBorderDistance({ lat, lon }, geometry)).toBeCloseTo(expectedMeters, 0);
  });
});
