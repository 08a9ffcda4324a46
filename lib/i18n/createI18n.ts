// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { ENGLISH_MESSAGES } from './englishMessages';
import { GERMAN_MESSAGES } from './germanMessages';
import type { Language } from './language';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    initAsync: false,
    resources: { en: { translation: ENGLISH_MESSAGES }, de: { translation: GERMAN_MESSAGES } },
    // Messages are plain text. The report escapes them where it builds HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
