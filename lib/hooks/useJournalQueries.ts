import type { UseQueryResult } from '@tanstack/react-query';

import { selectBiteDetail } from '@/lib/db/biteDetailQueries';
import { selectBiteSummaries } from '@/lib/db/biteQueries';
import { selectPersons } from '@/lib/db/personQueries';
import { selectOpenReminders } from '@/lib/db/reminderQueries';
import type { BiteDetail, BiteSummary, Person, Reminder } from '@/lib/domain/entities';

import { useServiceQuery, useServiceSnapshot } from './useServiceQuery';

export function useBiteSummaries(): UseQueryResult<BiteSummary[]> {
  return useServiceQuery(['biteSummaries'], ({ database }) => selectBiteSummaries(database));
}

/** The data is null when no bite has `biteId`. */
export function useBiteDetail(biteId: string): UseQueryResult<BiteDetail | null> {
  return useServiceQuery(['biteDetail', biteId], ({ database }) =>
    selectBiteDetail(database, biteId),
  );
}

export function useBiteSnapshot(biteId: string): UseQueryResult<BiteDetail | null> {
  return useServiceSnapshot(['biteSnapshot', biteId], ({ database }) =>
    selectBiteDetail(database, biteId),
  );
}

export function useOpenReminders(): UseQueryResult<Reminder[]> {
  return useServiceQuery(['openReminders'], ({ database }) => selectOpenReminders(database));
}

export function usePersons(): UseQueryResult<Person[]> {
  return useServiceQuery(['persons'], ({ database }) => selectPersons(database));
}
