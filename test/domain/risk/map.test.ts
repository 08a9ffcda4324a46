import { getDistrict } from '@/lib/domain/risk/districts';
import { findDistrictOnMap } from '@/lib/domain/risk/mapPaths';
import { projectToMap } from '@/lib/domain/risk/mapProjection';
import { getMapFocus, toMapPoint } from '@/lib/domain/risk/mapViewport';
import { assessDistrict } from '@/lib/domain/risk/riskResult';
import { BERLIN, GENGENBACH, HEILBRONN, PARIS } from '@/test/support/positions';

describe('getMapFocus', () => {
  const result = assessDistrict(getDistrict('11000'));

  it.each(['position', 'locality'])('projects the %s to the view box', (field) => {
    expect(getMapFocus({ ...result, [field]: BERLIN })).toEqual({ x: 1017, y: 556 });
  });

  it('returns null for a position beyond the map', () => {
    expect(getMapFocus({ ...assessDistrict(null), position: PARIS })).toBeNull();
  });
});

describe('findDistrictOnMap', () => {
  it.each([
    ['Gengenbach', '08317', GENGENBACH],
    ['the enclave of Heilbronn', '08121', HEILBRONN],
    ['the island of Rügen', '13073', { lat: 54.418, lon: 13.433 }],
    ['the North Sea', undefined, { lat: 54.5, lon: 7.5 }],
  ])('at %s finds the district %s', (_, expectedId, coordinates) => {
    expect(findDistrictOnMap(projectToMap(coordinates))?.id).toBe(expectedId);
  });
});

describe('toMapPoint', () => {
  const viewport = { x: 500, y: 700, width: 200, height: 200 };

  it.each([
    ['wider', { width: 160, height: 100 }, { x: 40, y: 10 }],
    ['higher', { width: 100, height: 160 }, { x: 10, y: 40 }],
  ])('skips the margin of a view that is %s than the viewport', (_, viewSize, viewPoint) => {
    expect(toMapPoint(viewPoint, viewSize, viewport)).toEqual({ x: 520, y: 720 });
  });
});
