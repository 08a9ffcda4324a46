import { UNKNOWN_LOCATION } from '@/lib/domain/biteFormValues';
import { getDistrict } from '@/lib/domain/risk/districts';
import { createI18n } from '@/lib/i18n/createI18n';
import { describeStoredRisk, formatAccuracy, listPlaceDetails } from '@/lib/i18n/formatRisk';

const CAPTURED_LOCATION = { ...UNKNOWN_LOCATION, lat: 48, lon: 8 };

const { t } = createI18n('en');

describe('describeStoredRisk', () => {
  it.each([
    ['08317', 'Ortenaukreis'],
    ['08121', 'Heilbronn (city)'],
    [null, 'Recorded location'],
  ])('for riskDistrictId %s has the title "%s"', (riskDistrictId, expectedTitle) => {
    expect(describeStoredRisk(t, { ...CAPTURED_LOCATION, riskDistrictId }).title).toBe(
      expectedTitle,
    );
  });

  it.each([
    ['risk', 2026, 'Inside designated TBE risk district (RKI list 2026)'],
    ['no_risk', 2026, 'Not in a designated risk district (RKI list 2026)'],
    ['outside', 2026, 'Outside Germany – no data (RKI list 2026)'],
    ['unknown', null, 'Risk status unknown'],
  ])(
    'for riskStatus %s of %s has the subtitle "%s"',
    (riskStatus, riskDatasetYear, expectedSubtitle) => {
      const location = { ...CAPTURED_LOCATION, riskStatus, riskDatasetYear };

      expect(describeStoredRisk(t, location).subtitle).toBe(expectedSubtitle);
    },
  );

  it('keeps the stored status of a district that was designated later', () => {
    const location = {
      ...UNKNOWN_LOCATION,
      riskStatus: 'no_risk',
      riskDistrictId: '03351',
      riskDatasetYear: 2024,
    };

    expect(describeStoredRisk(t, location).subtitle).toBe(
      'Not in a designated risk district (RKI list 2024)',
    );
  });

  it('does not call a chosen place abroad a recorded location', () => {
    expect(describeStoredRisk(t, { ...UNKNOWN_LOCATION, riskStatus: 'outside' }).title).toBe(
      'Abroad',
    );
  });

  it('returns null when nothing was captured', () => {
    expect(describeStoredRisk(t, UNKNOWN_LOCATION)).toBeNull();
  });
});

describe('listPlaceDetails', () => {
  it.each([
    ['08125', null, ['Rural district', 'Baden-Württemberg']],
    ['08121', { name: 'Heilbronn' }, ['City', 'Baden-Württemberg']],
    ['08335', { name: 'Konstanz' }, ['Konstanz district', 'Baden-Württemberg']],
    ['08317', { name: 'Gengenbach' }, ['Ortenaukreis', 'Baden-Württemberg']],
    [
      '01054',
      { name: 'Rantum', municipalityName: 'Sylt' },
      ['Sylt', 'Nordfriesland district', 'Schleswig-Holstein'],
    ],
    ['09162', { name: 'Pasing', municipalityName: 'München' }, ['München (city)', 'Bayern']],
    ['02000', { name: 'Altona', municipalityName: 'Hamburg' }, ['Hamburg']],
  ])('for district %s and locality %j returns %j', (districtId, locality, expectedDetails) => {
    expect(listPlaceDetails(t, { district: getDistrict(districtId), locality })).toEqual(
      expectedDetails,
    );
  });
});

describe('formatAccuracy', () => {
  it.each([
    [11.2, 'Location accurate to 12\u00A0m'],
    [5001, 'Location accurate to 6\u00A0km'],
  ])('rounds %d m up', (accuracyMeters, expectedText) => {
    expect(formatAccuracy(t, accuracyMeters)).toBe(expectedText);
  });
});
