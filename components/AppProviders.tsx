import { useLocales } from 'expo-localization';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/lib/i18n/createI18n';
import { selectLanguage } from '@/lib/i18n/language';

interface AppProvidersProps {
  children: ReactNode;
}

export function AppProviders({ children }: AppProvidersProps): ReactElement {
  const language = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
