import { QueryClientProvider } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Dependencies } from '@/lib/dependencies';
import { createQueryClient } from '@/lib/hooks/queryClient';
import { DependenciesContext } from '@/lib/hooks/useDependencies';
import { DraftStoreContext } from '@/lib/hooks/useDrafts';
import { createI18n } from '@/lib/i18n/createI18n';
import { selectLanguage } from '@/lib/i18n/language';
import { createDraftStore } from '@/lib/services/draftStore';

interface AppProvidersProps {
  dependencies: Dependencies;
  children: ReactNode;
}

export function AppProviders({ dependencies, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(() => createQueryClient(dependencies.logError));
  const [draftStore] = useState(() => createDraftStore(dependencies));
  const language = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <DraftStoreContext value={draftStore}>
          <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
        </DraftStoreContext>
      </QueryClientProvider>
    </DependenciesContext>
  );
}
