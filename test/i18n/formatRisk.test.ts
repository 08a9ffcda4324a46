import { UNKNOWN_LOCATION } from '@/lib/domain/biteFormValues';
import { createI18n } from '@/lib/i18n/createI18n';
import { formatAccuracy, formatStoredRisk } from '@/lib/i18n/formatRisk';

const { t } = createI18n('en');

describe('formatStoredRisk', () => {
  it.each([
    ['risk', '08317', 2026, 'Ortenaukreis: Inside designated TBE risk district (RKI list 2026)'],
    [
      'no_risk',
      '08121',
      2026,
      'Heilbronn (city): Not in a designated risk district (RKI list 2026)',
    ],
    ['outside', null, 2026, 'Recorded location: Outside Germany – no data (RKI list 2026)'],
    ['unknown', null, null, 'Recorded location: Risk status unknown'],
  ])('formats the status %s', (riskStatus, riskDistrictId, riskDatasetYear, expectedText) => {
    const location = { lat: 48, lon: 8, riskStatus, riskDistrictId, riskDatasetYear };

    expect(formatStoredRisk(t, location)).toBe(expectedText);
  });

  it('keeps the stored status of a district that was designated later', () => {
    const location = {
      ...UNKNOWN_LOCATION,
      riskStatus: 'no_risk',
      riskDistrictId: '03351',
      riskDatasetYear: 2024,
    };

    expect(formatStoredRisk(t, location)).toBe(
      'Celle: Not in a designated risk district (RKI list 2024)',
    );
  });

  it('returns null when nothing was captured', () => {
    expect(formatStoredRisk(t, UNKNOWN_LOCATION)).toBeNull();
  });
});

describe('formatAccuracy', () => {
  it.each([
    [11.2, 'Position accurate to 12\u00A0m'],
    [5001, 'Position accurate to 6\u00A0km'],
  ])('rounds %d m up', (accuracyMeters, expectedText) => {
    expect(formatAccuracy(t, accuracyMeters)).toBe(expectedText);
  });
});
