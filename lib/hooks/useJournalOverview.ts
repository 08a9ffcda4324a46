import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import {
  JOURNAL_PAGE_SIZE,
  loadJournalOverview,
  type JournalOverview,
} from '@/lib/services/followUp';

import { useServiceQuery } from './useServiceQuery';

interface PagedOverview {
  query: UseQueryResult<JournalOverview>;
  loadNextPage: () => void;
}

export function useJournalOverview(): PagedOverview {
  const [biteCount, setBiteCount] = useState(JOURNAL_PAGE_SIZE);
  const query = useServiceQuery(
    ['journalOverview', biteCount],
    (context) => loadJournalOverview(context, biteCount),
    { placeholderData: keepPreviousData },
  );

  function loadNextPage(): void {
    const loadedCount = query.data?.bites.length ?? 0;
    if (loadedCount >= biteCount) {
      setBiteCount(loadedCount + JOURNAL_PAGE_SIZE);
    }
  }

  return { query, loadNextPage };
}
