import { createFormatters } from '@/lib/i18n/createFormatters';
import { createI18n } from '@/lib/i18n/createI18n';
import { buildSymptom } from '@/test/support/buildSymptom';

describe('createFormatters', () => {
  it.each([
    ['en', 'formatDateTime', new Date('2027-05-31T16:20'), '31 May 2027, 16:20'],
    ['de', 'formatDateTime', new Date('2027-05-31T16:20'), '31. Mai 2027, 16:20'],
    ['de', 'formatDiameter', 4.96, '4,96\u00a0cm'],
    ['en', 'formatDuration', 45, '45 min'],
    ['en', 'formatDuration', 2160, '36 h'],
    ['de', 'formatDuration', 5760, '4 Tage'],
    ['en', 'formatSymptom', buildSymptom('expanding_rash'), 'Expanding rash (mild, not measured)'],
  ])('in %s, %s formats %j as "%s"', (language, formatterName, value, expectedText) => {
    expect(createFormatters(language, createI18n(language).t)[formatterName](value)).toBe(
      expectedText,
    );
  });
});
