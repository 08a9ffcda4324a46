import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { openJournal } from '@/lib/services/openJournal';
import type { ServiceContext } from '@/lib/services/serviceContext';

import { useDependencies } from './useDependencies';
import { useLanguage } from './useLanguage';

/** Returns a loader that opens the database once. After a failure, its next call tries again. */
export function useServiceContextLoader(): () => Promise<ServiceContext> {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const language = useLanguage();
  const { t } = useTranslation();

  return useCallback(async () => {
    const database = await queryClient.query({
      queryKey: ['database'],
      queryFn: () => openJournal(dependencies),
      // A static query ignores invalidation.
      staleTime: 'static',
      gcTime: Infinity,
      structuralSharing: false,
    });
    return { ...dependencies, database, language, t };
  }, [dependencies, queryClient, language, t]);
}
