import { router } from 'expo-router';

import { useOpenTab } from './useOpenTab';
import { useStackRoutes } from './useStackRoutes';

/** Returns to the bite's open detail screen, or else opens it above the Journal. Every modal closes. */
export function useOpenBite(): (biteId: string) => void {
  const openTab = useOpenTab();
  const listStackRoutes = useStackRoutes();

  return function openBite(biteId) {
    const href = { pathname: '/bite/[biteId]', params: { biteId } } as const;
    const isOpen = listStackRoutes().some(
      (route) => route.name === 'bite/[biteId]/index' && route.params?.biteId === biteId,
    );
    if (isOpen) {
      router.dismissTo(href);
    } else {
      openTab('/');
      router.push(href);
    }
  };
}
