import { router } from 'expo-router';

import { useOpenTab } from './useOpenTab';

/** Closes every modal and opens the bite above the Journal, so that Back shows its row. */
export function useOpenBite(): (params: { biteId: string; source?: 'new' }) => void {
  const openTab = useOpenTab();
  return function openBite(params) {
    openTab('/');
    router.push({ pathname: '/bite/[biteId]', params });
  };
}
