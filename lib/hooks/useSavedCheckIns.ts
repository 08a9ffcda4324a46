import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import { create } from 'zustand';

import { selectGroupRows } from '@/lib/db/checkInQueries';
import type { CheckInDetail } from '@/lib/domain/entities';

import { useForegroundEffect } from './useForegroundEffect';
import { useServiceQuery } from './useServiceQuery';

const useSavedGroupStore = create<{ groupIds: string[] }>(() => ({ groupIds: [] }));

export function addSavedCheckIn(groupId: string): void {
  useSavedGroupStore.setState(({ groupIds }) => ({ groupIds: [...groupIds, groupId] }));
}

function clearSavedCheckIns(): void {
  useSavedGroupStore.setState(useSavedGroupStore.getInitialState());
}

/** Returns the rows of each check-in that was just saved, until the user leaves the screen or the app. */
export function useSavedCheckIns(): CheckInDetail[][] {
  const isFocused = useIsFocused();
  const groupIds = useSavedGroupStore((state) => state.groupIds);
  const { data } = useServiceQuery(['savedCheckIns', groupIds], ({ database }) =>
    groupIds.map((groupId) => selectGroupRows(database, groupId)).filter((rows) => rows.length > 0),
  );

  useFocusEffect(useCallback(() => clearSavedCheckIns, []));
  useForegroundEffect(clearSavedCheckIns);

  // The Journal stays mounted below Bite detail, and must not announce the same check-in.
  return isFocused ? (data ?? []) : [];
}
