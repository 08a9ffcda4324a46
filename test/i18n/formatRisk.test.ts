import { UNKNOWN_LOCATION } from '@/lib/domain/biteFormValues';
import { createI18n } from '@/lib/i18n/createI18n';
import { describeStoredRisk, formatAccuracy } from '@/lib/i18n/formatRisk';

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

  it('returns null when nothing was captured', () => {
    expect(describeStoredRisk(t, UNKNOWN_LOCATION)).toBeNull();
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
