import { loadDistrictGeometry } from '@/lib/adapters/districtGeometry';
import { getDistrict } from '@/lib/domain/risk/districts';
import { getAccuracyWarning } from '@/lib/domain/risk/position';
import {
  assessDistrict,
  assessPlace,
  assessPosition,
  isStatusAmbiguous,
  toBiteLocation,
} from '@/lib/domain/risk/riskResult';
import { BERLIN, GENGENBACH, HEILBRONN, HEILBRONN_BORDER, PARIS } from '@/test/support/positions';

const NECKARSULM = {
  district: getDistrict('08125'),
  locality: { name: 'Neckarsulm', lat: 49.189, lon: 9.225 },
};

const realSource = { loadDistrictGeometry, logError: jest.fn() };

function assessRealPosition(overrides) {
  return assessPosition({ ...GENGENBACH, ...overrides }, realSource);
}

function createCorruptSource() {
  return { loadDistrictGeometry: () => JSON.parse('{"type":'), logError: jest.fn() };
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
    expect(assessPosition(GENGENBACH, createCorruptSource()).status).toBe('unknown');
  });

  it('logs the error of a polygon that cannot be parsed', () => {
    const source = createCorruptSource();

    assessPosition(GENGENBACH, source);

    expect(source.logError.mock.calls).toEqual([['assessPosition', expect.any(SyntaxError)]]);
  });

  it('loads only the polygons whose bounding box is near the position', () => {
    const loadGeometry = jest.fn(loadDistrictGeometry);

    assessPosition(GENGENBACH, { ...realSource, loadDistrictGeometry: loadGeometry });

    expect(loadGeometry.mock.calls).toEqual([['08317']]);
  });
});

describe('assessPlace', () => {
  it('names a district with another status near the locality', () => {
    expect(assessPlace(NECKARSULM, realSource).nearbyDistrict.id).toBe('08121');
  });

  it('keeps the status when a polygon cannot be parsed', () => {
    expect(assessPlace(NECKARSULM, createCorruptSource()).status).toBe('risk');
  });

  it('logs the error of a polygon that cannot be parsed', () => {
    const source = createCorruptSource();

    assessPlace(NECKARSULM, source);

    expect(source.logError.mock.calls).toEqual([['assessPlace', expect.any(SyntaxError)]]);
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
    expect(toBiteLocation(assessPosition(BERLIN, createCorruptSource()))).toEqual({
      lat: 52.52,
      lon: 13.405,
      riskDistrictId: null,
      riskStatus: 'unknown',
      riskDatasetYear: null,
    });
  });
});

describe('isStatusAmbiguous', () => {
  it.each([
    [true, 'a coarse position that reaches a status border', HEILBRONN_BORDER],
    [true, 'a precise position within 500 m of a status border', { lat: 49.178, lon: 9.22 }],
    [false, 'a precise position away from a status border', HEILBRONN],
    [false, 'a coarse position far from a status border', { ...BERLIN, accuracyMeters: 8000 }],
  ])('returns %s for %s', (expectedResult, _, position) => {
    expect(isStatusAmbiguous(assessRealPosition(position))).toBe(expectedResult);
  });

  it('returns false for a picked locality near a status border', () => {
    expect(isStatusAmbiguous(assessPlace(NECKARSULM, realSource))).toBe(false);
  });
});
