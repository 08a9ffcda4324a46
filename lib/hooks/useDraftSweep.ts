import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { isModalRoute } from '@/constants/navigation';

import { useDraftStore } from './useDrafts';
import { useStackRoutes } from './useStackRoutes';

/** Only modal screens hold drafts, so none is needed once the last modal has closed. */
export function useDraftSweep(): void {
  const { sweepDrafts } = useDraftStore();
  const listStackRoutes = useStackRoutes();
  const pathname = usePathname();

  useEffect(() => {
    if (!listStackRoutes().some(({ name }) => isModalRoute(name))) {
      sweepDrafts();
    }
  }, [pathname, listStackRoutes, sweepDrafts]);
}
