import { loadDistrictGeometry } from '@/lib/adapters/districtGeometry';
import { getDistrict } from '@/lib/domain/risk/districts';
import { getMapFocus } from '@/lib/domain/risk/mapViewport';
import { getAccuracyWarning } from '@/lib/domain/risk/position';
import {
  assessDistrict,
  assessPosition,
  isStatusAmbiguous,
  toBiteLocation,
} from '@/lib/domain/risk/riskResult';
import { BERLIN, GENGENBACH, HEILBRONN, PARIS } from '@/test/support/positions';

function assessRealPosition(overrides) {
  return assessPosition({ ...GENGENBACH, ...overrides }, loadDistrictGeometry);
}

function loadCorruptGeometry() {
  return JSON.parse('{"type":');
}

describe('assessPosition', () => {
  it.each([
    ['Gengenbach', 'risk', '08317', GENGENBACH],
    ['Berlin', 'no_risk', '11000', BERLIN],
    ['the enclave of Heilbronn', 'no_risk', '08121', HEILBRONN],
    ['the exclave of Büsingen', 'risk', '08335', { lat: 47.7, lon: 8.69 }],
    ['the island of Helgoland', 'no_risk', '01056', { lat: 54.183, lon: 7.883 }],
    ['Kaltennordheim, which changed its district', 'risk', '16066', { lat: 50.627, lon: 10.16 }],
    ['Hanau, which left its district', 'risk', '06415', { lat: 50.133, lon: 8.917 }],
    ['Strasbourg', 'outside', undefined, { lat: 48.5734, lon: 7.7521 }],
    ['the North Sea', 'outside', undefined, { lat: 54.5, lon: 7.5 }],
    ['Paris', 'outside', undefined, PARIS],
  ])('for %s returns the status %s', (_, expectedStatus, expectedId, position) => {
    const { status, district } = assessRealPosition(position);

    expect([status, district?.id]).toEqual([expectedStatus, expectedId]);
  });

  it('returns unknown, not outside, when a polygon cannot be parsed', () => {
    expect(assessPosition(GENGENBACH, loadCorruptGeometry).status).toBe('unknown');
  });

  it('loads only the polygons whose bounding box is near the position', () => {
    const loadGeometry = jest.fn(loadDistrictGeometry);

    assessPosition(GENGENBACH, loadGeometry);

    expect(loadGeometry.mock.calls).toEqual([['08317']]);
  });
});

describe('nearbyDistrict', () => {
  it.each([
    ['within 500 m', { lat: 49.178, lon: 9.22, accuracyMeters: null }, '08121'],
    ['within 500 m plus the accuracy', { ...HEILBRONN, accuracyMeters: 4000 }, '08125'],
    ['across the national border', { lat: 48.574, lon: 7.798 }, '08317'],
  ])('is the district with another status %s', (_, position, expectedId) => {
    expect(assessRealPosition(position).nearbyDistrict.id).toBe(expectedId);
  });

  it('is the nearest of several candidates', () => {
    expect(assessRealPosition({ ...HEILBRONN, accuracyMeters: 60_000 }).nearbyDistrict.id).toBe(
      '08125',
    );
  });

  it.each([
    ['the status border is kilometres away', HEILBRONN],
    ['the districts within the radius have the same status', { accuracyMeters: 30_000 }],
  ])('is null when %s', (_, position) => {
    expect(assessRealPosition(position).nearbyDistrict).toBeNull();
  });
});

describe('getAccuracyWarning', () => {
  it.each([
    [{ accuracyMeters: 5000 }, null],
    [{ accuracyMeters: 5001 }, 'lowAccuracy'],
    [{ accuracyMeters: null }, 'unknownAccuracy'],
    [{ accuracyMeters: 0 }, 'unknownAccuracy'],
    [{ accuracyMeters: -1 }, 'unknownAccuracy'],
    [{ isApproximate: true }, 'approximate'],
  ])('for %j returns %s', (overrides, expectedWarning) => {
    expect(getAccuracyWarning({ ...BERLIN, ...overrides })).toBe(expectedWarning);
  });
});

describe('toBiteLocation', () => {
  it('stores no coordinates for a picked district', () => {
    expect(toBiteLocation(assessDistrict(getDistrict('11000')))).toMatchObject({
      lat: null,
      lon: null,
      riskDistrictId: '11000',
      riskStatus: 'no_risk',
    });
  });

  it('keeps the coordinates, without a dataset year, when the status is unknown', () => {
    expect(toBiteLocation(assessPosition(BERLIN, loadCorruptGeometry))).toEqual({
      lat: 52.52,
      lon: 13.405,
      riskDistrictId: null,
      riskStatus: 'unknown',
      riskDatasetYear: null,
    });
  });
});

describe('getMapFocus', () => {
  it('projects a position to the view box', () => {
    expect(getMapFocus(assessRealPosition(BERLIN))).toEqual({ x: 1017, y: 556 });
  });

  it('returns null for a position beyond the map', () => {
    expect(getMapFocus(assessRealPosition(PARIS))).toBeNull();
  });
});

describe('isStatusAmbiguous', () => {
  it.each([
    [true, 'an unreliable position near a status border', { ...HEILBRONN, accuracyMeters: 8000 }],
    [false, 'a reliable position near a status border', { ...HEILBRONN, accuracyMeters: 5000 }],
    [false, 'an unreliable position far from a status border', { ...BERLIN, accuracyMeters: 8000 }],
  ])('returns %s for %s', (expectedResult, _, position) => {
    expect(isStatusAmbiguous(assessRealPosition(position))).toBe(expectedResult);
  });
});
