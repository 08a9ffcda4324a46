import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { openJournal } from '@/lib/services/openJournal';
import type { RecoveryContext } from '@/lib/services/storedJournal';

import { useDependencies } from './useDependencies';
import { useLanguage } from './useLanguage';

const DATABASE_QUERY_KEY = ['database'];

export function useRecoveryContext(): RecoveryContext {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const language = useLanguage();
  const { t } = useTranslation();

  return useMemo(
    () => ({
      ...dependencies,
      language,
      t,
      loadDatabase: () =>
        queryClient.query({
          queryKey: DATABASE_QUERY_KEY,
          queryFn: () => openJournal(dependencies),
          // A static query ignores invalidation.
          staleTime: 'static',
          gcTime: Infinity,
          structuralSharing: false,
        }),
      resetConnection: () => queryClient.removeQueries({ queryKey: DATABASE_QUERY_KEY }),
    }),
    [dependencies, queryClient, language, t],
  );
}
