export type Language = 'en' | 'de';

/** Returns the first supported entry of the phone's ordered `languageCodes`, or English. */
export function selectLanguage(languageCodes: readonly (string | null)[]): Language {
  return languageCodes.find((code) => code === 'en' || code === 'de') ?? 'en';
}
