import { useLocalSearchParams } from 'expo-router';
import { createContext, use } from 'react';

import type { DraftStore, DraftValues } from '@/lib/services/draftStore';

export const DraftStoreContext = createContext<DraftStore | null>(null);

export function useDraftStore(): DraftStore {
  const draftStore = use(DraftStoreContext);
  if (draftStore === null) {
    throw new Error('useDraftStore requires a DraftStoreContext provider');
  }
  return draftStore;
}

/** Returns the values that the previous screen shared under this route's `draftId`. */
export function useDraftValues(): DraftValues {
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  return useDraftStore().getSharedValues(draftId);
}
