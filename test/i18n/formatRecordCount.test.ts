import { createI18n } from '@/lib/i18n/createI18n';
import { formatRecordCount } from '@/lib/i18n/formatRecordCount';

it.each([
  ['en', [], '0 bites'],
  ['en', ['found', 'bitten'], '2 bites'],
  ['en', ['noticed'], '1 rash'],
  ['en', ['noticed', 'found', 'noticed'], '1 bite and 2 rashes'],
  ['de', ['found', 'found', 'noticed'], '2 Stiche und 1 Rötung'],
])('formatRecordCount in %s formats %j as "%s"', (language, timeBases, expectedText) => {
  const records = timeBases.map((timeBasis) => ({ timeBasis }));

  expect(formatRecordCount(createI18n(language).t, records)).toBe(expectedText);
});
